import type { ApiClient } from './apiClient';
import type {
  Listing,
  PendingListingPage,
  ReportGroupPage,
  ReviewListingRequest,
} from './generated/schema';

export function listPendingListings(api: ApiClient, cursor?: string): Promise<PendingListingPage> {
  return api.request('get', '/admin/listings', { query: { cursor } });
}

export function listReportGroups(api: ApiClient, cursor?: string): Promise<ReportGroupPage> {
  return api.request('get', '/admin/reports', { query: { cursor } });
}

export interface ListingReview extends ReviewListingRequest {
  itemId: string;
}

export function reviewListing(
  api: ApiClient,
  { itemId, ...body }: ListingReview,
): Promise<Listing> {
  return api.request('post', '/admin/listings/{itemId}/review', { params: { itemId }, body });
}

export function dismissReports(api: ApiClient, itemId: string): Promise<void> {
  return api.request('post', '/admin/items/{id}/dismiss-reports', { params: { id: itemId } });
}

export function removeItem(api: ApiClient, itemId: string): Promise<void> {
  return api.request('post', '/admin/items/{id}/remove', { params: { id: itemId } });
}

export function removeComment(api: ApiClient, commentId: string): Promise<void> {
  return api.request('delete', '/comments/{id}', { params: { id: commentId } });
}

export function suspendUser(api: ApiClient, userId: string): Promise<void> {
  return api.request('post', '/admin/users/{id}/suspend', { params: { id: userId } });
}
