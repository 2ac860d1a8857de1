import { parse, v5 } from 'uuid';
import type { z } from 'zod';
import type { Clock } from '../costs/periods';
import { writeSchemas, type RecordOf, type Records, type RecordSchemas } from '../logbook/resources';
import type { Role } from './columns/roles';
import type { SheetReader } from './rows/sheetReader';
import { IMPORTED, type Imported } from './undo';

/** The logbook that a file goes into. */
export interface ImportTarget extends Clock {
  records: Records;
  /** Ids are made from it, so that two growers can import one file. */
  growerId: string;
  importId: string;
  /** A record by id, even a deleted one. */
  find<R extends Imported>(resource: R, id: string): RecordOf[R] | undefined;
  isPurged(resource: Imported, id: string): boolean;
}

/** The columns behind the fields that are not named after theirs. */
const ROLE_OF: Record<string, Role> = {
  at: 'date',
  name: 'plot',
  areaM2: 'area',
  costEur: 'cost',
  valueEur: 'value',
  labourMin: 'labour',
  centerLat: 'latitude',
  centerLon: 'longitude',
};

/** Gives new records their ids, and holds them to the logbook's own rules. */
export class Destination {
  private readonly liveIds = new Set<string>();
  private readonly namespace: Uint8Array;
  private readonly schemas: RecordSchemas;
  private readonly stamp: object;

  constructor(readonly target: ImportTarget) {
    const { records, growerId, importId, now } = target;
    for (const resource of IMPORTED) for (const { id } of records[resource]) this.liveIds.add(id);
    this.namespace = parse(growerId);
    this.schemas = writeSchemas(() => now);
    this.stamp = { id: importId, importId, updatedAt: new Date(now).toISOString() };
  }

  holds(id: string): boolean {
    return this.liveIds.has(id);
  }

  /** The same for the same key, on any of the grower's devices, until it has been deleted for good. */
  idFor(resource: Imported, key: string): string {
    const id = v5(resource[0] + key, this.namespace);
    return this.target.isPurged(resource, id) ? this.idFor(resource, `${key}+`) : id;
  }

  /** An export's id stands only in the logbook that it came from. Elsewhere it would be another grower's. */
  idOfExported(resource: Imported, id: string): string {
    return this.holds(id.toLowerCase()) ? id.toLowerCase() : this.idFor(resource, id.toLowerCase());
  }

  /** The record, unless the row has a fault, which this may be the one to find. */
  record<R extends Imported>(resource: R, fields: object, reader: SheetReader): RecordOf[R] | undefined {
    if (!reader.isSound) return undefined;
    const schema: z.ZodType<RecordOf[R]> = this.schemas[resource];
    const { data, error } = schema.safeParse({ ...this.stamp, ...fields }, { reportInput: true });
    if (!error) return data;
    const name = String(error.issues[0]?.path[0]);
    return reader.fail({ error }, reader.field[ROLE_OF[name] ?? (name as Role)]);
  }
}
