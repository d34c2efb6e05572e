const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** PostgreSQL rejects NUL in text, and a lone surrogate has no UTF-8 encoding. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}
