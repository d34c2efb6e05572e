/** Keys of PostgreSQL advisory locks that every instance shares. */
export const ADVISORY_LOCK_KEYS = { migration: 7_297_001, cleanup: 7_297_002 } as const;
