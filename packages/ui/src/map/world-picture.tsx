import type { RegionLevel } from '@milestones/atlas/atlas';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { useRegionDots } from './region-dots';
import { wholeFrame } from './scene';
import { StillMap } from './still-map';

interface Props {
  /** Region codes. */
  visited: readonly string[];
  level: RegionLevel;
  /** What the map shows, for screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function WorldPicture({ visited, level, ...rest }: Props): ReactElement {
  const { map } = useColors();
  const fills = new Map(visited.map((code) => [code, map.visited]));
  const dots = useRegionDots(level, fills).filter(({ id }) => fills.has(id));
  const scene = { frame: wholeFrame(level), level, fills, dots };
  return <StillMap testID="world-picture" scene={scene} {...rest} />;
}
