import { and, eq } from 'drizzle-orm';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { runTransaction } from '../db/transaction.js';
import { items } from '../models/items.js';
import { votes } from '../models/votes.js';
import type { VoteState } from '../schemas/votes.js';
import { createItemNotFoundError, type ItemCredentials } from './itemAccess.js';
import { lockReadableItem } from './itemLocks.js';
import { lockActiveUser } from './users.js';

export function setVote(
  context: AppContext,
  { itemId, hasVoted }: { itemId: string; hasVoted: boolean },
  credentials: ItemCredentials & { user: AuthenticatedUser },
): Promise<VoteState> {
  const userId = credentials.user.id;

  return runTransaction(context.db, async (transaction) => {
    await lockActiveUser(transaction, userId);
    await lockReadableItem(context, itemId, credentials, transaction);
    if (hasVoted) {
      await transaction.insert(votes).values({ itemId, userId }).onConflictDoNothing();
    } else {
      await transaction
        .delete(votes)
        .where(and(eq(votes.itemId, itemId), eq(votes.userId, userId)));
    }

    const [item] = await transaction
      .select({ voteCount: items.voteCount })
      .from(items)
      .where(eq(items.id, itemId));
    if (!item) throw createItemNotFoundError();
    return { voteCount: item.voteCount, hasVoted };
  });
}
