import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { lonLat } from '../bounds';
import { ringAround } from '../lines';
import { dotShows, type MapScene } from '../scene';
import { clamp } from './camera';
import { pointOf, type Viewport } from './viewport';

/** The world has nearly a hundred, and choosing a region changes one at most. */
const Dot = memo(Circle);

/** What a scene lays over the ground: its reach, lines and dots. */
export function MarksLayer({ scene, viewport }: { scene: MapScene; viewport: Viewport }): ReactElement {
  const colors = useColors();
  const { lines, dots } = scene;
  const { plane, camera, size } = viewport;
  const curve = plane.curves(camera, size);
  const reach = scene.reach && curve({ type: 'Polygon', coordinates: [ringAround(scene.reach).map(lonLat)] });
  // On the whole world, dots at full size would cover the Caribbean.
  const dotScale = clamp(1.5 + 0.5 * Math.log10(camera.scale), 0.5, 1);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {reach ? (
        <>
          <Path
            d={`M0,0H${size.width}V${size.height}H0Z${reach}`}
            fill={colors.surface}
            fillOpacity={0.5}
            fillRule="evenodd"
          />
          <Path testID="reach" d={reach} stroke={colors.accent} strokeWidth={1.25} />
        </>
      ) : null}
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
            <Dot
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
