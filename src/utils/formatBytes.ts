const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Formats a file size in the binary units of the upload limits, such as "2.4 MB". */
export function formatBytes(bytes: number): string {
  const kibibytes = Math.ceil(bytes / KIBIBYTE);
  if (kibibytes < 1000) return `${kibibytes} KB`;
  return `${Number((bytes / MEBIBYTE).toFixed(1))} MB`;
}
