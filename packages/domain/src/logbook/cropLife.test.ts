import { describe, expect, test } from 'vitest';
import { aLogbook, localNoon } from '../../test/entryForms';
import { sownBy } from '../forms/workForm';

const on = (day) => ({ at: localNoon(`2026-${day}`) });
const pick = (book, day, fields = {}) => book.log('harvest', { quantity: '1', ...on(day), ...fields })[0];
const LAST = { isLastPick: true };

test('entries move a crop from planned to growing to harvesting, and the last pick finishes it', () => {
  const book = aLogbook();
  const crop = book.addCrop({ status: 'planned', sownOn: '2026-03-15' });
  book.log('fertilising', on('03-01'));
  expect(book.cropNow(crop)).toBe(crop);
  book.log('sowing', on('03-10'));
  expect(book.cropNow(crop)).toMatchObject({ status: 'growing', sownOn: '2026-03-10' });
  pick(book, '05-01');
  const harvesting = book.cropNow(crop);
  expect(harvesting.status).toBe('harvesting');
  pick(book, '05-08');
  expect(book.cropNow(crop)).toBe(harvesting);
  pick(book, '05-20', LAST);
  pick(book, '05-25', { cropIds: [crop.id] });
  expect(book.cropNow(crop)).toMatchObject({ status: 'finished', finishedOn: '2026-05-20' });
});

test('a perennial goes on growing after the last pick of its year', () => {
  const book = aLogbook();
  const crop = book.addCrop({ species: 'rhubarb', status: 'harvesting' });
  book.edit(pick(book, '05-20', LAST), { notes: 'Thin' });
  pick(book, '05-01');
  expect(book.cropNow(crop)).toMatchObject({ status: 'growing', finishedOn: null });
});

describe('a last pick that is then', () => {
  const OPEN = { status: 'harvesting', finishedOn: null };
  test.each([
    ['given a note', { notes: 'Woody' }, { status: 'finished', finishedOn: '2026-05-20' }],
    ['dated otherwise', on('05-18'), { status: 'finished', finishedOn: '2026-05-18' }],
    ['switched off', { isLastPick: false }, OPEN],
    ['made another type', { type: 'upkeep' }, OPEN],
    ['deleted', undefined, OPEN],
  ])('%s', (_, fields, expected) => {
    const book = aLogbook();
    const crop = book.addCrop();
    pick(book, '05-01');
    (fields ? book.edit : book.remove)(pick(book, '05-20', LAST), fields);
    expect(book.cropNow(crop)).toMatchObject(expected);
  });

  test.each([
    [0, 'finished'],
    [1, 'harvesting'],
  ])('one of two on its day, of which number %s is deleted, leaves the crop %s', (index, status) => {
    const book = aLogbook();
    const crop = book.addCrop();
    const later = new Date('2026-05-20T18:00').toISOString();
    book.remove([pick(book, '05-20'), pick(book, '05-20', { ...LAST, at: later })][index]);
    expect(book.cropNow(crop).status).toBe(status);
  });

  test('put on the right crop', () => {
    const book = aLogbook();
    const [wrong, right] = [book.addCrop(), book.addCrop()];
    book.edit(pick(book, '05-20', { ...LAST, cropIds: [wrong.id] }), { cropIds: [right.id] });
    expect(book.records().crops).toMatchObject([
      { status: 'growing', finishedOn: null },
      { status: 'finished' },
    ]);
  });
});

test.each([
  ['02-01', 'planned', 'planned'],
  ['03-10', 'growing', 'growing'],
])('a crop added on %s as %s is %s once its sowing of 03-10 is deleted', (added, status, expected) => {
  const book = aLogbook();
  const crop = book.addCrop({ status, sownOn: '2026-03-10', createdAt: on(added).at });
  book.remove(book.log('sowing', on('03-10'))[0]);
  expect(book.cropNow(crop).status).toBe(expected);
});

describe('a sowing of a new crop', () => {
  const sow = (book, fields = {}) =>
    book.log('sowing', { species: 'radish', variety: 'Sora', ...on('04-01'), ...fields });

  test('starts it on each bed, and its date follows the sowing', () => {
    const book = aLogbook();
    const plotIds = [book.plot.id, book.addPlot().id];
    const entries = book.edit(sow(book, { plotIds })[0], on('04-03'));
    const crop = {
      species: 'radish',
      variety: 'Sora',
      status: 'growing',
      sownOn: '2026-04-03',
      areaM2: null,
    };
    expect(book.records().crops).toMatchObject(
      entries.map(({ plotId, cropIds: [id] }) => ({ ...crop, id, plotId })),
    );
  });

  test('takes the area typed, or else the free ground', () => {
    const book = aLogbook();
    expect(sow(book, { areaM2: '101' })).toEqual({ areaM2: "This is more than the plot's 100 m²." });
    sow(book, { areaM2: '1.2 x 25' });
    sow(book);
    expect(book.records().crops).toMatchObject([{ areaM2: 30 }, { areaM2: 70 }]);
  });

  test('shares a full bed from that day on, and gives the ground back when it is deleted', () => {
    const book = aLogbook();
    const tomato = book.addCrop();
    const [sowing] = sow(book);
    expect(book.records().crops).toMatchObject([
      { areaM2: 50, earlierPlaces: [{ until: sowing.at, areaM2: null }] },
      { areaM2: 50 },
    ]);
    book.remove(sowing);
    expect(book.records().crops).toEqual([tomato]);
  });

  test('can replace what fills the bed', () => {
    const book = aLogbook();
    book.addCrop();
    sow(book, { replacesCrops: true });
    expect(book.records().crops).toMatchObject([
      { status: 'finished', finishedOn: '2026-04-01' },
      { areaM2: null },
    ]);
  });

  test.each([
    ['the crop that it replaced grows again', 0, { status: 'harvesting', finishedOn: null }],
    ['a crop that was finished by hand that day stays so', -60_000, { status: 'finished' }],
  ])('is deleted, and %s', (_, finishedAfterMs, expected) => {
    const book = aLogbook();
    const tomato = book.addCrop();
    pick(book, '03-30');
    const [sowing] = sow(book, { replacesCrops: true });
    const sown = book.cropNow({ id: sowing.cropIds[0] });
    // The store's stamps.
    const updatedAt = new Date(Date.parse(sown.updatedAt) + finishedAfterMs).toISOString();
    book.put('crops', { ...sown, createdAt: sown.updatedAt });
    book.put('crops', { ...book.cropNow(tomato), updatedAt });
    book.remove(sowing);
    expect(book.records().crops).toMatchObject([expected]);
  });

  test('takes its crop along to the right bed', () => {
    const book = aLogbook();
    const right = book.addPlot();
    const entries = sow(book);
    const [moved] = book.edit(entries[0], { plotIds: [right.id], ...sownBy(entries, book.records().crops) });
    expect(book.records().crops).toMatchObject([{ id: moved.cropIds[0], plotId: right.id, variety: 'Sora' }]);
  });

  test('leaves its crop when it is deleted after other work', () => {
    const book = aLogbook();
    const [sowing] = sow(book);
    book.log('watering', { quantity: '10' });
    book.remove(sowing);
    expect(book.records().crops).toMatchObject([{ species: 'radish', status: 'growing' }]);
  });

  test('starts the next succession when it is logged again', () => {
    const book = aLogbook();
    book.repeat(sow(book, { areaM2: '50' })[0], on('04-15'));
    expect(book.records().crops).toMatchObject([
      { sownOn: '2026-04-01' },
      { variety: 'Sora', sownOn: '2026-04-15' },
    ]);
  });
});
