import type { Region } from '@milestones/atlas/atlas';
import type { Visit } from '@milestones/core/regions/regions';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { RegionEmblem } from './region-emblem';

interface Props {
  region: Region;
  visit: Visit | null;
  days: number;
  onPress(region: Region): void;
}

export const RegionRow = memo(function RegionRow({ region, visit, days, onPress }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Touchable
      testID={visit ? 'visited-row' : 'unvisited-row'}
      onPress={() => onPress(region)}
      style={styles.row}
    >
      <RegionEmblem region={region} visited={visit !== null} />
      <Stack fill row wrap style={styles.words}>
        <View style={styles.name}>
          <Text variant={visit ? 'strong' : 'body'}>{region.name}</Text>
          {visit && <Text variant="caption" tone="muted">{`First visit ${format.date(visit.spot)}`}</Text>}
        </View>
        {visit && <Text variant="place">{format.count(days, 'day')}</Text>}
      </Stack>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: { justifyContent: 'space-between', columnGap: SPACE.sm },
  name: { flexShrink: 1 },
}));
