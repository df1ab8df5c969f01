import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { lonLat } from '../bounds';
import { ringAround } from '../lines';
import { dotShows, type MapScene } from '../scene';
import { clamp } from './camera';
import { pointOf, type Viewport } from './viewport';

/** What a scene lays over the ground: its tint, lines and dots. */
export function MarksLayer({ scene, viewport }: { scene: MapScene; viewport: Viewport }): ReactElement {
  const { tint, lines, dots } = scene;
  const { plane, camera, size } = viewport;
  const curve = plane.curves(camera, size);
  // On the whole world, dots at full size would cover the Caribbean.
  const dotScale = clamp(1.5 + 0.5 * Math.log10(camera.scale), 0.5, 1);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {tint && (
        <Path
          testID="tint"
          d={curve({ type: 'Polygon', coordinates: [ringAround(tint.bounds).map(lonLat)] })}
          fill={tint.color}
          fillOpacity={0.07}
          stroke={tint.color}
          strokeOpacity={0.7}
          strokeWidth={1}
        />
      )}
      {lines?.map(({ id, points, color, width, dashed }) => (
        <Path
          key={id}
          testID={`line-${id}`}
          d={curve({ type: 'LineString', coordinates: points.map(lonLat) })}
          stroke={color}
          strokeWidth={width}
          strokeDasharray={dashed ? '5 5' : undefined}
        />
      ))}
      {dots?.map((dot) => {
        const point = dotShows(dot, 1 / camera.scale) && pointOf(viewport, dot.position);
        return (
          point && (
            <Circle
              key={dot.id}
              testID={`dot-${dot.id}`}
              cx={point[0]}
              cy={point[1]}
              r={dot.radius * dotScale}
              fill={dot.color}
              stroke={dot.rim}
              strokeWidth={dotScale}
            />
          )
        );
      })}
    </G>
  );
}
