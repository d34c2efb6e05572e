import type {
  Comment,
  CreateReportRequest,
  Item,
  Listing,
  Media,
  User,
} from '@/services/generated/schema';

export interface AccountRecord {
  user: User;
  password: string;
  /** The code most recently "mailed" to the account. */
  code: string | null;
}

export interface ItemRecord {
  item: Item;
  phrase: string;
  status: 'live' | 'removed';
  listing: Listing | null;
  comments: Comment[];
  reports: CreateReportRequest[];
}

export interface FakeState {
  accounts: AccountRecord[];
  /** User ids by bearer token. */
  sessions: Map<string, string>;
  items: ItemRecord[];
  media: Media[];
}

export function createState(): FakeState {
  return { accounts: [], sessions: new Map(), items: [], media: [] };
}
