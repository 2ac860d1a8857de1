import type { HttpOutcome, HttpRequest } from '../../src';
import { bodyOf, type Phone } from '../phone';

/** Each edit writes a label of its own into this field, so any copy of a record tells which edit it is. */
export const LABEL_FIELDS = {
  plots: 'name',
  crops: 'variety',
  interventions: 'notes',
  tasks: 'title',
  baselines: 'cropSpecies',
};

export interface Version {
  label: string;
  resource: keyof typeof LABEL_FIELDS;
  id: string;
  phone: Phone;
  plotId: string | undefined;
  deleted: boolean;
  /** The version that the grower had in front of them. */
  basedOn: Version | undefined;
  /** Of a deletion: the versions that its phone held when Save was tapped, and when it resolved. */
  held?: Version[][];
  /** Of a task: what a phone that knows this field last set it to. */
  entryId?: string;
  /** By the true clock. */
  madeAt: number;
  /** Save resolved. Otherwise the app was killed or the disk was full, and the edit may or may not exist. */
  saved: boolean;
  /** The last stamp that it was seen with. */
  stamp?: string;
  /** The server stored it at some point. */
  accepted: boolean;
}

/** Every edit of one simulation, as the grower and the wire saw it. It knows nothing of the engine's insides. */
export class History {
  readonly versions: Version[] = [];
  /** New records that were saved together. */
  readonly jobs: Version[][] = [];

  versionOf(resource, record): Version | undefined {
    return record && this.versions.find(({ label }) => label === record[LABEL_FIELDS[resource]]);
  }

  /** The first version of each record. */
  get records(): Version[] {
    return this.versions.filter((version) => this.versions.find(({ id }) => id === version.id) === version);
  }

  heldBy({ logbook }: Pick<Phone, 'logbook'>): Version[] {
    return this.records.flatMap(({ resource, id }) => {
      const record = logbook.find(resource, id);
      return record && !record.deleted ? this.versionOf(resource, record) : [];
    });
  }

  observe(request: HttpRequest, reply: HttpOutcome) {
    if (typeof reply === 'string' || reply.status !== 200) return;
    if (request.method === 'PUT')
      this.noteAnswer(request.path.split('/')[1], bodyOf(request), JSON.parse(reply.text));
    if (request.path !== '/sync') return;
    const { results } = JSON.parse(reply.text);
    for (const [at, { resource, record }] of bodyOf(request).ops.entries())
      if (results[at].status === 200) this.noteAnswer(resource, record, results[at].record ?? record);
  }

  private noteAnswer(resource, sent, stored) {
    const version = this.versionOf(resource, sent);
    if (!version) return;
    version.stamp = sent.updatedAt;
    version.accepted ||= this.versionOf(resource, stored) === version;
  }
}

export function descendsFrom(version: Version, ancestor: Version): boolean {
  return !!version.basedOn && (version.basedOn === ancestor || descendsFrom(version.basedOn, ancestor));
}
