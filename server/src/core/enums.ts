export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['user', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ITEM_KINDS = ['post', 'board'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const ITEM_STATUSES = ['live', 'removed'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const LISTING_STATES = ['pending', 'approved', 'rejected'] as const;
export type ListingState = (typeof LISTING_STATES)[number];

export const REPORT_REASONS = ['spam', 'abuse', 'illegal', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const CATEGORIES = [
  'travel',
  'food',
  'learning',
  'technology',
  'business',
  'health',
  'sports',
  'music',
  'art',
  'entertainment',
  'gaming',
  'news',
  'lifestyle',
  'events',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];
