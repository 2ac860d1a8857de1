import { DAY_MS } from '@farm/domain/durations';
import { StorageFullError } from '../../src';
import type { Phone } from '../phone';
import { LABEL_FIELDS, type Version } from './history';
import type { World } from './world';

const someDay = ({ random, startedAt }: World) =>
  new Date(startedAt - random.below(400) * DAY_MS).toISOString();

function somePhotos(world: World, phone: Phone): string[] {
  if (!world.random.chance(0.1)) return [];
  const key = world.random.uuid();
  phone.photoFiles.add(key);
  return [key];
}

function newRecord(world: World, phone: Phone, wanted: string) {
  const { random } = world;
  const { plots, crops } = phone.logbook.view();
  const resource = plots.length === 0 ? 'plots' : wanted;
  const plotId = random.pick(plots)?.id;
  const cropId = random.pick(crops.filter((crop) => crop.plotId === plotId))?.id;
  const fields = {
    plots: () => ({ type: 'field', centerLat: 48, centerLon: 2, areaM2: 100 }),
    crops: () => ({ plotId, species: 'leek', status: 'growing' }),
    interventions: () => ({
      plotId,
      cropIds: cropId ? [cropId] : [],
      type: 'upkeep',
      at: someDay(world),
      photoKeys: somePhotos(world, phone),
    }),
    tasks: () => ({ plotId, cropId, type: 'upkeep', dueOn: '2027-05-01' }),
    baselines: () => ({ type: 'watering', costPerM2: 1 }),
  };
  return { resource, record: { id: random.uuid(), ...fields[resource]() } };
}

/** Notes an edit in the history, and gives it its label. */
function labelled(world: World, phone: Phone, { resource, record }) {
  const { history } = world;
  const { logbook } = phone;
  const basedOn = logbook.find(resource, record.id);
  const version: Version = {
    label: `edit ${history.versions.length}`,
    resource,
    id: record.id,
    phone,
    plotId: record.plotId,
    deleted: Boolean(record.deleted),
    basedOn: history.versionOf(resource, basedOn),
    madeAt: world.server.clock.now(),
    saved: false,
    accepted: false,
  };
  if (version.deleted) version.held = [history.heldBy(phone)];
  // A form leaves out the field unless it sets it, and one of the earlier release always does.
  const { entryId, ...fields } = record;
  if (resource === 'tasks' && world.knowsEntryId(phone) && (!basedOn || world.random.chance(0.3)))
    fields.entryId = world.random.uuid();
  version.entryId = fields.entryId ?? version.basedOn?.entryId;
  history.versions.push(version);
  world.log(phone, `saves ${version.label} of ${resource} ${record.id}${record.deleted ? ', deleted' : ''}`);
  return {
    version,
    edit: { resource, record: { ...fields, [LABEL_FIELDS[resource]]: version.label }, basedOn },
  };
}

/** Starts a save. It is not awaited, since a killed app never finishes one. */
function save(world: World, phone: Phone, ...changes) {
  const { history } = world;
  const { logbook } = phone;
  const made = changes.map((change) => labelled(world, phone, change));
  logbook.saveAll(made.map(({ edit }) => edit)).then(
    () => {
      for (const { version } of made) {
        version.saved = true;
        version.held?.push(history.heldBy({ logbook }));
        const shown = logbook.find(version.resource, version.id);
        if (history.versionOf(version.resource, shown) === version) version.stamp = shown.updatedAt;
        else world.problems.push(`${version.label} did not show after Save`);
      }
    },
    (error) => error.name === StorageFullError.name || world.problems.push(`Save failed: ${error}`),
  );
  return made.map(({ version }) => version);
}

export function create(world: World, phone: Phone) {
  const resource = world.random.pick([
    ...Object.keys(LABEL_FIELDS),
    'interventions',
    'interventions',
    'crops',
    'tasks',
  ]);
  save(world, phone, newRecord(world, phone, resource));
}

/** One save, with enough entries for the batch route. */
export function createMany(world: World, phone: Phone) {
  const job = Array.from({ length: 12 }, () => newRecord(world, phone, 'interventions'));
  world.history.jobs.push(save(world, phone, ...job));
}

export function deleteOrRestoreMany(world: World, phone: Phone) {
  const held = (world.random.pick(world.history.jobs) ?? [])
    .map(({ resource, id }) => ({ resource, record: phone.logbook.find(resource, id) }))
    .filter(({ record }) => record);
  save(
    world,
    phone,
    ...held.map(({ resource, record }) => ({ resource, record: { ...record, deleted: !record.deleted } })),
  );
}

/** Others may be working on it. */
export function deletePlotOrCrop(world: World, phone: Phone) {
  const resource = world.random.pick(['plots', 'crops']);
  const record = world.random.pick(phone.logbook.view()[resource]);
  if (record) save(world, phone, { resource, record: { ...record, deleted: true } });
}

/** Edits, moves, deletes or restores a record, mostly one of the first few, so that devices collide. */
export function edit(world: World, phone: Phone) {
  const { random, history } = world;
  const known = history.records.filter(({ resource, id }) => phone.logbook.find(resource, id));
  if (known.length === 0) return create(world, phone);
  const { resource, id } = random.pick(random.chance(0.75) ? known.slice(0, 3) : known);
  const record = { ...phone.logbook.find(resource, id) };
  record.deleted = !record.deleted && random.chance(0.2);
  if (resource === 'crops' && random.chance(0.4))
    Object.assign(record, {
      plotId: random.pick(phone.logbook.view().plots)?.id ?? record.plotId,
      earlierPlaces: [{ until: someDay(world), plotId: record.plotId }],
    });
  if ('at' in record && random.chance(0.4))
    Object.assign(record, {
      at: someDay(world),
      photoKeys: [...record.photoKeys, ...somePhotos(world, phone)].slice(0, 4),
    });
  save(world, phone, { resource, record });
}
