import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';
import { decode, Parser } from 'saxen';
import type { Pace } from '../pace';
import { MAX_INFLATED_MB, MEGABYTE, Refusal } from './table';

/** Of the packed file. A sheet's XML is about ten times as long. */
const STEP_BYTES = 4096;

/** Tag names come without their prefix, and attributes with their entities still to decode. */
export interface XmlListener {
  open(tag: string, attributes: () => Partial<Record<string, string>>): void;
  close?(tag: string): void;
  text?(text: string): void;
}

export interface ZippedXml {
  /** Throws if the part is missing or malformed. */
  read(path: string, listener: XmlListener): Promise<void>;
}

/** Saxen would cut a character such as `&#127813;` to 16 bits. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return decode(
    text.replace(/&#(\d{5,}|x[\da-f]{5,});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`))),
  );
}

/** Parts lie in any order, and a sheet can be read only after those that it refers to. */
class LeftDeflated extends UnzipPassThrough {
  static override compression = 8;
}

function sizeGuard(): (bytes: number) => void {
  let size = 0;
  return (bytes) => {
    size += bytes;
    if (size > MAX_INFLATED_MB * MEGABYTE) throw new Refusal('inflatesTooFar', { maximum: MAX_INFLATED_MB });
  };
}

function parserFor({ open, close, text }: XmlListener): Parser {
  const unprefixed = (tag: string): string => tag.slice(tag.indexOf(':') + 1);
  const parser = new Parser().on('openTag', (tag, attributes) => open(unprefixed(tag), attributes));
  if (close) parser.on('closeTag', (tag) => close(unprefixed(tag)));
  if (text) parser.on('text', (raw) => text(decodeEntities(raw))).on('cdata', text);
  return parser;
}

/** Whatever a library throws means a damaged file. What `pace` throws is not caught. */
function orRefuse(work: () => void): void {
  try {
    work();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('notAWorkbook');
  }
}

/** A zip of XML parts, inflated and parsed in short steps. Hermes has no Worker in which to do it at once. */
export async function openZippedXml(bytes: Uint8Array, pace: Pace): Promise<ZippedXml> {
  const [countDeclared, countInflated] = [sizeGuard(), sizeGuard()];
  orRefuse(() => unzipSync(bytes, { filter: ({ originalSize }) => (countDeclared(originalSize), false) }));

  const parts = new Map<string, { isDeflated: boolean; chunks: Uint8Array[] }>();
  const unzip = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    parts.set(file.name.toLowerCase(), { isDeflated: file.compression !== 0, chunks });
    file.ondata = (_error, chunk) => chunks.push(chunk);
    file.start();
  });
  unzip.register(LeftDeflated);
  for (let from = 0; from < bytes.length; from += STEP_BYTES) {
    await pace(0);
    orRefuse(() => unzip.push(bytes.subarray(from, from + STEP_BYTES), from + STEP_BYTES >= bytes.length));
  }

  let bytesRead = 0;
  return {
    async read(path, listener) {
      const part = parts.get(path.toLowerCase());
      if (!part) throw new Refusal('notAWorkbook');
      const [parser, decoder] = [parserFor(listener), new TextDecoder()];
      const parse = (xml: Uint8Array, isLast: boolean): void => {
        countInflated(xml.length);
        parser.write(decoder.decode(xml, { stream: !isLast }));
        if (isLast) parser.end();
      };
      const stream = part.isDeflated ? new Inflate(parse) : { push: parse };
      for (const [index, chunk] of part.chunks.entries()) {
        await pace((bytesRead += chunk.length) / bytes.length);
        orRefuse(() => stream.push(chunk, index === part.chunks.length - 1));
      }
    },
  };
}
