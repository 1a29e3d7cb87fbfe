// A route over the base map, for the web. It is plain React DOM, so that the share page can draw it too.
import type { BaseMap } from '@carpool/domain/contracts/place-contract';
import { memo, type ReactElement } from 'react';
import type { Colour } from '@/config/theme';
import { placeTownNames, traceBaseMap, tracePath, type MapFrame, type MapLayer } from '@/src/utils/map-drawing';

interface MapSvgProps {
  frame: MapFrame;
  polyline: string;
  otherPolyline?: string;
  baseMap: BaseMap | undefined;
}

const paint = (colour: Colour): string => `var(--${colour})`;

export const MapSvg = memo(function MapSvg({ frame, polyline, otherPolyline, baseMap }: MapSvgProps): ReactElement {
  const route = tracePath(frame, [polyline]);
  const layers: MapLayer[] = [
    ...(baseMap ? traceBaseMap(frame, baseMap) : []),
    { path: tracePath(frame, otherPolyline ? [otherPolyline] : []), stroke: 'edge', strokeWidth: 3 },
    { path: route, stroke: 'card', strokeWidth: 7 },
    { path: route, stroke: 'primary', strokeWidth: 4 },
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
          placeTownNames(frame, baseMap).map(({ name, x, y }, index) => (
            <text key={index} x={x} y={y - 14}>
              {name}
            </text>
          ))}
      </g>
    </svg>
  );
});
