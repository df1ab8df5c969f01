import type { RegionLevel } from '@milestones/atlas/atlas';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { kindPin, type Extreme } from './kind-pins';
import { useRegionDots } from './region-dots';
import { wholeFrame } from './scene';
import { StillMap } from './still-map';

interface Props {
  /** Region codes. */
  visited: readonly string[];
  /** With these, only they are filled strongly, and the rest of `visited` lightly. */
  fresh?: readonly string[];
  level?: RegionLevel;
  pins?: readonly Extreme[];
  /** What the map shows, for screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function WorldPicture({
  visited,
  fresh = visited,
  level = 'country',
  pins = [],
  ...rest
}: Props): ReactElement {
  const { map } = useColors();
  const fills = new Map([
    ...visited.map((code) => [code, map.earlier] as const),
    ...fresh.map((code) => [code, map.visited] as const),
  ]);
  const dots = useRegionDots(level, fills).filter(({ id }) => fills.has(id));
  const scene = { frame: wholeFrame(level), level, fills, dots, pins: pins.map(kindPin) };
  return <StillMap testID="world-picture" scene={scene} {...rest} />;
}
