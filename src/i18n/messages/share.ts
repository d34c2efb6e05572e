import { defineMessages } from '../defineMessages';

export const share = defineMessages({
  en: {
    title: 'Share',
    publishedTitle: 'It’s live',
    subtitle: 'Say these words, and they’re in.',
    phraseLabel: 'Key-phrase: {{phrase}}',
    qrLabel: 'QR code that opens this item',
    disappearsIn: 'Disappears in {{duration}}',
    copy: 'Copy',
    copied: 'Key-phrase copied',
    share: 'Share',
    message:
      'Open “{{title}}” in Sayso with this key-phrase:\n\n{{phrase}}\n\nIt’s there until {{time}}.\n{{link}}',
    verify: {
      title: 'Type the key-phrase',
      message:
        'This phone doesn’t know the key-phrase of “{{title}}”, and our servers don’t store it. Type it once to share from here.',
      label: 'Key-phrase',
      hint: 'It starts with “{{hint}}”.',
      required: 'Type the key-phrase.',
      mismatch: 'That isn’t this item’s key-phrase.',
      submit: 'Continue',
    },
    unknownTitle: 'Only its key-phrase shares it',
    unknownMessage: 'Open this item with its key-phrase, and you can pass it on.',
    goneMessage: 'It can’t be opened or shared now.',
  },
  zh: {
    title: '分享',
    publishedTitle: '发布成功',
    subtitle: '说出这句口令，对方就能打开。',
    phraseLabel: '口令：{{phrase}}',
    qrLabel: '用于打开此内容的二维码',
    disappearsIn: '{{duration}}后消失',
    copy: '复制',
    copied: '口令已复制',
    share: '分享',
    message:
      '在 Sayso 输入口令，即可打开“{{title}}”：\n\n{{phrase}}\n\n有效期至 {{time}}。\n{{link}}',
    verify: {
      title: '请输入口令',
      message:
        '这部手机没有“{{title}}”的口令，我们的服务器也不保存口令。输入一次，就能在这里分享。',
      label: '口令',
      hint: '口令以“{{hint}}”开头。',
      required: '请输入口令。',
      mismatch: '这不是此内容的口令。',
      submit: '继续',
    },
    unknownTitle: '有口令才能分享',
    unknownMessage: '用口令打开此内容后，就可以转给别人。',
    goneMessage: '此内容已无法打开或分享。',
  },
});
