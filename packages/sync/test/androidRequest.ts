import { gzipSync } from 'node:zlib';
import type { HttpRequest } from '../src';

/** What React Native's `NetworkingModule.kt` sends: it gzips text under that header, and drops the header from bytes. */
export function asAndroidSends({ headers, body }: HttpRequest) {
  const { 'content-encoding': encoding, ...others } = headers;
  if (typeof body !== 'string') return { headers: others, body: body && Buffer.from(body) };
  return { headers, body: encoding === 'gzip' ? gzipSync(body) : body };
}
