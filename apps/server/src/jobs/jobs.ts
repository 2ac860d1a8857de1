import { Cron } from 'croner';
import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { isoAt } from '../database/columns';
import type { Database } from '../database/database';
import { jobRuns } from './tables';

export const EACH_MINUTE = '* * * * *';

export interface Job {
  name: string;
  /** A cron pattern, in UTC. */
  schedule: string;
  /** `stopping` is aborted at shutdown, which waits for the job: a long one checks it between steps. */
  run(stopping: AbortSignal): Promise<unknown>;
}

export interface Jobs {
  add(job: Job): void;
  names(): string[];
  /** Runs one job at once, due or not. */
  run(name: string): Promise<void>;
  /**
   * Runs each job that no server has finished since it last fell due, so a missed or failed run is made up. They run
   * side by side, and none overlaps itself.
   */
  runDue(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createJobs({ db, unlessBusy }: Database, now: () => number, log: FastifyBaseLogger): Jobs {
  const jobs = new Map<string, Job>();
  const stopping = new AbortController();
  let ticker: Cron | undefined;
  const running = new Map<Job, Promise<void>>();

  async function isDue({ name, schedule }: Job): Promise<boolean> {
    const [last] = await db.select().from(jobRuns).where(eq(jobRuns.name, name));
    const next = last && new Cron(schedule, { utcOffset: 0 }).nextRun(new Date(last.ranAt));
    return !next || next.getTime() <= now();
  }

  async function run(name: string): Promise<void> {
    const job = jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}.`);
    const ranAt = isoAt(now());
    await job.run(stopping.signal);
    if (stopping.signal.aborted) return;
    await db
      .insert(jobRuns)
      .values({ name, ranAt })
      .onConflictDoUpdate({ target: jobRuns.name, set: { ranAt } });
    if (job.schedule !== EACH_MINUTE) log.info({ job: name }, 'job finished');
  }

  async function runIfDue(job: Job): Promise<void> {
    await unlessBusy(`job ${job.name}`, async () => {
      if (!stopping.signal.aborted && (await isDue(job))) await run(job.name);
    }).catch((err: unknown) => log.error({ err, job: job.name }, 'job failed'));
    running.delete(job);
  }

  async function runDue(): Promise<void> {
    for (const job of jobs.values()) if (!running.has(job)) running.set(job, runIfDue(job));
    await Promise.all(running.values());
  }

  return {
    add: (job) => void jobs.set(job.name, job),
    names: () => [...jobs.keys()],
    run,
    runDue,
    start() {
      ticker = new Cron(EACH_MINUTE, runDue);
    },
    async stop() {
      ticker?.stop();
      stopping.abort();
      await Promise.all(running.values());
    },
  };
}
