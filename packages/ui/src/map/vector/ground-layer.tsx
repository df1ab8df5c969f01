import type { ReactElement } from 'react';
import { G, Path, Rect, type PathProps } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import type { MapScene } from '../scene';
import { clamp } from './camera';
import type { Ground } from './ground';
import type { Viewport } from './viewport';

interface Props extends Pick<MapScene, 'fills' | 'selected'> {
  ground: Ground;
  viewport: Viewport;
}

/** On a phone each path is a view, and most maps have no lake, state line or horizon to put in one. */
const pathOf = (d: string, look: PathProps): ReactElement | null => (d ? <Path d={d} {...look} /> : null);

export function GroundLayer({ ground, viewport, fills, selected }: Props): ReactElement {
  const { map } = useColors();
  // Lines that suit a close view would clog a small map of the world.
  const weight = clamp(1.4 + 0.38 * Math.log10(viewport.camera.scale), 0.6, 1.3);
  // A fill that stands out from afar would, close to, drown the rivers and names on it.
  const fillOpacity = clamp(1.6 - 0.85 * weight, 0.5, 1);
  const outlined = ground.regions.find(({ code }) => code === selected);
  // One with a cut is outlined before it is filled again, which hides the cut and the inner half of the line.
  const outline = outlined && (
    <Path
      testID={`selected-${selected}`}
      d={outlined.path}
      stroke={map.selected}
      strokeWidth={outlined.seamed ? 3 : 1.5}
    />
  );
  return (
    <G fill="none" strokeLinejoin="round">
      {ground.horizon ? (
        <Path d={ground.horizon} fill={map.sea} />
      ) : (
        <Rect {...viewport.size} fill={map.sea} />
      )}
      <Path d={ground.shallows} stroke={map.shallows} strokeWidth={7 * weight} />
      {/* The land covers this stroke everywhere but on the seaward side of a coast. */}
      <Path d={ground.land} stroke={map.coast} strokeWidth={1.5 * weight} strokeLinejoin="bevel" />
      <G strokeWidth={0.75 * weight * Math.min(1, weight * 1.2)} strokeLinejoin="bevel">
        <Path testID="land" d={ground.land} fill={map.land} stroke={map.border} />
        {ground.regions.map(
          ({ code, path }) =>
            fills?.has(code) && (
              <Path
                key={code}
                testID={`filled-${code}`}
                d={path}
                fill={fills.get(code)}
                fillOpacity={fillOpacity}
                stroke={map.visitedBorder}
              />
            ),
        )}
        {outlined?.seamed && outline}
        {ground.regions.map(
          ({ code, path, seamed }) =>
            seamed && (
              <G key={code}>
                <Path d={path} fill={map.land} />
                {fills?.has(code) && <Path d={path} fill={fills.get(code)} fillOpacity={fillOpacity} />}
              </G>
            ),
        )}
        {pathOf(ground.rivers, { stroke: map.river, strokeWidth: 0.8 * weight })}
        {pathOf(ground.stateLines, { stroke: map.label, strokeOpacity: 0.3, strokeWidth: 0.6 * weight })}
        {pathOf(ground.lakes, { fill: map.shallows, stroke: map.river, strokeWidth: 0.4 * weight })}
      </G>
      <Path d={ground.graticule} stroke={map.coast} strokeOpacity={0.22} strokeWidth={0.5} />
      {pathOf(ground.horizon, { stroke: map.graticule })}
      {!outlined?.seamed && outline}
    </G>
  );
}
