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

/** The first and last call of each slot within some cells. It is reused, so that a search allocates nothing here. */
class Passes {
  slots = new Int32Array();
  first = new Int32Array();
  last = new Int32Array();
  count = 0;

  gather(postings: Map<number, number[]>, cells: number[], slotCount: number): void {
    if (this.slots.length < slotCount) {
      this.slots = new Int32Array(2 * slotCount);
      this.first = new Int32Array(2 * slotCount);
      this.last = new Int32Array(2 * slotCount);
    }
    this.last.fill(-1, 0, slotCount);
    this.count = 0;
    for (const cell of cells) this.addAll(postings.get(cell) ?? []);
  }

  private addAll(triples: number[]): void {
    const { slots, first, last } = this;
    for (let at = 0; at < triples.length; at += 3) {
      const slot = triples[at]!;
      const isNew = last[slot]! < 0;
      if (isNew) slots[this.count++] = slot;
      first[slot] = isNew ? triples[at + 1]! : Math.min(first[slot]!, triples[at + 1]!);
      last[slot] = Math.max(last[slot]!, triples[at + 2]!);
    }
  }
}

const pickups = new Passes();
const dropoffs = new Passes();

/** Each trip has a numbered slot, and each map cell lists the slots that call in it, so other trips are never read. */
export class DaySheet {
  tripCount = 0;
  private readonly trips: (IndexedTrip | null)[] = [];
  /** A slot outlives its trip, since a trip comes back on the same route whenever its seats change. */
  private readonly freeSlotsByRoute = new Map<number, number[]>();
  /** By cell: triples of a slot and its first and last call there. */
  private readonly postings = new Map<number, number[]>();

  add(trip: IndexedTrip): void {
    this.tripCount += 1;
    this.trips[this.freeSlotsByRoute.get(trip.route.id)?.pop() ?? this.openSlot(trip.route.cells)] = trip;
  }

  remove(trip: IndexedTrip): void {
    this.tripCount -= 1;
    const slot = this.trips.indexOf(trip);
    this.trips[slot] = null;
    this.freeSlotsByRoute.set(trip.route.id, [...(this.freeSlotsByRoute.get(trip.route.id) ?? []), slot]);
  }

  findCandidates(fromCells: number[], toCells: number[]): Candidate[] {
    pickups.gather(this.postings, fromCells, this.trips.length);
    dropoffs.gather(this.postings, toCells, this.trips.length);
    const candidates: Candidate[] = [];
    for (let at = 0; at < dropoffs.count; at += 1) {
      const slot = dropoffs.slots[at]!;
      const [firstPickup, lastPickup, lastDropoff] = [pickups.first[slot]!, pickups.last[slot]!, dropoffs.last[slot]!];
      const trip = lastPickup >= 0 && firstPickup < lastDropoff && this.trips[slot];
      if (!trip) continue;
      const firstDropoff = dropoffs.first[slot]!;
      candidates.push({ trip, calls: trip.route.calls, firstPickup, lastPickup, firstDropoff, lastDropoff });
    }
    return candidates;
  }

  private openSlot(cells: Int32Array): number {
    const slot = this.trips.length;
    for (let at = 0; at < cells.length; at += 3) {
      const triples = this.postings.get(cells[at]!);
      if (triples) triples.push(slot, cells[at + 1]!, cells[at + 2]!);
      else this.postings.set(cells[at]!, [slot, cells[at + 1]!, cells[at + 2]!]);
    }
    return slot;
  }
}
