// Stage 1, candidates: among the trips on the road on one date, those that pass near two places in that order.
import type { IndexedTrip } from './indexed-trip';

/** A trip and the calls worth looking at: `firstPickup` to `lastPickup`, and `firstDropoff` to `lastDropoff`. */
export interface Candidate {
  trip: IndexedTrip;
  /** Its route's calls. Reading them for all candidates in one tight loop lets the waits for memory overlap. */
  calls: Int32Array;
  firstPickup: number;
  lastPickup: number;
  firstDropoff: number;
  lastDropoff: number;
}

/** The slots that call in one map cell: pairs of a slot and its first and last call there, packed in one word. */
class Postings {
  words = new Int32Array(8);
  length = 0;

  push(slot: number, first: number, last: number): void {
    if (this.length === this.words.length) {
      const words = new Int32Array(2 * this.length);
      words.set(this.words);
      this.words = words;
    }
    this.words[this.length++] = slot;
    this.words[this.length++] = (first << 16) | last;
  }
}

const NO_POSTINGS = new Postings();
const spanTables = [new Int32Array(), new Int32Array()];

const NO_SPAN = 0x7fff << 16;
const getFirst = (span: number): number => span >> 16;
const getLast = (span: number): number => span & 0xffff;
const join = (a: number, b: number): number =>
  (Math.min(getFirst(a), getFirst(b)) << 16) | Math.max(getLast(a), getLast(b));

/** Each trip has a numbered slot, and each map cell lists the slots that call in it, so other trips are never read. */
export class DaySheet {
  tripCount = 0;
  private readonly trips: (IndexedTrip | null)[] = [];
  /** A slot outlives its trip, since a trip comes back on the same route whenever its seats change. */
  private readonly freeSlots = new Map<string, number[]>();
  private readonly postings = new Map<number, Postings>();

  /** `firstCall` is the first that the trip can reach on this date. */
  add(trip: IndexedTrip, firstCall: number): void {
    this.tripCount += 1;
    const slot = this.freeSlots.get(`${trip.route.id} ${firstCall}`)?.pop();
    this.trips[slot ?? this.openSlot(trip.route.cells, firstCall)] = trip;
  }

  remove(trip: IndexedTrip, firstCall: number): void {
    this.tripCount -= 1;
    const slot = this.trips.indexOf(trip);
    const key = `${trip.route.id} ${firstCall}`;
    this.trips[slot] = null;
    this.freeSlots.set(key, [...(this.freeSlots.get(key) ?? []), slot]);
  }

  findCandidates(fromCells: number[], toCells: number[]): Candidate[] {
    const pickups = this.gatherSpans(fromCells, 0);
    const dropoffs = this.gatherSpans(toCells, 1);
    const candidates: Candidate[] = [];
    for (let slot = 0; slot < this.trips.length; slot += 1) {
      const firstPickup = getFirst(pickups[slot]!);
      const lastDropoff = getLast(dropoffs[slot]!);
      const trip = firstPickup < lastDropoff && this.trips[slot];
      if (!trip) continue;
      const lastPickup = getLast(pickups[slot]!);
      const firstDropoff = getFirst(dropoffs[slot]!);
      candidates.push({ trip, calls: trip.route.calls, firstPickup, lastPickup, firstDropoff, lastDropoff });
    }
    return candidates;
  }

  /** By slot, the span of calls within some cells. The two ends of a search each reuse a table. */
  private gatherSpans(cells: number[], end: 0 | 1): Int32Array {
    if (spanTables[end]!.length < this.trips.length) spanTables[end] = new Int32Array(2 * this.trips.length);
    const spans = spanTables[end]!.fill(NO_SPAN, 0, this.trips.length);
    for (const cell of cells) {
      const { words, length } = this.postings.get(cell) ?? NO_POSTINGS;
      for (let at = 0; at < length; at += 2) spans[words[at]!] = join(spans[words[at]!]!, words[at + 1]!);
    }
    return spans;
  }

  private openSlot(cells: Int32Array, firstCall: number): number {
    const slot = this.trips.length;
    for (let at = 0; at < cells.length; at += 3) {
      const cell = cells[at]!;
      if (cells[at + 2]! < firstCall) continue;
      if (!this.postings.has(cell)) this.postings.set(cell, new Postings());
      this.postings.get(cell)!.push(slot, cells[at + 1]!, cells[at + 2]!);
    }
    return slot;
  }
}
