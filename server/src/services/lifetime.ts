import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import type { ItemRow } from '../models/items.js';
import type { PublishItemRequest } from '../schemas/items.js';

// Every lifetime is in hours: addDays follows the server's time zone across daylight saving time.

export function calculateInitialExpiry(
  { lifetimeHours, expiresAt }: Pick<PublishItemRequest, 'lifetimeHours' | 'expiresAt'>,
  now: Date,
): Date {
  const expiry = lifetimeHours === undefined ? expiresAt : addHours(now, lifetimeHours);
  if (!expiry || (expiresAt && lifetimeHours !== undefined)) {
    throw new AppError(
      'invalid_request',
      'body: must have exactly one of lifetimeHours and expiresAt',
    );
  }
  const { lifetimeMinHours, lifetimeMaxHours } = LIMITS;
  if (expiry >= addHours(now, lifetimeMinHours) && expiry <= addHours(now, lifetimeMaxHours))
    return expiry;
  const field = expiresAt ? 'expiresAt' : 'lifetimeHours';
  throw new AppError(
    'invalid_expiry',
    `body.${field}: the expiry must be ${lifetimeMinHours} to ${lifetimeMaxHours} hours from now`,
  );
}

export function calculateExtendedExpiry(
  { originalCreatedAt, expiresAt }: Pick<ItemRow, 'originalCreatedAt' | 'expiresAt'>,
  hours: number,
): Date {
  const latestExpiry = addHours(originalCreatedAt, LIMITS.boardMaxLifetimeHours);
  if (expiresAt >= latestExpiry) {
    throw new AppError(
      'extension_limit_reached',
      `expiresAt is already ${LIMITS.boardMaxLifetimeHours} hours after originalCreatedAt`,
    );
  }
  return min([addHours(expiresAt, hours), latestExpiry]);
}
