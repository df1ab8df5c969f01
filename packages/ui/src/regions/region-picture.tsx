import type { Region } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StillMap } from '../map/still-map';
import { useColors } from '../theme/theme';
import { useRegionFrame } from './region-frame';

export const PICTURE = { aspectRatio: 2.1 };

/** A region among its neighbours: filled and pinned at `spot` if it was visited, and otherwise in outline. */
export function RegionPicture({ region, spot }: { region: Region; spot?: Position }): ReactElement {
  const { map } = useColors();
  const { level, code, name } = region;
  const frame = useRegionFrame(region);
  if (!frame) return <View style={PICTURE} />;
  return (
    <StillMap
      label={`Map of ${name}`}
      style={PICTURE}
      scene={
        spot
          ? {
              level,
              frame: { ...frame, points: [...frame.points, spot] },
              fills: new Map([[code, map.visited]]),
              pins: [{ id: 'first', look: 'place', position: spot, label: 'First visit' }],
            }
          : { level, frame, selected: code }
      }
    />
  );
}
