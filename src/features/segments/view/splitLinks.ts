import LinkifyIt from 'linkify-it';

export interface TextPart {
  text: string;
  /** Set when the part is a web or email address. */
  url?: string;
}

const linkify = new LinkifyIt().add('ftp:', null).add('//', null);

// Han characters that continue a path or a query value, or any other CJK character.
const CJK_PATTERN = /([/=][\u3400-\u9fff]+)|[\u3000-\u9fff\uff00-\uffef]/g;

/** Chinese puts no space around a link, so its words and punctuation must count as spaces. */
function maskChineseText(text: string): string {
  return text.replace(CJK_PATTERN, (_match, pathPart?: string) => pathPart ?? ' ');
}

/** Splits text into plain parts and links. Joined, the parts give the text back. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let startIndex = 0;

  for (const { index, lastIndex, raw, url } of linkify.match(maskChineseText(text)) ?? []) {
    parts.push({ text: text.slice(startIndex, index) }, { text: raw, url });
    startIndex = lastIndex;
  }
  parts.push({ text: text.slice(startIndex) });

  return parts.filter((part) => part.text !== '');
}
