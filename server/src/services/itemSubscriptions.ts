import { and, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { memoizeByObject } from '../core/memoize.js';
import { votes } from '../models/votes.js';
import { findItemSummary, type ItemSummary } from './itemAccess.js';
import { findItemRecord, type ItemRecord } from './itemRecords.js';

/** An item after a change, read once for all of its subscribers. Null when it is not live. */
type ItemSnapshot = {
  summary: ItemSummary;
  record: ItemRecord;
  voterIds: Set<string>;
} | null;

async function findVoterIds(
  { db }: AppContext,
  itemId: string,
  userIds: string[],
): Promise<Set<string>> {
  if (userIds.length === 0) return new Set();
  const rows = await db
    .select({ userId: votes.userId })
    .from(votes)
    .where(and(eq(votes.itemId, itemId), sql`${votes.userId} = any(${sql.param(userIds)})`));
  return new Set(rows.map((row) => row.userId));
}

async function readSnapshot(
  context: AppContext,
  itemId: string,
  userIds: string[],
): Promise<ItemSnapshot> {
  const [summary, record, voterIds] = await Promise.all([
    findItemSummary(context, itemId),
    findItemRecord(context.db, { itemId, userId: null, now: context.clock.now() }),
    findVoterIds(context, itemId, userIds),
  ]);
  return summary && record ? { summary, record, voterIds } : null;
}

const getSubscriptionsByItemId = memoizeByObject((context: AppContext) => {
  const subscriptionsByItemId = new Map<string, Set<ItemSubscription>>();

  function publishSnapshot(itemId: string): void {
    const subscriptions = subscriptionsByItemId.get(itemId);
    if (!subscriptions) return;
    const snapshot = readSnapshot(
      context,
      itemId,
      [...subscriptions].flatMap(({ userId }) => userId ?? []),
    );
    // A failure reaches the subscribers that await it, and all of them may have left by then.
    snapshot.catch(() => undefined);
    for (const subscription of subscriptions) subscription.push(snapshot);
  }

  context.itemChangeListener
    .on('change', publishSnapshot)
    .on('reconnect', () => subscriptionsByItemId.forEach((_, itemId) => publishSnapshot(itemId)))
    .on('close', () =>
      subscriptionsByItemId.forEach((subscriptions) =>
        subscriptions.forEach((each) => each.close()),
      ),
    );
  return subscriptionsByItemId;
});

/** Holds the latest unread snapshot of one item, from construction until `close`. */
export class ItemSubscription {
  private readonly subscriptionsByItemId: Map<string, Set<ItemSubscription>>;
  private isClosed = false;
  private unreadSnapshot: Promise<ItemSnapshot> | undefined;
  private resumeReader: (() => void) | undefined;

  constructor(
    context: AppContext,
    private readonly itemId: string,
    readonly userId: string | undefined,
  ) {
    this.subscriptionsByItemId = getSubscriptionsByItemId(context);
    const subscriptions = this.subscriptionsByItemId.get(itemId) ?? new Set();
    this.subscriptionsByItemId.set(itemId, subscriptions.add(this));
    if (context.itemChangeListener.isClosed) this.close();
  }

  push(snapshot: Promise<ItemSnapshot>): void {
    this.unreadSnapshot = snapshot;
    this.resumeReader?.();
  }

  /** Resolves to undefined once the subscription is closed. */
  async waitForSnapshot(): Promise<ItemSnapshot | undefined> {
    if (!this.unreadSnapshot && !this.isClosed)
      await new Promise<void>((resolve) => (this.resumeReader = resolve));
    const snapshot = this.unreadSnapshot;
    this.unreadSnapshot = undefined;
    return snapshot;
  }

  close(): void {
    this.isClosed = true;
    const subscriptions = this.subscriptionsByItemId.get(this.itemId);
    subscriptions?.delete(this);
    if (subscriptions?.size === 0) this.subscriptionsByItemId.delete(this.itemId);
    this.resumeReader?.();
  }
}
