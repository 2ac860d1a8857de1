/**
 * The body for a request with `content-encoding: gzip`. React Native gzips the text itself. Given bytes, Android would
 * drop the header.
 */
export async function gzipBody(text: string): Promise<string | ArrayBuffer> {
  return text;
}
