/** Small, so that a few rows exercise paging. */
const PAGE_SIZE = 2;

export function buildPage<Row>(rows: Row[], cursor = '0') {
  const startIndex = Number(cursor);
  const endIndex = startIndex + PAGE_SIZE;

  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
