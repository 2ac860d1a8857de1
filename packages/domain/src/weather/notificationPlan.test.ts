import { expect, test } from 'vitest';
import { aForecast, hour, NOW } from '../../test/forecasts';
import { alertsFor, headline } from './alerts';
import { weatherFormats } from './formats';
import { planNotifications } from './notificationPlan';
import { weatherAt } from './report';
import { sampleForecast } from './sample';

const formats = weatherFormats('en');
const at = (count) => Date.parse(hour(count));
const place = (fields, name = 'North bed') => ({
  plots: [{ id: name, name }],
  weather: weatherAt(aForecast(fields), NOW),
});
const plan = (fields, earlier = [], now = NOW) => planNotifications([place(fields)], earlier, now, formats);
const FROST = { temperature_2m: { 28: -1, 29: -2 } };

test('a frost is announced at 17:00 the evening before, once for all its plots', () => {
  const places = [place(FROST), place({ temperature_2m: { 30: -3 } }, 'Orchard'), place({}, 'Mild')];
  expect(planNotifications(places, [], NOW, formats).schedule).toMatchObject([
    {
      id: 'frost-2027-04-14',
      notifyAt: hour(17),
      title: 'Frost tonight',
      body: 'Down to −3\u00a0°C, Thu 04:00 to 07:00. Cover crops in North bed and Orchard.',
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
  expect(plan({ temperature_2m: { 30: -6 } }, notices, at(19)).schedule).toEqual([]);
});

test('unknown weather cancels nothing, but deleting the plot does', () => {
  const notices = plan(FROST).schedule;
  expect(plan({ temperature_2m: null }, notices)).toEqual({ schedule: notices, cancel: [], shown: [] });
  expect(planNotifications([{ plots: place({}).plots }], notices, NOW, formats).cancel).toEqual([]);
  expect(planNotifications([], notices, NOW, formats).cancel).toEqual([notices[0].id]);
});

test('neither the sample nor a mere risk notifies', () => {
  const weather = weatherAt(sampleForecast({ lat: 48, lon: 2 }, NOW), NOW);
  expect(planNotifications([{ ...place({}), weather }], [], NOW, formats).schedule).toEqual([]);
  expect(plan({ temperature_2m: { 29: 1 } }).schedule).toEqual([]);
});

test('an alert names the plots that the next spell reaches, and lists later spells apart', () => {
  const places = [
    place(FROST),
    place({ temperature_2m: { 29: -4, 77: -1 } }, 'Orchard'),
    place({ temperature_2m: { 53: -1 } }, 'Far'),
  ];
  const [alert, ...others] = alertsFor(places);
  expect(others).toEqual([]);
  expect(alert).toMatchObject({ peak: -4, plots: [{ name: 'North bed' }, { name: 'Orchard' }] });
  expect([alert, ...alert.later].map((spell) => headline(spell, NOW, formats))).toEqual([
    'Frost tonight',
    'Frost on Friday',
    'Frost on Saturday',
  ]);
});

test('a slight frost never reads as zero, and French gets its comma', () => {
  expect([-0.3, -0, 0.4, -1.5, 12.6].map(formats.degrees)).toEqual(['−0.3°', '0°', '0°', '−2°', '13°']);
  expect(weatherFormats('fr').number(-2.5)).toBe('−2,5');
});
