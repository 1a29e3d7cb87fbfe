// A route over the base map, for the web. It is plain React DOM, so that the share page can draw it too.
import type { BaseMap, Ferry, LatLng } from '@carpool/domain/contracts/place-contract';
import { useMemo, type ReactElement } from 'react';
import type { Colour } from '@/config/theme';
import { placeTownNames, traceBaseMap, tracePath, type MapFrame, type MapLayer } from '@/src/utils/map-drawing';

interface MapSvgProps {
  frame: MapFrame;
  polyline: string;
  otherPolyline?: string;
  ferries?: readonly Ferry[];
  /** What stands on the map, for the names of towns to keep clear of. */
  pins: readonly LatLng[];
  baseMap: BaseMap | undefined;
}

const paint = (colour: Colour): string => `var(--${colour})`;

export function MapSvg({ frame, polyline, otherPolyline, ferries = [], pins, baseMap }: MapSvgProps): ReactElement {
  const ground = useMemo(() => (baseMap ? traceBaseMap(frame, baseMap) : []), [frame, baseMap]);
  const route = useMemo(() => tracePath(frame, [polyline]), [frame, polyline]);
  const crossings = tracePath(
    frame,
    ferries.map((ferry) => ferry.polyline),
  );
  const layers: MapLayer[] = [
    ...ground,
    { path: tracePath(frame, otherPolyline ? [otherPolyline] : []), stroke: 'edge', strokeWidth: 3 },
    { path: route, stroke: 'card', strokeWidth: 7 },
    { path: route, stroke: 'primary', strokeWidth: 4 },
    { path: crossings, stroke: 'card', strokeWidth: 7 },
    { path: crossings, stroke: 'blue', strokeWidth: 3, dashes: '2 6' },
  ];
  return (
    <svg
      aria-hidden
      width={frame.width}
      height={frame.height}
      strokeLinejoin="round"
      strokeLinecap="round"
      style={{ position: 'absolute', background: paint(baseMap ? 'water' : 'land') }}
    >
      {layers.map(({ path, fill, stroke, strokeWidth, dashes }, index) => (
        <path
          key={index}
          d={path}
          fill={fill ? paint(fill) : 'none'}
          stroke={stroke && paint(stroke)}
          strokeWidth={strokeWidth}
          strokeDasharray={dashes}
        />
      ))}
      <g
        fill={paint('grey')}
        stroke={paint('land')}
        strokeWidth={3}
        paintOrder="stroke"
        fontSize={12}
        fontWeight={500}
        textAnchor="middle"
      >
        {baseMap &&
          placeTownNames(frame, baseMap, pins).map(({ name, x, y }, index) => (
            <text key={index} x={x} y={y} dominantBaseline="central">
              {name}
            </text>
          ))}
      </g>
    </svg>
  );
}
