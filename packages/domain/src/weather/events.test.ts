import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { aForecast, hour, NOW } from '../../test/forecasts';
import { farmEvents, nextOfEachKind } from './events';
import { weatherFormats } from './formats';
import { weatherAt } from './report';
import { headline, laterLine, oldNote, plotLows } from './wording';

const formats = weatherFormats('en');
const plain = (text) => text.replaceAll('\u00a0', ' ');
const place = (name, fields, plot = {}) => ({
  plots: [aPlot({ name, ...plot })],
  weather: weatherAt(aForecast(fields), NOW),
});

test('a night is one event with its lowest hour, however often the frost breaks', () => {
  const places = [place('Bed', { temperature_2m: { 22: -0.2, 23: 0.1, 29: -6 } })];
  expect(nextOfEachKind(farmEvents(places, NOW))).toMatchObject([
    { date: '2027-04-14', peak: -6, startsAt: hour(22), endsAt: hour(30), later: [] },
  ]);
});

test('each plot has its own low, coldest first, and later nights count once', () => {
  const later = { 53: -8, 77: -1 };
  const places = [
    place('Coast', { temperature_2m: { 23: -0.4, ...later } }),
    place('Hill', { temperature_2m: { 26: -7, ...later } }),
    { plots: [aPlot()] },
  ];
  const [next] = nextOfEachKind(farmEvents(places, NOW));
  expect(plain(plotLows(next, formats))).toBe('Hill −7 °C and Coast −0.4 °C');
  expect(plain(laterLine(next.later, formats))).toBe('2 more nights, down to −8 °C');
});

test('under glass there is frost, but no heavy rain or ground frost', () => {
  const tunnel = place(
    'Tunnel',
    { temperature_2m: { 29: -1, 77: 2 }, precipitation: { 15: 20 } },
    { type: 'greenhouse' },
  );
  const kinds = (places) => farmEvents(places, NOW).map(({ kind }) => kind);
  expect(kinds([tunnel])).toEqual(['frost']);
  expect(kinds([{ ...tunnel, plots: [] }])).toEqual(['heavy_rain', 'frost', 'frost_risk']);
});

// Hour 24 is the midnight that begins Thursday.
test.each([
  [25, 53, 'Frost Thursday night into Friday'],
  [25, 46, 'Frost Thursday night into Friday'],
  [25, 29, 'Frost this morning'],
  [25, 25, 'Frost now'],
  [33, 53, 'Frost tonight'],
  [33, 40, 'Frost today'],
  [23, 29, 'Frost tonight'],
  [17, 39, 'Frost tomorrow'],
  [17, 53, 'Frost Thursday night into Friday'],
  [1, 166, 'Frost on the night of Tuesday 20 April'],
])('at hour %i, frost from hour %i is “%s”', (read, from, words) => {
  const now = Date.parse(hour(read));
  const weather = weatherAt(aForecast({ temperature_2m: { [from]: -1 } }), now);
  expect(headline(farmEvents([{ plots: [], weather }], now)[0], now, formats).replace(',', '')).toBe(words);
});

test('only an old forecast tells its age', () => {
  const notes = [6, 7, 72].map((count) => oldNote({ fetchedAt: hour(0) }, Date.parse(hour(count)), formats));
  expect(notes).toEqual([null, 'From a forecast 7 hours old.', 'From a forecast 3 days old.']);
});
