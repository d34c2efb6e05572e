import LinkifyIt from 'linkify-it';

export interface TextPart {
  text: string;
  /** Set when the part is a web or email address. */
  url?: string;
}

const linkify = new LinkifyIt().add('ftp:', null).add('//', null);

/** Splits text into plain parts and links. Joined, the parts give the text back. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let startIndex = 0;

  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    parts.push({ text: text.slice(startIndex, index) }, { text: raw, url });
    startIndex = lastIndex;
  }
  parts.push({ text: text.slice(startIndex) });

  return parts.filter((part) => part.text !== '');
}
