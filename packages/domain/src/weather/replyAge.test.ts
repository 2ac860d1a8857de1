import { expect, test } from 'vitest';
import { aForecast, hour } from '../../test/forecasts';
import { judgeReply } from './replyAge';

const replyAt = (count, fields) => aForecast({ now: Date.parse(hour(count)), ...fields });
const endingAt = (last, tempC = 9) => ({ temperature_2m: (at) => (at <= last ? tempC : null) });
const keep = (forecast) => ({ forecast, firstSeenAt: forecast.fetchedAt });

test('a working ICON server may lack the last hours of the week', () => {
  expect(judgeReply(replyAt(0, endingAt(162)), undefined, 'icon_seamless').source).toBe('ok');
});

test('a run that is days old does not replace a newer one', () => {
  const kept = keep(replyAt(9, { temperature_2m: { 29: -4 } }));
  expect(judgeReply(replyAt(10, endingAt(110)), kept, 'icon_seamless')).toEqual({ source: 'stopped' });
});

test('a model of shorter reach is judged by whether its figures change', () => {
  const kept = keep(replyAt(0, endingAt(96)));
  const judge = (reply) => judgeReply(reply, kept, 'meteofrance_seamless');
  expect(judge(replyAt(12, endingAt(96))).source).toBe('ok');
  expect(judge(replyAt(13, endingAt(96)))).toMatchObject({
    source: 'stopped',
    better: { forecast: { fetchedAt: hour(0) } },
  });
  expect(judge(replyAt(13, endingAt(96, 8)))).toMatchObject({
    source: 'ok',
    better: { firstSeenAt: hour(13) },
  });
});

test('a reply that was itself made days ago has that age', () => {
  const replayed = { ...replyAt(10, {}), fetchedAt: hour(82) };
  expect(judgeReply(replayed, undefined, 'gfs_seamless')).toMatchObject({
    source: 'stopped',
    better: { forecast: { fetchedAt: hour(10) } },
  });
});
