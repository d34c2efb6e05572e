/** The app's part of normalization. The server applies the rest and is authoritative. */
export function normalizePhrase(phrase: string): string {
  return phrase.trim().toLowerCase().replace(/\s+/g, ' ');
}
