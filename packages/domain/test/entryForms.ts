import { randomUUID } from 'node:crypto';
import { withObviousCrops } from '../src/forms/entryCrops';
import { editedJob, newEntry, repeatedJob, workFormSchema } from '../src/forms/workForm';
import { cropsMovedBy } from '../src/logbook/cropLife';
import { jobOf } from '../src/logbook/jobs';
import { aCrop, aPlot } from './builders';
import { context, NOW, submit } from './forms';

/** Noon on the device's clock, whatever its time zone. */
export const localNoon = (day) => new Date(`${day}T12:00`).toISOString();

/** A logbook kept through the entry form. Each save gives its entries, or the form's messages. */
export function aLogbook(plotFields = {}) {
  const held = { plots: new Map(), crops: new Map(), interventions: new Map(), tasks: new Map() };
  const put = (resource, record) => (held[resource].set(record.id, record), record);
  const live = (resource) => [...held[resource].values()].filter(({ deleted }) => !deleted);
  const records = () => ({
    plots: live('plots'),
    crops: live('crops'),
    tasks: live('tasks'),
    baselines: [],
    interventions: live('interventions').sort((a, b) => b.at.localeCompare(a.at)),
  });
  const plot = put('plots', aPlot(plotFields));
  let saves = 0;
  const fresh = () => ({ id: randomUUID(), at: new Date(NOW + saves++).toISOString() });
  const jobWith = ({ id }) => jobOf(held.interventions.get(id), records().interventions);
  const write = ({ entries, dropped, crops }) => {
    for (const crop of crops) put('crops', crop);
    for (const entry of dropped) put('interventions', { ...entry, deleted: true });
    return entries.map((entry) => put('interventions', entry));
  };
  const save = (typed, job?) => {
    const work = submit(workFormSchema(context, records(), job), typed);
    return work.entries ? write(work) : work;
  };
  return {
    plot,
    put,
    records,
    addPlot: (fields = {}) => put('plots', aPlot(fields)),
    addCrop: (fields = {}) => put('crops', aCrop({ plotId: plot.id, ...fields })),
    cropNow: ({ id }) => held.crops.get(id),
    log(type, fields = {}) {
      const typed = { ...newEntry({ ...fresh(), type, plotId: plot.id }, false, [], '.'), ...fields };
      return save({ ...typed, cropIds: withObviousCrops(typed, records().crops) });
    },
    edit: (entry, fields) =>
      save({ ...editedJob(jobWith(entry), records().crops, '.'), ...fields }, jobWith(entry)),
    repeat: (entry, fields = {}) =>
      save({ ...repeatedJob(jobWith(entry), fresh(), records(), '.'), ...fields }),
    remove(entry) {
      const before = jobWith(entry);
      write({ entries: [], dropped: before, crops: cropsMovedBy({ before, after: [] }, records()) });
    },
  };
}
