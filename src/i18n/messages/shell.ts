import { defineMessages } from '../defineMessages';

export const shell = defineMessages({
  en: {
    tabs: {
      open: 'Open',
      discover: 'Discover',
      create: 'Create',
      myItems: 'My items',
      profile: 'Profile',
    },
    tabHint: 'Tab {{position}} of {{total}}',
    notFoundTitle: 'There’s nothing here',
    notFoundMessage:
      'This link doesn’t lead anywhere in Sayso. If you have a phrase, type it on the Open tab.',
    crashTitle: 'Something went wrong',
    crashMessage: 'Sayso couldn’t show this screen. Your drafts are safe on this phone.',
    goHome: 'Go to Open',
  },
  zh: {
    tabs: { open: '打开', discover: '发现', create: '创建', myItems: '我的内容', profile: '我' },
    tabHint: '标签页，第 {{position}} 个，共 {{total}} 个',
    notFoundTitle: '这里什么也没有',
    notFoundMessage: '这个链接在 Sayso 中不存在。如果你有口令，请在“打开”页输入。',
    crashTitle: '出了点问题',
    crashMessage: '无法显示这个页面。你的草稿仍保存在这部手机上。',
    goHome: '回到首页',
  },
});
