import { gunzipSync } from 'node:zlib';
import { unpackChanges } from '@farm/domain/logbook/changePages';
import { act, screen, waitFor } from '@testing-library/react-native';
import { anEntry, aPlot } from '../../../packages/domain/test/builders';
import { beginSession } from '@/services/session';
import { EMAIL, openApp, PROFILE } from './openApp';
import { call, linkTo, startServer } from './realServer';

const servers = [];
afterAll(() => Promise.all(servers.map((server) => server.stop())));

/** Signs the phone in to a new, empty server, and waits until that holds every entry. */
async function syncWithNewServer(logbook, entries) {
  const server = await startServer();
  servers.push(server);
  const { token } = await call(server, 'POST /auth/verify', { json: { email: EMAIL, code: '000000' } });
  const sent = linkTo(server);
  await act(async () => {
    await beginSession(EMAIL, { token, profile: PROFILE });
    await logbook.sync();
  });
  await waitFor(async () => {
    const { changes } = await call(server, 'POST /sync', { token, json: { ops: [] } });
    const notesOf = (list) => Object.fromEntries(list.map(({ id, notes }) => [id, notes]));
    expect(notesOf(unpackChanges(changes).interventions)).toEqual(notesOf(entries));
  });
  return sent.filter(({ path }) => path === '/sync');
}

function expectCompressed(syncs) {
  expect(syncs.map(({ status }) => status)).toEqual(syncs.map(() => 200));
  const batches = syncs.filter(({ body }) => body.length > 1000);
  expect(batches.length).toBeGreaterThan(0);
  for (const { headers, body } of batches) {
    expect(headers['content-encoding']).toBe('gzip');
    expect(body.length).toBeLessThan(gunzipSync(body).length / 3);
  }
}

test('a backlog made with no signal reaches the real server whole and compressed, and again after it lost it', async () => {
  const plot = aPlot();
  const entries = Array.from({ length: 300 }, (_, n) =>
    anEntry({ plotId: plot.id, notes: `Arrosé 🌱 ${n}` }),
  );
  const logbook = await openApp({ records: { plots: [plot], interventions: entries } });
  await screen.findAllByText('Pending');

  expectCompressed(await syncWithNewServer(logbook, entries));
  await waitFor(() => expect(screen.queryAllByText('Pending')).toHaveLength(0));

  expectCompressed(await syncWithNewServer(logbook, entries));
});
