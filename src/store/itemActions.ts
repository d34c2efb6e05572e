import { createAction } from '@reduxjs/toolkit';

import type { Item } from '@/services/generated/schema';

/** The server returned the item's current state. */
export const itemReceived = createAction<Item>('item/received');

/** The user published the item, or proved with a lookup that they know its phrase. */
export const ownPhraseLearned = createAction<{ item: Item; phrase: string }>(
  'item/ownPhraseLearned',
);

/** The server no longer serves the item to this phone. The payload is its id. */
export const itemBecameUnavailable = createAction<string>('item/becameUnavailable');

/** The user deleted their own item. The payload is its id. */
export const itemDeleted = createAction<string>('item/deleted');
