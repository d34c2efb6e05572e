import type { AppContext } from '../core/context.js';
import type { Item, ItemChangesQuery } from '../schemas/items.js';
import {
  canReadItem,
  createItemNotFoundError,
  hasLastingAccess,
  requireReadableItem,
  type ItemCredentials,
} from './itemAccess.js';
import { toItem } from './itemRecords.js';
import { getItem, readItem } from './items.js';
import { ItemSubscription } from './itemSubscriptions.js';

interface ItemPoll {
  itemId: string;
  credentials: ItemCredentials;
  /** The state that the client already has. */
  known: ItemChangesQuery;
  /** Registers a callback for the client's disconnection. */
  onDisconnect(callback: () => void): void;
}

function hasChanged(item: ItemChangesQuery, known: ItemChangesQuery): boolean {
  return item.version !== known.version || item.expiresAt.getTime() !== known.expiresAt.getTime();
}

async function waitForChangedItem(
  subscription: ItemSubscription,
  { credentials, known }: ItemPoll,
): Promise<Item | undefined> {
  for (;;) {
    const snapshot = await subscription.waitForSnapshot();
    if (snapshot === undefined) return undefined;
    if (!snapshot || !canReadItem(snapshot.summary, credentials)) throw createItemNotFoundError();
    if (hasChanged(snapshot.record, known)) {
      const item = toItem(snapshot.record, {
        includesToken: hasLastingAccess(snapshot.summary, credentials),
      });
      return {
        ...item,
        hasVoted: credentials.user !== null && snapshot.voterIds.has(credentials.user.id),
      };
    }
  }
}

/** Resolves to undefined when the item is unchanged at the timeout or at shutdown. */
export async function waitForItemChange(
  context: AppContext,
  poll: ItemPoll,
): Promise<Item | undefined> {
  const { itemId, credentials, known } = poll;
  // Subscribing before the first read leaves no gap in which a change could be missed.
  const subscription = new ItemSubscription(context, itemId, credentials.user?.id);
  poll.onDisconnect(() => subscription.close());
  let timer: NodeJS.Timeout | undefined;
  try {
    const summary = await requireReadableItem(context, itemId, credentials);
    if (hasChanged(summary, known)) return await readItem(context, summary, credentials);

    // Expiry changes no row, so no notification announces it.
    const remainingLifetimeMs = summary.expiresAt.getTime() - context.clock.now().getTime();
    timer = setTimeout(
      () => subscription.close(),
      Math.min(context.config.longPollTimeoutMs, remainingLifetimeMs + 1),
    );
    const item = await waitForChangedItem(subscription, poll);
    if (item || summary.expiresAt > context.clock.now()) return item;
    return await getItem(context, itemId, credentials);
  } finally {
    clearTimeout(timer);
    subscription.close();
  }
}
