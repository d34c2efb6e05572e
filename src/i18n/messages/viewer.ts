import { defineMessages } from '../defineMessages';

export const viewer = defineMessages({
  en: {
    updated: 'Updated',
    reconnecting: 'Reconnecting…',
    edited: 'edited {{timeAgo}}',
    share: 'Share',
    moreActions: 'More actions',
    unavailableMessage: 'It may have run out of time, or been deleted or removed.',
    openAnother: 'Open another phrase',
    editBoard: 'Edit Board',
    remove: 'Remove',
    removeTitle: 'Remove this for everyone?',
    removeMessage: 'It stops opening right away, and its author sees that a moderator removed it.',
    removed: 'Removed',
  },
  zh: {
    updated: '已更新',
    reconnecting: '正在重新连接…',
    edited: '{{timeAgo}}编辑',
    share: '分享',
    moreActions: '更多操作',
    unavailableMessage: '它可能已经到期，或已被删除、下架。',
    openAnother: '打开其他口令',
    editBoard: '编辑看板',
    remove: '下架',
    removeTitle: '下架这项内容？',
    removeMessage: '它将立即无法打开，作者会看到它已被管理员下架。',
    removed: '已下架',
  },
});
