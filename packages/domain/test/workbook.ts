import { strToU8, zipSync } from 'fflate';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SHARED_PARTS = ['styles', 'sharedStrings']
  .map((part) => `<Relationship Id="${part}" Type="${RELATIONS}/${part}" Target="/xl/${part}.xml"/>`)
  .join('');
const STYLES = { date: 1, duration: 2 };

/** Cells are texts, numbers, `{ date: serial }`, `{ duration: days }` or `{ error: '#REF!' }`. */
export function workbook(sheets, otherParts = {}) {
  const strings = new Map();
  function cell(value, address) {
    if (value === null) return '';
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    if (typeof value === 'string') {
      if (!strings.has(value)) strings.set(value, strings.size);
      return `<c r="${address}" t="s"><v>${strings.get(value)}</v></c>`;
    }
    const [[kind, stored]] = Object.entries(value);
    return `<c r="${address}" ${kind === 'error' ? 't="e"' : `s="${STYLES[kind]}"`}><v>${stored}</v></c>`;
  }
  const row = (cells, at) =>
    `<row r="${at + 1}">${cells.map((value, index) => cell(value, String.fromCharCode(65 + index) + (at + 1))).join('')}</row>`;

  const names = Object.keys(sheets);
  const each = (write) => names.map(write).join('');
  const parts = {
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${sheets[name].map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${at}.xml"/>`)}${SHARED_PARTS}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="46"/></cellXfs></styleSheet>',
    'xl/sharedStrings.xml': `<sst>${[...strings.keys()].map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
    ...otherParts,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
