import type { ReportGroup } from '@/services/generated/schema';

import { FakeApiError, isLive, requireReadableItem, type Handlers } from '../handlers';
import type { ItemRecord } from '../state';

function buildReportGroup({ item, reports, comments }: ItemRecord): ReportGroup {
  const { id: itemId, kind, title, author, expiresAt, createdAt } = item;
  const reasonCounts = { spam: 0, abuse: 0, illegal: 0, other: 0 };
  for (const { reason } of reports) reasonCounts[reason] += 1;

  return {
    itemId,
    kind,
    title,
    author,
    expiresAt,
    reasonCounts,
    reportCount: reports.length,
    lastReportedAt: createdAt,
    recentReports: reports.map(({ reason, text = null, commentId = null }, index) => ({
      id: String(index),
      reason,
      text,
      commentId,
      createdAt,
    })),
    reportedComments: comments.filter(({ id }) =>
      reports.some(({ commentId }) => commentId === id),
    ),
  };
}

export const adminHandlers: Handlers = {
  listPendingListings: ({ state }) => ({
    items: state.items
      .filter((record) => isLive(record) && record.listing?.state === 'pending')
      .map(({ item, listing }) => ({ item, listing, requestedAt: item.createdAt })),
    nextCursor: null,
  }),

  reviewListing(request) {
    const { listing } = requireReadableItem(request, request.params.itemId);
    if (listing.state !== 'pending') throw new FakeApiError(409, 'already_reviewed');
    return Object.assign(listing, request.body);
  },

  listReportGroups: ({ state }) => ({
    items: state.items
      .filter((record) => isLive(record) && record.reports.length > 0)
      .map(buildReportGroup),
    nextCursor: null,
  }),

  dismissReports(request) {
    requireReadableItem(request, request.params.id).reports = [];
  },

  removeItem(request) {
    requireReadableItem(request, request.params.id).status = 'removed';
  },

  suspendUser({ state, params }) {
    for (const record of state.items) {
      if (record.item.author.id === params.id) record.status = 'removed';
    }
  },
};
