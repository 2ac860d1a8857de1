import { decodeEntities, type XmlListener, type ZippedXml } from './zippedXml';

/** What a workbook's sheets refer to. */
export interface Book {
  sheets: { name: string; path: string }[];
  texts: string[];
  /** By a cell's style. A date is stored as a number, and only its format tells. */
  showsDate: boolean[];
  countsFrom1904: boolean;
}

/** The formats that ECMA-376 gives a number, and no code in the file. */
const DATE_FORMAT_IDS = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

function isDateFormat(id: number, code: string | undefined): boolean {
  if (code === undefined) return DATE_FORMAT_IDS.some(([first, last]) => first <= id && id <= last);
  // Leaves out literal text, colours and currencies, as in `[Red]0.0 "days"`.
  return /[dmyhs]/i.test(code.replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi, ''));
}

/** Gathers a cell's value or the runs of a rich text, without their phonetic guide. */
export function textGatherer(): Required<XmlListener> & { take(): string } {
  let [gathered, isInText, isInGuide] = ['', false, false];
  return {
    open(tag) {
      isInText = tag === 'v' || tag === 't';
      if (tag === 'rPh') isInGuide = true;
    },
    close(tag) {
      isInText = false;
      if (tag === 'rPh') isInGuide = false;
    },
    text(text) {
      if (isInText && !isInGuide) gathered += text;
    },
    take() {
      const text = gathered;
      gathered = '';
      if (!text.includes('_x')) return text;
      return text.replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));
    },
  };
}

async function readTexts(zip: ZippedXml, path: string): Promise<string[]> {
  const texts: string[] = [];
  const gatherer = textGatherer();
  await zip.read(path, {
    ...gatherer,
    close: (tag) => (tag === 'si' ? texts.push(gatherer.take()) : gatherer.close(tag)),
  });
  return texts;
}

async function readDateStyles(zip: ZippedXml, path: string): Promise<boolean[]> {
  const codes = new Map<number, string>();
  const formatIds: number[] = [];
  let list = '';
  await zip.read(path, {
    open(tag, attributes) {
      if (['numFmts', 'cellXfs', 'cellStyleXfs', 'dxfs'].includes(tag)) list = tag;
      const { numFmtId = 0, formatCode = '' } = attributes();
      if (tag === 'numFmt' && list === 'numFmts') codes.set(Number(numFmtId), decodeEntities(formatCode));
      if (tag === 'xf' && list === 'cellXfs') formatIds.push(Number(numFmtId));
    },
  });
  return formatIds.map((id) => isDateFormat(id, codes.get(id)));
}

export async function readBook(zip: ZippedXml): Promise<Book> {
  const links: { id?: string; kind?: string; path: string }[] = [];
  await zip.read('xl/_rels/workbook.xml.rels', {
    open(_tag, attributes) {
      const { Id: id, Type: type, Target: target = '' } = attributes();
      links.push({
        id,
        kind: type?.split('/').pop(),
        path: target[0] === '/' ? target.slice(1) : `xl/${target}`,
      });
    },
  });
  const sheetPaths = new Map(
    links.filter(({ kind }) => kind === 'worksheet').map(({ id, path }) => [id, path]),
  );

  const book: Book = { sheets: [], texts: [], showsDate: [], countsFrom1904: false };
  await zip.read('xl/workbook.xml', {
    open(tag, attributes) {
      const { name = '', date1904, ...others } = attributes();
      if (date1904 === '1' || date1904 === 'true') book.countsFrom1904 = true;
      const path = sheetPaths.get(Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1]);
      if (tag === 'sheet' && path) book.sheets.push({ name: decodeEntities(name), path });
    },
  });
  for (const { kind, path } of links) {
    if (kind === 'sharedStrings') book.texts = await readTexts(zip, path);
    if (kind === 'styles') book.showsDate = await readDateStyles(zip, path);
  }
  return book;
}
