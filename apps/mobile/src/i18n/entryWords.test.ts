import { amountWords } from './entryWords';
import { currentFormats } from './formats';
import { i18n } from './i18n';

test.each([
  ['40 bunches · 12\u00a0kg', 12, 'kg', 40, 'bunch'],
  ['2 trugs · 8\u00a0kg', 8, 'kg', 2, 'trugs'],
  ['45 min of drip · 180\u00a0l', 180, 'l', 45, 'drip'],
  ['1 packet', null, 'seeds', 1, 'packet'],
  ['5 l', null, 'kg', 5, 'l'],
  ['3 t', 3000, 'kg', 3, 't'],
  ['0.4 g', 0.0004, 'kg', null, null],
])('field case 28: an amount reads "%s"', (words, quantity, unit, count, measure) => {
  expect(amountWords({ quantity, unit, count, measure }, i18n.t, currentFormats())).toBe(words);
});

test('field case 28: a pot and a field are shown as what they are', () => {
  expect([0.04, 25_000].map((areaM2) => currentFormats().quantity(areaM2, 'm2'))).toEqual([
    '0.04 m²',
    '2.5 ha',
  ]);
});
