// Keeps this process's search index level with the database by following the change log.
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { LRUCache } from 'lru-cache';
import { perApp, type AppContext } from '../config/context';
import { deleteOldChanges, findOfferedTripIds, findSearcher, readChanges, type LogMark } from '../dao/index-dao';
import { STRANGER, type Searcher } from '../matching/match-query';
import { TripIndex } from '../matching/trip-index';
import { loadDrivers, loadTrips } from './index-load-service';

const POLL_MS = 250;
const LOG_KEPT_MIN = 15;
/** Less than the log keeps, since a row is logged some time before it commits. */
const MAX_ABSENCE_MS = 10 * MINUTE_MS;
const MAX_CACHED_SEARCHERS = 50_000;

/** A database server that restarted may have been restored, or may hand out a transaction id again. */
function canFollow(last: LogMark, now: LogMark): boolean {
  return last.serverStart === now.serverStart && now.readAtMs - last.readAtMs < MAX_ABSENCE_MS;
}

class TripFeed {
  private index = new TripIndex();
  private mark: LogMark | null = null;
  private running: Promise<void> | null = null;
  private isFailing = false;
  private readonly searchers = new LRUCache<string, Promise<Searcher>>({ max: MAX_CACHED_SEARCHERS });
  /** Counts of this process's writes: all of them, up to the last that changed a trip itself, and those in the index. */
  private writes = 1;
  private tripWrites = 1;
  private seenWrites = 0;

  constructor(private readonly app: AppContext) {
    app.bus.on('wrote', () => (this.writes += 1));
  }

  /** The index with all that this process has written. It makes no query unless something was. */
  read(): Promise<TripIndex> {
    return this.reach(this.writes);
  }

  /** The index without waiting for holds and bookings, which the database checks for itself. */
  readTrips(): Promise<TripIndex> {
    return this.reach(this.tripWrites);
  }

  /** For `readTrips` to wait for. Call it once a change to a trip's terms, times or status has committed. */
  noteTripChange(): void {
    this.writes += 1;
    this.tripWrites = this.writes;
  }

  /** The index with all that any process has committed. */
  catchUp(): Promise<TripIndex> {
    this.writes += 1;
    return this.read();
  }

  /** Cached until the log names the user. The promise is what is cached, so a change during the query drops it too. */
  findSearcher(userId: string | null): Promise<Searcher> | Searcher {
    if (!userId) return STRANGER;
    let searcher = this.searchers.get(userId);
    if (!searcher) {
      searcher = findSearcher(this.app.pool, userId);
      searcher.catch(() => this.searchers.delete(userId));
      this.searchers.set(userId, searcher);
    }
    return searcher;
  }

  /** Searches go on from memory while the database is away, and the next good poll makes up for it. */
  async poll(): Promise<void> {
    try {
      await this.follow();
      this.isFailing = false;
    } catch (err) {
      if (!this.isFailing) this.app.log.warn({ err }, 'search index is falling behind');
      this.isFailing = true;
    }
  }

  async settle(): Promise<void> {
    await Promise.allSettled([this.running]);
  }

  private async reach(writes: number): Promise<TripIndex> {
    while (this.seenWrites < writes) await this.follow();
    return this.index;
  }

  private follow(): Promise<void> {
    return (this.running ??= this.applyChanges().finally(() => (this.running = null)));
  }

  private async applyChanges(): Promise<void> {
    const { app, writes } = this;
    const { tripIds, userIds, ...mark } = await readChanges(app.pool, this.mark);
    if (this.mark && canFollow(this.mark, mark)) {
      for (const userId of userIds) this.searchers.delete(userId);
      await loadDrivers(app, this.index, userIds);
      await loadTrips(app, this.index, tripIds);
    } else {
      const index = new TripIndex();
      await loadTrips(app, index, await findOfferedTripIds(app.db));
      this.index = index;
      this.searchers.clear();
    }
    this.mark = mark;
    this.seenWrites = writes;
  }
}

export const tripFeedOf = perApp((app) => new TripFeed(app));

export async function startTripFeed(app: AppContext): Promise<void> {
  const feed = tripFeedOf(app);
  await feed.read();
  const timer = setInterval(() => void feed.poll(), POLL_MS);
  app.onStop(() => {
    clearInterval(timer);
    return feed.settle();
  });
}

export async function pruneChangeLog(app: AppContext): Promise<number> {
  await deleteOldChanges(app.db, LOG_KEPT_MIN);
  return 0;
}
