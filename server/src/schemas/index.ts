import { adminContracts } from './admin.js';
import { authContracts } from './auth.js';
import { commentContracts } from './comments.js';
import type { RouteContract } from './contract.js';
import { discoverContracts } from './discover.js';
import { healthContracts } from './health.js';
import { itemContracts } from './items.js';
import { listingContracts } from './listings.js';
import { meContracts } from './me.js';
import { mediaContracts } from './media.js';
import { reportContracts } from './reports.js';
import { voteContracts } from './votes.js';

/** Every endpoint, keyed by its OpenAPI operationId. */
export const CONTRACTS: Record<string, RouteContract> = {
  ...healthContracts,
  ...authContracts,
  ...meContracts,
  ...itemContracts,
  ...mediaContracts,
  ...listingContracts,
  ...discoverContracts,
  ...voteContracts,
  ...commentContracts,
  ...reportContracts,
  ...adminContracts,
};
