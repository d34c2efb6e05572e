/** Reads a `blob:` or `data:` URI, which stand in for a phone's `file:` URIs. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
