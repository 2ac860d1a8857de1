import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import type { TestGrower, TestServer } from '../../../../apps/server/test/server';
import type { Engine } from '../editedEngine';
import { Phone } from '../phone';
import { seededRandom, type Random } from '../random';
import { deliverTo } from '../realServer';
import { faultyNetwork } from './faultyNetwork';
import { create, createMany, deleteOrRestoreMany, deletePlotOrCrop, edit } from './growerActions';
import { History } from './history';

const SKEWS_MS = [
  0,
  4 * MINUTE_MS,
  -4 * MINUTE_MS,
  6 * MINUTE_MS,
  2 * HOUR_MS,
  -2 * HOUR_MS,
  365 * DAY_MS,
  -DAY_MS / 2,
];
const PAUSES_MS = [50, 50, SECOND_MS, 20 * SECOND_MS, 3 * MINUTE_MS, HOUR_MS];

export interface Releases {
  current: Engine;
  /** It does not know a task's `entryId`. */
  earlier: Engine;
}

/** Three devices of one grower, the real server, and everything that can go wrong between them. */
export class World {
  readonly random: Random;
  readonly history = new History();
  readonly phones: Phone[];
  readonly offline = new Set<Phone>();
  readonly damaged = new Set<Phone>();
  readonly problems: string[] = [];
  readonly trace: string[] = [];
  readonly startedAt: number;
  readonly hasWrongClocks: boolean;
  /** The last two devices are then two browser tabs on one storage. */
  readonly hasTabs: boolean;
  /** A record can outlive the loss of the server's copy or the phone's, not both, so a seed has one kind. */
  readonly loses: 'server' | 'pages';
  /** Left out, a pull is one page. */
  readonly pageSize: number | undefined;
  faultRate: number;
  hasPurged = false;
  private rollBack: (() => Promise<void>) | undefined;
  private isNested = false;

  constructor(
    readonly server: TestServer,
    readonly grower: TestGrower,
    seed: number,
    private readonly releases: Releases,
  ) {
    const random = (this.random = seededRandom(seed));
    this.startedAt = server.clock.now();
    this.faultRate = random.pick([0.1, 0.25, 0.5]);
    this.hasTabs = random.chance(0.15);
    this.hasWrongClocks = !this.hasTabs && random.chance(0.5);
    this.loses = random.chance(0.7) ? 'server' : 'pages';
    this.phones = [this.newPhone(), this.newPhone(), this.newPhone()];
    this.pageSize = random.pick([undefined, 2, 5]);
    if (random.chance(0.4)) this.phones[this.hasTabs ? 0 : random.below(3)].engine = releases.earlier;
    if (this.hasTabs)
      Object.assign(this.phones[2], { values: this.phones[1].values, photoFiles: this.phones[1].photoFiles });
    for (const phone of this.phones) phone.network = faultyNetwork(this, phone);
  }

  newPhone() {
    const phone = new Phone(deliverTo(this.server, this.grower.token), this.server.clock.now);
    return Object.assign(phone, { engine: this.releases.current });
  }

  knowsEntryId(phone: Phone) {
    return phone.engine === this.releases.current;
  }

  log(phone: Phone | undefined, what: string) {
    this.trace.push(
      `${this.server.clock.iso()} ${phone ? `phone ${this.phones.indexOf(phone)}` : 'server'} ${what}`,
    );
  }

  /** Starts the devices. Most seeds begin with a few records that all three hold, so that edits collide early. */
  async begin() {
    const { faultRate, phones, random } = this;
    if (this.loses === 'server' && random.chance(0.3)) this.rollBack = await this.server.snapshot();
    this.faultRate = 0;
    for (const phone of phones) await phone.start();
    for (let count = 0; count < 3; count++) {
      create(this, phones[0]);
      await phones[0].settle();
    }
    for (const phone of phones.slice(1)) if (random.chance(0.7)) await phone.sync();
    if (this.hasWrongClocks) for (const phone of phones) this.setClock(phone);
    this.faultRate = faultRate;
  }

  async step() {
    const { random } = this;
    const phone = random.pick(this.phones);
    this.server.clock.advance(random.pick(PAUSES_MS));
    this.troubleStorage(phone);
    const actions: [number, () => unknown][] = [
      [9, () => edit(this, phone)],
      [3, () => create(this, phone)],
      [1, () => createMany(this, phone)],
      [3, () => void phone.logbook.sync()],
      [3, () => this.offline.delete(phone) || this.offline.add(phone)],
      [1, () => deletePlotOrCrop(this, phone)],
      [1, () => deleteOrRestoreMany(this, phone)],
      [1, () => phone.kill()],
      [1, () => (this.knowsEntryId(phone) ? this.signOut(phone) : this.update(phone))],
      [2, () => this.hasWrongClocks && this.setClock(phone)],
      [3, () => (this.loses === 'server' ? this.backUpOrRestore() : this.damageStorage(phone))],
    ];
    await random.pick(actions.flatMap(([weight, action]) => Array(weight).fill(action)))();
    if (random.chance(0.02)) await this.purge();
    await phone.settle(random.pick([0, 0, 0, 4 * SECOND_MS]));
    await this.restartKilled();
  }

  /** Another device works while this one waits for a reply. */
  async meanwhile(waiting: Phone) {
    const other = this.random.pick(this.phones.filter((phone) => phone !== waiting));
    if (this.isNested || other.isKilled) return;
    this.isNested = true;
    this.server.clock.advance(20);
    edit(this, other);
    await other.settle();
    this.isNested = false;
  }

  /** Ends the faults, and lets every device sync until none has news. */
  async calmDown() {
    this.faultRate = 0;
    this.offline.clear();
    this.log(undefined, 'has no more faults');
    for (const phone of this.phones) if (!this.knowsEntryId(phone)) this.update(phone);
    await this.restartKilled();
    for (let round = 0, isBusy = true; isBusy && round < 6; round++) {
      isBusy = false;
      for (const phone of this.phones) {
        phone.requests = [];
        // A pause that the server asked for has to run out first.
        await phone.settle(MINUTE_MS);
        await phone.sync();
        isBusy ||=
          phone.requests.length > 1 || phone.requests.some(({ headers }) => headers['content-encoding']);
      }
    }
  }

  private troubleStorage(phone: Phone) {
    const roll = this.random.next();
    let writesLeft = this.random.below(9);
    phone.beforeWrite = (key, value) => {
      if (roll < this.faultRate && writesLeft-- === 0) {
        this.log(
          phone,
          `is killed before ${value ? 'writing' : 'removing'} ${key.split('/').slice(2).join('/')}`,
        );
        phone.kill();
      }
      if (roll > 1 - this.faultRate / 5 && value && writesLeft-- <= 0) throw new Error('The disk is full.');
    };
  }

  private async restartKilled() {
    for (const phone of this.phones) {
      phone.beforeWrite = () => {};
      if (!phone.isKilled) continue;
      this.log(phone, 'starts again');
      await phone.start();
      if (this.knowsEntryId(phone) && phone.logbook.view().tasks.some((task) => task.entryId === undefined))
        this.problems.push('A task is shown without a newer field');
      await phone.settle();
    }
  }

  private update(phone: Phone) {
    this.log(phone, 'is updated');
    phone.engine = this.releases.current;
    phone.kill();
  }

  /** The phone gives up its synced records, as it would by damage. */
  private async signOut(phone: Phone) {
    if (this.loses === 'server' || this.hasTabs) return;
    phone.beforeWrite = () => {};
    if (this.random.chance(0.5)) createMany(this, phone);
    await phone.settle();
    this.log(phone, 'signs out and in');
    this.damaged.add(phone);
    await phone.signOut();
    void phone.logbook.sync();
  }

  private setClock(phone: Phone) {
    phone.skewMs = this.random.pick(SKEWS_MS);
    this.log(phone, `has a clock ${phone.skewMs} ms ahead`);
  }

  private async backUpOrRestore() {
    const restores = this.rollBack && this.random.chance(0.7);
    this.log(undefined, restores ? 'is rolled back' : 'is backed up');
    if (restores) await this.rollBack();
    else this.rollBack = await this.server.snapshot();
  }

  private damageStorage(phone: Phone) {
    const key = this.random.pick(
      [...phone.values.keys()].filter((key) => /\/(page\/|manifest|clock)/.test(key)),
    );
    if (!key) return;
    this.log(phone, `finds ${key} damaged`);
    this.damaged.add(phone);
    phone.values.set(key, phone.values.get(key).slice(0, 20));
    for (const sharing of this.phones) if (sharing.values === phone.values) sharing.kill();
  }

  private async purge() {
    this.log(undefined, 'purges, a month later');
    this.server.clock.advance(31 * DAY_MS);
    await this.server.services.jobs.run('purge');
    this.hasPurged = true;
  }
}
