import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import type { Visit } from '@milestones/core/regions/regions';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { MapView } from '../map/map-view';
import { useRegionDots } from '../map/region-dots';
import { wholeFrame } from '../map/scene';
import { useApp } from '../state/app';
import { useLayout } from '../state/layout';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { PLURALS } from './levels';
import { pickRegion } from './pick-region';
import { useRegionFrame } from './region-frame';

interface Props {
  level: RegionLevel;
  visits: readonly Visit[];
  selected: Region | null;
  /** A region to show closely, in place of them all. */
  focus: Region | null;
  onSelect(region: Region): void;
  onFocus(region: null): void;
}

export const RegionsMap = memo(function RegionsMap(props: Props): ReactElement {
  const { level, visits, selected, focus, onSelect, onFocus } = props;
  const styles = useStyles();
  const colors = useColors();
  const { atlas } = useApp();
  const { width, height } = useLayout();
  const fills = useMemo(
    () => new Map(visits.map(({ region }) => [region.code, colors.map.visited])),
    [visits, colors],
  );
  const chosen = selected ?? focus;
  const dots = useRegionDots(level, fills).map((dot) =>
    dot.id === chosen?.code ? { ...dot, name: chosen.name, radius: 5, rim: colors.map.selected } : dot,
  );
  const closeFrame = useRegionFrame(focus);

  function press(position: Position, kmPerPoint: number): void {
    const code = pickRegion(atlas.borders, level, dots, { position, kmPerPoint });
    if (code) onSelect(atlas.regions.get(level, code));
  }

  return (
    <View>
      <MapView
        testID="regions-map"
        label={`Map of the ${PLURALS[level]} that you have visited, which the list below names`}
        scene={{
          frame: closeFrame ?? wholeFrame(level),
          level,
          fills,
          dots,
          selected: chosen?.code,
        }}
        onPress={press}
        style={{ height: Math.round(Math.min(width * 0.52 + 44, height * 0.6)) }}
      />
      {focus && (
        <Touchable onPress={() => onFocus(null)} style={styles.back}>
          <Text variant="control" tone="accent" style={styles.plate}>
            {level === 'us_state' ? 'All states' : 'Whole world'}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  back: { position: 'absolute', top: 0, left: 0, padding: SPACE.sm },
  plate: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
