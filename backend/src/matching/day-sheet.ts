// Stage 1, candidates: among the trips on the road on one date, those that pass near two places in that order.
import type { IndexedTrip } from './indexed-trip';

/** The calls worth looking at: `firstPickup` to `lastPickup`, and `firstDropoff` to `lastDropoff`. */
export interface Span {
  firstPickup: number;
  lastPickup: number;
  firstDropoff: number;
  lastDropoff: number;
}

export type VisitCandidate = (trip: IndexedTrip, span: Span) => void;

/** The first and last call of each run within some cells. It is reused, so that a search allocates nothing per run. */
class Passes {
  readonly runs: number[] = [];
  readonly first: number[] = [];
  readonly last: number[] = [];
  private readonly seenIn: number[] = [];
  private round = 0;

  has(run: number): boolean {
    return this.seenIn[run] === this.round;
  }

  gather(postings: Map<number, number[]>, cells: number[], runCount: number): void {
    this.round += 1;
    this.runs.length = 0;
    while (this.seenIn.length < runCount) [this.seenIn, this.first, this.last].forEach((column) => column.push(0));
    for (const cell of cells) {
      const triples = postings.get(cell) ?? [];
      for (let at = 0; at < triples.length; at += 3) this.add(triples[at]!, triples[at + 1]!, triples[at + 2]!);
    }
  }

  private add(run: number, first: number, last: number): void {
    const isNew = !this.has(run);
    if (isNew) this.runs.push(run);
    this.seenIn[run] = this.round;
    if (isNew || first < this.first[run]!) this.first[run] = first;
    if (isNew || last > this.last[run]!) this.last[run] = last;
  }
}

const pickups = new Passes();
const dropoffs = new Passes();

/** A run is all the day's trips on one route. Each map cell lists the runs that call in it, as plain numbers. */
export class DaySheet {
  tripCount = 0;
  private readonly runs: IndexedTrip[][] = [];
  private readonly runByRoute = new Map<number, number>();
  /** By cell: triples of a run and its first and last call there. */
  private readonly postings = new Map<number, number[]>();

  add(trip: IndexedTrip): void {
    this.tripCount += 1;
    const { id, cells } = trip.route;
    const known = this.runByRoute.get(id);
    if (known !== undefined) return void this.runs[known]!.push(trip);
    const run = this.runs.push([trip]) - 1;
    this.runByRoute.set(id, run);
    for (let at = 0; at < cells.length; at += 3) {
      const triples = this.postings.get(cells[at]!);
      if (triples) triples.push(run, cells[at + 1]!, cells[at + 2]!);
      else this.postings.set(cells[at]!, [run, cells[at + 1]!, cells[at + 2]!]);
    }
  }

  remove(trip: IndexedTrip): void {
    this.tripCount -= 1;
    const trips = this.runs[this.runByRoute.get(trip.route.id)!]!;
    trips.splice(trips.indexOf(trip), 1);
  }

  visitCandidates(fromCells: number[], toCells: number[], visit: VisitCandidate): void {
    pickups.gather(this.postings, fromCells, this.runs.length);
    dropoffs.gather(this.postings, toCells, this.runs.length);
    for (const run of dropoffs.runs) {
      if (!pickups.has(run) || pickups.first[run]! >= dropoffs.last[run]!) continue;
      const span: Span = {
        firstPickup: pickups.first[run]!,
        lastPickup: pickups.last[run]!,
        firstDropoff: dropoffs.first[run]!,
        lastDropoff: dropoffs.last[run]!,
      };
      for (const trip of this.runs[run]!) visit(trip, span);
    }
  }
}
