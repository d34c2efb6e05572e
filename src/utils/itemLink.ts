// A fragment, because no server, proxy or link preview receives that part of a URL.
const ITEM_LINK_PATTERN = /^sayso:\/\/\/?open\/?#(.+)$/i;

export function createItemLink(phrase: string): string {
  return `sayso://open#${encodeURIComponent(phrase)}`;
}

/** Returns the phrase of a link from `createItemLink`, or null for any other text. */
export function parseItemLink(link: string): string | null {
  const encodedPhrase = ITEM_LINK_PATTERN.exec(link.trim())?.[1];
  if (!encodedPhrase) return null;

  try {
    return decodeURIComponent(encodedPhrase);
  } catch {
    // A link that was typed, not generated, can hold a literal "%".
    return encodedPhrase;
  }
}
