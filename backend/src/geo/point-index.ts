// Finds the points of a fixed list that lie near a position.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import KDBush from 'kdbush';
import { DEGREE_M, measureM, shrinkAt } from './geometry';

const FIRST_RADIUS_M = 1000;

export class PointIndex<Point extends LatLng> {
  private readonly tree: KDBush;

  constructor(private readonly points: readonly Point[]) {
    this.tree = new KDBush(points.length);
    for (const { lat, lng } of points) this.tree.add(lng, lat);
    this.tree.finish();
  }

  findWithin(centre: LatLng, radiusM: number): Point[] {
    const height = radiusM / DEGREE_M;
    const width = height / shrinkAt(Math.min(90, Math.abs(centre.lat) + height));
    return this.tree
      .range(centre.lng - width, centre.lat - height, centre.lng + width, centre.lat + height)
      .map((index) => this.points[index]!)
      .filter((point) => measureM(centre, point) <= radiusM);
  }

  findNearest(centre: LatLng, maxM: number, accepts: (point: Point) => boolean = () => true): Point | undefined {
    for (let radiusM = FIRST_RADIUS_M; ; radiusM *= 3) {
      const found = this.findWithin(centre, Math.min(radiusM, maxM)).filter(accepts);
      if (found.length > 0 || radiusM >= maxM) return pickLeast(found, (point) => measureM(centre, point));
    }
  }
}

/** The first of the items that measure least. */
export function pickLeast<Item>(items: Iterable<Item>, measure: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let least = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < least) [best, least] = [item, value];
  }
  return best;
}
