import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

import { LIMITS } from '@/services/generated/constants';
import type { Item } from '@/services/generated/schema';

type BoardLifetime = Pick<Item, 'originalCreatedAt' | 'expiresAt'>;

export const BOARD_MAX_LIFETIME_DAYS = LIMITS.boardMaxLifetimeHours / 24;

function getLatestExpiry({ originalCreatedAt }: BoardLifetime): Date {
  return addHours(originalCreatedAt, LIMITS.boardMaxLifetimeHours);
}

export function canExtendBoard(board: BoardLifetime): boolean {
  return new Date(board.expiresAt) < getLatestExpiry(board);
}

/** Predicts the result of an extension by `hours`. The server applies the cap itself. */
export function previewExtension(
  board: BoardLifetime,
  hours: number,
): { expiresAt: Date; isCapped: boolean } {
  const requestedExpiry = addHours(board.expiresAt, hours);
  const expiresAt = min([requestedExpiry, getLatestExpiry(board)]);
  return { expiresAt, isCapped: expiresAt < requestedExpiry };
}
