import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { aLogbook, fileOf, preview, sheetsOf, unpaced } from '../../test/imports';
import { workbook } from '../../test/workbook';
import { translatorFor } from '../texts/translations';
import { withColumn } from './columns/matchColumns';
import { hasGaps, openSheets } from './columns/sheet';
import { readFiles } from './file/readFiles';
import { MAX_INFLATED_MB, MEGABYTE } from './file/table';

const CLEAN = `Date,Bed,Crop,Type,Quantity,Unit,Cost,Labour (min)
  2025-06-17,Côté sud,Tomato,Watering,1200,l,,90
  2025-07-03,Côté sud,Tomato,Harvest,3.5,kg,4.2,20`;

const whyRefused = (opening) => opening.then(String, (refusal) => refusal.explain(translatorFor('en')));

describe('a file as people save it', () => {
  test('the clean one', async () => {
    expect((await preview(CLEAN)).interventions).toMatchObject([
      {
        at: '2025-06-17T10:00:00.000Z',
        type: 'watering',
        quantity: 1200,
        unit: 'l',
        costEur: null,
        labourMin: 90,
      },
      {
        at: '2025-07-03T10:00:00.000Z',
        type: 'harvest',
        quantity: 3.5,
        unit: 'kg',
        costEur: 4.2,
        labourMin: 20,
      },
    ]);
  });

  test.each(
    Object.entries({
      'tabs and old Mac line ends': CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r'),
      'a name in wide letters': CLEAN.replace(/sud(?=,Tomato,Harvest)/, 'ｓｕｄ'),
      'Excel’s sep= line': `sep=;\n${CLEAN.replaceAll(',', ';')}`,
      'French, with a title, blanks and totals': `\uFEFFMon potager, saison 2025;;;;;;;\r\n\r
        Jour;Planche;Légume;Opération;Qté;Unité;Coût;Temps\r
        17/06/25;cote SUD ;TOMATES;arrosage;1\u202f200;Litres;NA;1h30\r
        Sous-total juin;;;;;;0;\r\n;;;;;;;\r
        Jour;Planche;Légume;Opération;Qté;Unité;Coût;Temps\r
        03/07/25;Côté-sud.;tomate;Récolte;3,5;kilos;4,20 €;20 min\r
        ;;;TOTAL;;;4,20 €;`,
      'units inside cells': `when,garden_bed,cropName,Activity,How much,Spent (€),Time
        "Tuesday, June 17th, 2025",Côté sud,Tomatoes,Watering,1.2 m3,-,1:30
        3-Jul-25,Côté sud,Tomatoes,Harvest,3500g,€4.20,0:20:00`,
      'units in and under the headings': `Date,Plot,Crop,Water (l),Harvest,Cost,Labour
        ,,,,(g),€,min
        45825,Côté sud,Tomato,1.2E+03,0,,90
        20250703,Côté sud,Tomato,,3500,4.2,20`,
      'a workbook with a sheet for each month': workbook({
        June: [
          ['Summer'],
          [],
          ['Date', 'Bed', 'Crop', 'Water (l)', 'Time'],
          [{ date: 45825 }, 'Côté sud', 'Tomato', 1200, { duration: 0.0625 }],
        ],
        Empty: [],
        July: [
          ['Date', 'Bed', 'Crop', 'Harvest (kg)', 'Cost', 'Minutes', 'Notes'],
          [{ date: 45841 }, 'Côté sud', 'Tomato', 3.5, 4.199999999999999, 20, { error: '#N/A' }],
        ],
      }),
    }),
  )('%s gives the same entries', async (_, file) => {
    const logbook = aLogbook();
    const essence = ({ interventions }) =>
      interventions.map(({ importId, count, measure, ...entry }) => entry);
    const plan = await logbook.preview(file);
    expect([plan.causes, plan.open]).toEqual([[], []]);
    expect(essence(plan)).toEqual(essence(await logbook.preview(CLEAN)));
  });

  test('a long one keeps its accents, its line breaks in cells and its line numbers', async () => {
    const note = 'Très "beaux",\nmûrs 🍅';
    const row = `2025-07-03,A,1,"${note.replaceAll('"', '""')}"\n`;
    const steps = [];
    const file = fileOf(`Date,Bed,Harvest (kg),Notes\n${row.repeat(6000)}never,A,1,`);
    const plan = await preview(await openSheets([file], (fraction) => void steps.push(fraction)));
    expect(plan.interventions.filter(({ notes }) => notes === note)).toHaveLength(6000);
    expect(plan.causes).toEqual([[6002, 'Date “never”: There is no such date.']]);
    expect(new Set(steps).size).toBeGreaterThan(8);
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
  });
});

const withSheet = (rows, parts = {}) =>
  workbook(
    { A: [] },
    { 'xl/worksheets/sheet0.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`, ...parts },
  );

describe('a workbook', () => {
  const rowsOf = async (file) => (await readFiles([fileOf(file)], unpaced))[0].rows;

  test('gives each kind of cell as a CSV file would', async () => {
    const rows = `<x:row r="3">
        <x:c r="B3" t="inlineStr"><x:is><x:r><x:t>Ail &amp; </x:t></x:r><x:r><x:t>&#127813;</x:t></x:r></x:is></x:c>
        <x:c t="s"><x:v>0</x:v></x:c>
        <x:c r="E3"><x:f>1+0.5</x:f><x:v>1.5</x:v></x:c>
        <x:c r="XFD3" s="1"/>
      </x:row>
      <row><c t="d"><v>2025-07-03T08:30:00Z</v></c><c t="b"><v>1</v></c><c t="str"><v>a_x000A_b</v></c></row>`;
    const texts = '<sst><si><t>畑</t><rPh><t>はたけ</t></rPh></si></sst>';
    expect(await rowsOf(withSheet(rows, { 'xl/sharedStrings.xml': texts }))).toEqual([
      { line: 3, cells: ['', 'Ail & 🍅', '畑', '', '1.5'] },
      { line: 4, cells: ['2025-07-03 08:30', 'true', 'a\nb'] },
    ]);
  });

  test.each([
    ['dd/mm/yyyy', 45841, '2025-07-03'],
    ['[$-40C]d\\ mmmm;@', 45841.75, '2025-07-03 18:00'],
    ['[h]', 1.5, '36:00'],
    ['[Red]0.0 &quot;days&quot;', 45841, '45841'],
    ['#,##0.00\\ [$€-40C];General', 4.2, '4.2'],
  ])('reads a number in the format %s', async (code, stored, read) => {
    const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${code}"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="164"/></cellXfs></styleSheet>`;
    const file = withSheet(`<row><c><v>${stored}</v></c></row>`, { 'xl/styles.xml': styles });
    expect((await rowsOf(file))[0].cells).toEqual([read]);
  });

  test('from an old Mac counts its days from 1904', async () => {
    const book = '<workbook><workbookPr date1904="1"/><sheet name="A" r:id="r0"/></workbook>';
    const file = withSheet('<row><c s="1"><v>44379</v></c></row>', { 'xl/workbook.xml': book });
    expect((await rowsOf(file))[0].cells).toEqual(['2025-07-03']);
  });

  test('lists a row whose cost is a broken formula', async () => {
    const plan = await preview(
      workbook({
        A: [
          ['Date', 'Bed', 'Water (l)', 'Cost'],
          [{ date: 45841 }, 'A', 10, { error: '#REF!' }],
        ],
      }),
    );
    expect(plan.causes).toEqual([[2, expect.stringContaining('Cost “#REF!”')]]);
  });

  test('is read in many steps, and can be stopped at any of them', async () => {
    const notes = Array.from({ length: 6000 }, (_, nth) => [`mûr 🍅 ${nth}`]);
    const files = [fileOf(workbook({ A: notes }))];
    const steps = [];
    const [{ rows }] = await readFiles(files, (fraction) => void steps.push(fraction));
    expect(rows.map(({ cells }) => cells)).toEqual(notes);
    expect(new Set(steps).size).toBeGreaterThan(8);
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
    const stopping = readFiles(files, (fraction) => (fraction > 0.5 ? Promise.reject('stopped') : undefined));
    await expect(stopping).rejects.toBe('stopped');
  });
});

describe('columns', () => {
  const rolesOf = async (file) => (await sheetsOf(file))[0].columns.map(({ role }) => role);

  test.each([
    ['2024-07-01;Planche 3;Courgette;Récolte;2,5 kg', 'date plot species type quantity'],
    ['Datum,Was,Menge\n2024-07-01,Tomato,2 kg', 'date species quantity'],
    ['Date,Amount\n2024-07-01,€4.20', 'date money'],
    ['Date,Time,Travail\n2024-07-01,14:30,binage', 'date time type'],
    ['Date,Produit,Travail\n2024-07-01,Radis,45', 'date species labour'],
    ['Sown,Harvest,Yield,Seed cost\n1 May 2024,3 July 2024,4,2', 'sownOn harvestedOn harvest cost'],
    [
      'Date,Crop id,Yield (kg/m²),Cost per kg,Cost (€/kg),Price (€/kg)\n2024-07-01,4,2,3,3,5',
      'date     pricePerKg',
    ],
  ])('%s', async (file, roles) => {
    expect((await rolesOf(file)).join(' ')).toBe(roles);
  });

  test('can be changed by hand, and can repeat down a merged cell', async () => {
    const [sheet] = await sheetsOf('Date,Garden,Spot,Harvest (kg)\n2025-07-03,Home,East,1\n,Home,West,2');
    expect([hasGaps(sheet, 0), hasGaps(sheet, 1)]).toEqual([true, false]);
    let columns = withColumn(sheet.columns, 2, { ...sheet.columns[2], role: 'plot' });
    columns = withColumn(columns, 0, { ...columns[0], repeats: true });
    const plan = await preview([{ ...sheet, columns }]);
    expect(plan.plots.map(({ name }) => name)).toEqual(['East', 'West']);
    expect(plan.interventions[1].at).toBe('2025-07-03T10:00:00.000Z');
  });
});

describe('a file is refused with what to do', () => {
  test.each([
    ['Windows-1252', Buffer.from(CLEAN, 'latin1'), /not UTF-8.*Save As.*CSV UTF-8/],
    ['UTF-16', Buffer.from('Date,Bed', 'utf16le'), /not UTF-8/],
    ['another kind of zip', zipSync({ 'content.xml': new Uint8Array(9) }), /not an .xlsx workbook/],
    ['half a workbook', workbook({ A: [['Date']] }).slice(0, 300), /damaged/],
    [
      'a stray cell far away',
      withSheet('<row r="9000"><c r="XFD9000"><v>1</v></c></row>'),
      /Line 9000 has more than 200 columns/,
    ],
    [
      'a sheet that is cut short',
      workbook({ A: [] }, { 'xl/worksheets/sheet0.xml': '<worksheet><sheetData><row><c><v>1</v></c></row>' }),
      /damaged/,
    ],
    ['nothing', '\n,,\n', /no rows/],
    ['an open quote', 'Date,Notes\n2025-07-03,ok\n2025-07-04,"big\n2025-07-05,ok', /line 3/],
    ['too many rows', `Date,Bed\n${'1,A\n'.repeat(101_000)}`, /more than 100,000 rows/],
    ['too many columns', 'a,'.repeat(300), /Line 1 has more than 200 columns/],
  ])('%s', async (_, file, message) => {
    expect(await whyRefused(sheetsOf(file))).toMatch(message);
  });

  test('a large one before it is read', async () => {
    expect(await whyRefused(openSheets([{ size: 21 * MEGABYTE }], unpaced))).toMatch(/larger than 20 MB/);
  });

  test('a workbook by the size that it declares, before it is inflated', async () => {
    const file = Buffer.from(zipSync({ 'sheet.xml': new Uint8Array(9) }, { level: 0 }));
    file.writeUInt32LE((MAX_INFLATED_MB + 1) * MEGABYTE, file.indexOf('PK\x01\x02') + 24);
    expect(await whyRefused(sheetsOf(file))).toMatch(/once unpacked/);
  });
});
