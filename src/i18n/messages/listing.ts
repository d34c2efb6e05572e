import { defineMessages } from '../defineMessages';

export const listing = defineMessages({
  en: {
    categoryLabel: 'Category',
    languageLabel: 'Language of the Post',
    summary: '{{category}} · {{language}}',
    category: { travel: 'Travel', food: 'Food', learning: 'Learning', technology: 'Technology', business: 'Business', health: 'Health', sports: 'Sports', music: 'Music', art: 'Art', entertainment: 'Entertainment', gaming: 'Gaming', news: 'News', lifestyle: 'Lifestyle', events: 'Events', other: 'Other' },
  },
  zh: {
    categoryLabel: '分类',
    languageLabel: '帖子语言',
    summary: '{{category}} · {{language}}',
    category: { travel: '旅行', food: '美食', learning: '学习', technology: '科技', business: '商业', health: '健康', sports: '运动', music: '音乐', art: '艺术', entertainment: '娱乐', gaming: '游戏', news: '新闻', lifestyle: '生活', events: '活动', other: '其他' },
  },
});
