// Stage 1, candidates: among the trips on the road on one date, those that pass near two places in that order.
import type { IndexedTrip } from './indexed-trip';

/** A route's calls, and those worth looking at: `firstPickup` to `lastPickup`, and `firstDropoff` to `lastDropoff`. */
export interface Passage {
  calls: Int32Array;
  firstPickup: number;
  lastPickup: number;
  firstDropoff: number;
  lastDropoff: number;
}

interface Candidate extends Passage {
  /** The day's trips on that route. */
  trips: readonly IndexedTrip[];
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

const toSlotKey = (trip: IndexedTrip, firstCall: number): string => `${trip.route.id} ${firstCall}`;

/** The trips on one route share a numbered slot, and each map cell lists the slots that call in it. */
export class DaySheet {
  tripCount = 0;
  /** A slot stays when it empties, since a trip comes back to it whenever its seats change. */
  private readonly slots: IndexedTrip[][] = [];
  private readonly calls: Int32Array[] = [];
  private readonly slotsByKey = new Map<string, IndexedTrip[]>();
  private readonly postings = new Map<number, Postings>();

  /** `firstCall` is the first that the trip can reach on this date. */
  add(trip: IndexedTrip, firstCall: number): void {
    this.tripCount += 1;
    const key = toSlotKey(trip, firstCall);
    const trips = this.slotsByKey.get(key);
    if (trips) trips.push(trip);
    else this.slotsByKey.set(key, this.openSlot(trip, firstCall));
  }

  remove(trip: IndexedTrip, firstCall: number): void {
    this.tripCount -= 1;
    const trips = this.slotsByKey.get(toSlotKey(trip, firstCall))!;
    trips.splice(trips.indexOf(trip), 1);
  }

  findCandidates(fromCells: number[], toCells: number[]): Candidate[] {
    const pickups = this.clearSpans(0);
    for (const cell of fromCells) {
      const { words, length } = this.postings.get(cell) ?? NO_POSTINGS;
      for (let at = 0; at < length; at += 2) pickups[words[at]!] = join(pickups[words[at]!]!, words[at + 1]!);
    }
    const dropoffs = this.clearSpans(1);
    const found: number[] = [];
    for (const cell of toCells) {
      const { words, length } = this.postings.get(cell) ?? NO_POSTINGS;
      for (let at = 0; at < length; at += 2) {
        const slot = words[at]!;
        if (getFirst(pickups[slot]!) >= getLast(words[at + 1]!)) continue;
        if (dropoffs[slot] === NO_SPAN) found.push(slot);
        dropoffs[slot] = join(dropoffs[slot]!, words[at + 1]!);
      }
    }
    return found.map((slot) => ({
      trips: this.slots[slot]!,
      calls: this.calls[slot]!,
      firstPickup: getFirst(pickups[slot]!),
      lastPickup: getLast(pickups[slot]!),
      firstDropoff: getFirst(dropoffs[slot]!),
      lastDropoff: getLast(dropoffs[slot]!),
    }));
  }

  /** A table of call spans by slot. The two ends of a search each reuse one. */
  private clearSpans(end: 0 | 1): Int32Array {
    if (spanTables[end]!.length < this.slots.length) spanTables[end] = new Int32Array(2 * this.slots.length);
    return spanTables[end]!.fill(NO_SPAN, 0, this.slots.length);
  }

  private openSlot(trip: IndexedTrip, firstCall: number): IndexedTrip[] {
    const { cells } = trip.route;
    const slot = this.slots.push([trip]) - 1;
    this.calls.push(trip.route.calls);
    for (let at = 0; at < cells.length; at += 3) {
      const cell = cells[at]!;
      if (cells[at + 2]! < firstCall) continue;
      if (!this.postings.has(cell)) this.postings.set(cell, new Postings());
      this.postings.get(cell)!.push(slot, cells[at + 1]!, cells[at + 2]!);
    }
    return this.slots[slot]!;
  }
}
