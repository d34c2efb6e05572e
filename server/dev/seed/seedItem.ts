import type { Category, ReportReason } from '../../src/core/enums.js';
import type { TEST_LOGINS } from '../testLogins.js';
import type { Illustration } from './illustrations/renderIllustration.js';

export type LoginName = keyof typeof TEST_LOGINS;

export type SeedSegment =
  | { type: 'text'; text: string }
  | { type: 'table'; rows: [string, string][] }
  | { type: 'youtube'; youtubeId: string }
  | { type: 'photo' | 'video'; illustration: Illustration }
  | { type: 'pdf'; name: string; heading: string; lines: string[] };

export interface SeedItem {
  owner: LoginName;
  kind?: 'board';
  title: string;
  phrase: string;
  /** How long before the seed run the item was published. */
  ageHours: number;
  lifetimeHours: number;
  segments: SeedSegment[];
  /** The listing's language is its owner's. */
  listing?: { category: Category; state: 'pending' | 'approved' | 'rejected'; note?: string };
  voters?: LoginName[];
  comments?: { author: LoginName; text: string; reportReason?: ReportReason }[];
  reports?: { reason: ReportReason; text?: string }[];
}
