import { afterAll } from 'vitest';
import { startTestServer } from '../../../apps/server/test/server';
import { anEntry, aPlot } from '../../domain/test/builders';
import { growerWithPhones } from './realServer';

/** One real server for a test file, and a way to get a new grower on it whose phones all hold one plot. */
export async function serverForGrowers() {
  const server = await startTestServer();
  afterAll(server.close);

  async function aGrower(phoneCount = 1) {
    const { grower, phones, newPhone } = await growerWithPhones(server, phoneCount);
    const plot = await grower.save('plots', aPlot({ updatedAt: server.clock.iso() }));
    const syncAll = async () => {
      for (const phone of phones) await phone.sync();
    };
    await syncAll();
    for (const phone of phones) phone.requests = [];
    const entry = (fields = {}) => anEntry({ plotId: plot.id, updatedAt: server.clock.iso(), ...fields });
    return {
      grower,
      plot,
      phones,
      phone: phones[0],
      other: phones[1],
      newPhone,
      syncAll,
      entry,
      entries: (count: number, fields = {}) =>
        Array.from({ length: count }, (_, at) =>
          entry({ at: new Date(1.7e12 + at * 6e4).toISOString(), ...fields }),
        ),
      /** The server's newest 500 live entries. */
      stored: async () => (await grower.get('/interventions?limit=500')).body.items,
    };
  }
  return { server, aGrower };
}

export const statesOn = (phone) => [...phone.status.pending.values()].map(({ state }) => state);
export const idsOf = (records) => records.map(({ id }) => id).sort();
