// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_STEM_CODE_POINTS = 60;

// Path separators, control characters, the quote that would end a multipart file name on iOS,
// and the characters that java.net.URI rejects in a path on Android.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\"[\]^|]/gu;

function splitExtension(name: string): { stem: string; extension: string } {
  const extension = /\.[a-z0-9]{1,5}$/i.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Returns `name` in its own script, as one path component that iOS and Android both accept. */
export function toSafeFileName(name: string): string {
  const { stem, extension } = splitExtension(name.normalize('NFC').trim());
  const safeStem = stem.replace(UNSAFE_CHARACTERS, '_').replace(/^\.+/, '');
  return (Array.from(safeStem).slice(0, MAX_STEM_CODE_POINTS).join('') || 'file') + extension;
}

export function replaceExtension(name: string, extension: string): string {
  return `${splitExtension(name).stem}.${extension}`;
}
