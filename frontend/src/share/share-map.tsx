// The share page's map: the app's own drawing, with the two ends and the last position.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { LiveView } from '@carpool/domain/contracts/tracking-contract';
import { useEffect, useMemo, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { MapSvg } from '@/components/map-svg';
import { decodeRoute, frameMap, widenFor } from '../utils/map-drawing';
import { useBaseMap } from './share-data';

const PIN = 'absolute -translate-x-1/2 -translate-y-1/2 rounded-full border-[3px] border-white';

function FramedMap({ view: { polyline, position, from, to }, size }: { view: LiveView; size: DOMRect }): ReactElement {
  const frame = useMemo(
    () => frameMap(widenFor(polyline, position) ?? decodeRoute(polyline), size.width, size.height),
    [polyline, position, size],
  );
  const place = (point: LatLng): CSSProperties => ({ left: frame.project(point).x, top: frame.project(point).y });
  return (
    <>
      <MapSvg frame={frame} polyline={polyline} pins={[from, to]} baseMap={useBaseMap(frame)} />
      <span className={`${PIN} h-5 w-5 bg-brand`} style={place(from)} />
      <span className={`${PIN} h-5 w-5 bg-destination`} style={place(to)} />
      {position && <span className={`${PIN} h-7 w-7 bg-blue`} style={place(position)} />}
    </>
  );
}

export function ShareMap({ view, label }: { view: LiveView; label: string }): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<DOMRect>();
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setSize(entry?.contentRect));
    observer.observe(box.current!);
    return () => observer.disconnect();
  }, []);
  return (
    <div ref={box} role="img" aria-label={label} className="relative h-80 overflow-hidden rounded-[20px] bg-land">
      {size && <FramedMap view={view} size={size} />}
    </div>
  );
}
