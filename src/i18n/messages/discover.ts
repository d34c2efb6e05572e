import { defineMessages } from '../defineMessages';

export const discover = defineMessages({
  en: {
    title: 'Discover',
    allCategories: 'All',
    emptyTitle: 'No posts in this category yet.',
    emptyMessage: 'Posts appear here once they’re approved, and leave when they expire.',
    showAll: 'See all categories',
    createPost: 'Create a Post',
    voteCount_one: '{{count}} upvote',
    voteCount_other: '{{count}} upvotes',
  },
  zh: {
    title: '发现',
    allCategories: '全部',
    emptyTitle: '这个分类还没有帖子。',
    emptyMessage: '帖子通过审核后会出现在这里，到期后自动消失。',
    showAll: '查看全部分类',
    createPost: '创建帖子',
    voteCount_one: '{{count}} 个赞',
    voteCount_other: '{{count}} 个赞',
  },
});
