// The one runner of timers. What is due is kept in the database, so a restart or a second process changes nothing.
import type { AppContext } from '../config/context';

export interface Job {
  name: string;
  everyMs: number;
  /**
   * Does one batch of due work, claimed so that no other process does it too (`FOR UPDATE SKIP LOCKED`).
   * Returns how many items it did, and is run again until that is 0. A job whose work falls due as fast as users act
   * takes only what was due by `startedAt`, so that it comes to an end.
   */
  run(app: AppContext, startedAt: Date): Promise<number>;
}

/** Jobs make work for each other; this is longer than any chain of them. */
const MAX_ROUNDS = 6;

export class Sweep {
  private readonly running = new Map<Job, Promise<boolean>>();
  private timers: NodeJS.Timeout[] = [];
  private isStopped = false;

  constructor(
    private readonly app: AppContext,
    private readonly jobs: Job[],
  ) {}

  start(): void {
    this.timers = this.jobs.map((job) =>
      setInterval(() => {
        if (!this.running.has(job)) void this.runAfterCurrent(job);
      }, job.everyMs),
    );
  }

  async runUntilIdle(): Promise<void> {
    for (let round = 0, didWork = true; didWork && round < MAX_ROUNDS; round++) {
      didWork = false;
      for (const job of this.jobs) didWork = (await this.runAfterCurrent(job)) || didWork;
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.timers.forEach(clearInterval);
    await Promise.all(this.running.values());
  }

  private runAfterCurrent(job: Job): Promise<boolean> {
    const run = Promise.resolve(this.running.get(job))
      .then(() => this.drain(job))
      .finally(() => this.running.get(job) === run && this.running.delete(job));
    this.running.set(job, run);
    return run;
  }

  private async drain(job: Job): Promise<boolean> {
    const startedAt = this.app.clock.now();
    let didWork = false;
    try {
      while (!this.isStopped && (await job.run(this.app, startedAt)) > 0) {
        didWork = true;
        this.app.bus.emit('wrote');
      }
    } catch (err) {
      this.app.log.error({ err, job: job.name }, 'job failed');
    }
    return didWork;
  }
}
