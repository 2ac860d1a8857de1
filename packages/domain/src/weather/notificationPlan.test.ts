import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { aForecast, hour, NOW } from '../../test/forecasts';
import { weatherFormats } from './formats';
import { planNotifications } from './notificationPlan';
import { weatherAt } from './report';
import { sampleForecast } from './sample';

const formats = weatherFormats('en');
const at = (count) => Date.parse(hour(count));
const place = (fields, name = 'North bed') => ({
  plots: [{ ...aPlot({ name }), id: name }],
  weather: weatherAt(aForecast(fields), NOW),
});
const tomatoes = (places) =>
  places.map(({ plots: [{ id }] }) => ({ id, plotId: id, species: 'tomato', status: 'growing' }));
const planFor = (places, earlier, now) =>
  planNotifications({ places, crops: tomatoes(places) }, earlier, now, formats);
const plan = (fields, earlier = [], now = NOW) => planFor([place(fields)], earlier, now);
const FROST = { temperature_2m: { 28: -1, 29: -2 } };

test('a frost is announced at 17:00 the evening before, once for all its plots', () => {
  const places = [place(FROST), place({ temperature_2m: { 30: -3 } }, 'Orchard'), place({}, 'Mild')];
  expect(planFor(places, [], NOW).schedule).toMatchObject([
    {
      id: 'frost-2027-04-14',
      notifyAt: hour(17),
      title: 'Frost tonight',
      body: 'Down to −3\u00a0°C, Thu 04:00 to 07:00. Beds to cover: Orchard −3\u00a0°C and North bed −2\u00a0°C. From a forecast 6 hours old.',
    },
  ]);
});

test('heavy rain is announced at 17:00 the day before, or at once when that has passed', () => {
  expect(plan({ precipitation: { 15: 11, 40: 12 } }).schedule).toMatchObject([
    { notifyAt: new Date(NOW).toISOString(), title: 'Heavy rain today' },
    { notifyAt: hour(17), title: 'Heavy rain tomorrow' },
  ]);
});

test('a first frost that sets in before 17:00 is announced a day earlier', () => {
  expect(plan({ temperature_2m: { 39: -1 } }).schedule).toMatchObject([
    { notifyAt: hour(17), title: 'Frost tomorrow' },
  ]);
});

test('a frost that lasts for days gives one notification each evening', () => {
  const { schedule } = plan({ temperature_2m: (count) => (count >= 22 && count < 86 ? -4 : 8) });
  expect(schedule.map(({ notifyAt }) => notifyAt)).toEqual([hour(17), hour(41), hour(65)]);
});

test('the same forecast changes nothing, a moved frost replaces its notice, and one that has gone cancels it', () => {
  const notices = plan(FROST).schedule;
  expect(plan(FROST, notices)).toEqual({ schedule: notices, cancel: [], shown: [] });
  expect(plan({ temperature_2m: { 23: -5 } }, notices)).toMatchObject({
    schedule: [{ id: notices[0].id }],
    cancel: [],
  });
  expect(plan({}, notices)).toEqual({ schedule: [], cancel: [notices[0].id], shown: [] });
});

test('what was shown is not shown again, even if it leaves the forecast and returns', () => {
  const { shown: notices } = plan({}, plan(FROST).schedule, at(18));
  expect(plan({ temperature_2m: { 30: -3 } }, notices, at(19)).schedule).toEqual([]);
});

test('unknown weather cancels nothing, but deleting the plot does', () => {
  const notices = plan(FROST).schedule;
  expect(plan({ temperature_2m: null }, notices)).toEqual({ schedule: notices, cancel: [], shown: [] });
  expect(planFor([{ plots: place({}).plots }], notices, NOW).cancel).toEqual([]);
  expect(planFor([], notices, NOW).cancel).toEqual([notices[0].id]);
});

test('neither the sample nor a mere risk notifies', () => {
  const weather = weatherAt(sampleForecast({ lat: 48, lon: 2 }, NOW), NOW);
  expect(planFor([{ ...place({}), weather }], [], NOW).schedule).toEqual([]);
  expect(plan({ temperature_2m: { 29: 1 } }).schedule).toEqual([]);
});

test('a shown alert is given again when the low falls by 2 °C or a plot joins, and not for less', () => {
  const { shown } = plan({}, plan(FROST).schedule, at(18));
  const again = (...places) => planFor(places, shown, at(19)).schedule;
  expect(again(place({ temperature_2m: { 29: -3.9 } }))).toEqual([]);
  expect(again(place({ temperature_2m: { 29: -4 } }))).toMatchObject([{ notifyAt: hour(19) }]);
  expect(again(place(FROST), place(FROST, 'Orchard'))).toHaveLength(1);
});

test('what release 91917e5 has shown is not shown again', () => {
  const stored = plan(FROST).schedule.map(({ scope, date, ...notice }) => notice);
  expect(plan(FROST, stored, at(19)).schedule).toEqual([]);
});

test('a run of nights that threatens no crop is announced once, and says so', () => {
  const places = [place({ temperature_2m: { 29: -2, 53: -2, 77: -2 } })];
  expect(planNotifications({ places, crops: [] }, [], NOW, formats).schedule).toMatchObject([
    { notifyAt: hour(17), body: expect.stringContaining('Nothing you have logged should be harmed.') },
  ]);
});

test('a slight frost never reads as zero, and French gets its comma', () => {
  expect([-0.3, -0, 0.4, -1.5, 12.6].map(formats.degrees)).toEqual(['−0.3°', '0°', '0°', '−2°', '13°']);
  expect(weatherFormats('fr').number(-2.5)).toBe('−2,5');
});
