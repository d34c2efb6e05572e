/** Every TanStack Query key. A list's key is also the prefix of its filtered variants. */
export const queryKeys = {
  me: ['me'],
  ownedItems: ['ownedItems'],
  listedPosts: ['listedPosts'],
  pendingListings: ['pendingListings'],
  reportGroups: ['reportGroups'],
  item: (itemId: string) => ['item', itemId],
  itemChanges: (itemId: string) => ['itemChanges', itemId],
  comments: (itemId: string) => ['comments', itemId],
};
