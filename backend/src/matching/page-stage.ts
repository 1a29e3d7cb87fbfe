// Stage 5, the page: keeps the best few rides after a cursor, in an order that has no ties.
import type { Sort } from '@carpool/domain/contracts/search-contract';
import { badCursor } from '@carpool/domain/refusals/trip-refusals';
import type { MeasuredRide } from './limit-stage';

/** Lower comes first. A cursor is a rank, so paging is unmoved by trips that come and go between pages. */
interface Rank {
  first: number;
  second: number;
  tripId: string;
}

export interface RankedRide extends Rank {
  ride: MeasuredRide;
  score: number;
}

const CURSOR = /^(-?\d+(?:\.\d+)?)_(-?\d+(?:\.\d+)?)_([\da-f-]{36})$/;

function precedes(a: Rank, b: Rank): boolean {
  if (a.first !== b.first) return a.first < b.first;
  return a.second === b.second ? a.tripId < b.tripId : a.second < b.second;
}

function parseCursor(cursor: string): Rank {
  const [, first, second, tripId] = CURSOR.exec(cursor) ?? [];
  if (!tripId) throw badCursor();
  return { first: Number(first), second: Number(second), tripId };
}

export class Page {
  readonly rides: RankedRide[] = [];
  /** The rides on this page and all the others. */
  total = 0;
  private remaining = 0;
  private readonly after: Rank | null;

  constructor(
    private readonly sort: Sort,
    private readonly limit: number,
    cursor?: string,
  ) {
    this.after = cursor ? parseCursor(cursor) : null;
  }

  offer(ride: MeasuredRide, score: number): void {
    const { sort, rides } = this;
    const first = sort === 'best' ? -score : sort === 'earliest' ? ride.pickupMs : ride.totalCents;
    const ranked = { first, second: sort === 'best' ? ride.pickupMs : -score, tripId: ride.trip.id, ride, score };
    this.total += 1;
    if (this.after && !precedes(this.after, ranked)) return;
    this.remaining += 1;
    let at = rides.length;
    for (; at > 0 && precedes(ranked, rides[at - 1]!); at -= 1) if (at < this.limit) rides[at] = rides[at - 1]!;
    if (at < this.limit) rides[at] = ranked;
  }

  get nextCursor(): string | null {
    const last = this.rides.at(-1);
    return last && this.remaining > this.limit ? `${last.first}_${last.second}_${last.tripId}` : null;
  }
}
