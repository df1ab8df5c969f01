import type { Position } from '@milestones/atlas/distance';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import { offsetFromHomeKm } from '@milestones/core/records/offset-from-home';
import type { RecordEvent } from '@milestones/core/records/records';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/button';
import { KindBadge } from '../components/kind-badge';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { useSettings } from '../state/settings';
import { SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { ChartCard } from './chart-card';

type Current = Record<Kind, RecordEvent | null>;

const HEADINGS = ['north', 'south', 'east', 'west'] as const;

function Reach({ current, home }: { current: Current; home: Position }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const navigation = useNav();
  const bars = HEADINGS.flatMap((kind) => current[kind] ?? []).map(({ id, kind, spot }) => ({
    id,
    kind,
    km: Math.max(0, offsetFromHomeKm(kind, spot, home)),
  }));
  const longest = Math.max(1, ...bars.map(({ km }) => km));

  return (
    <>
      {bars.map(({ id, kind, km }) => (
        <Touchable
          key={kind}
          testID={`reach-${kind}`}
          onPress={() => navigation.navigate('Record', { eventId: id })}
          style={styles.row}
        >
          <KindBadge kind={kind} size={28} />
          <Stack fill>
            <Stack row wrap style={styles.words}>
              <Text variant="label" color={colors.kind[kind]}>
                {KINDS[kind].shortTitle}
              </Text>
              <Text variant="heading">{format.distance(km)}</Text>
            </Stack>
            <View style={styles.track}>
              <View
                testID={`bar-${kind}`}
                style={{ flex: 1, width: `${(100 * km) / longest}%`, backgroundColor: colors.kind[kind] }}
              />
            </View>
          </Stack>
        </Touchable>
      ))}
      <Text variant="caption" tone="muted">
        East and west run along home’s latitude as far as 180°, even where the other way round is shorter.
      </Text>
    </>
  );
}

/** A bar for how far the traveller has been each way from home. */
export function ReachChart({ current }: { current: Current }): ReactElement {
  const colors = useColors();
  const navigation = useNav();
  const { home } = useSettings();
  return (
    <ChartCard
      testID="chart-reach"
      title="Reach from home"
      badge={<Compass size={22} strokeWidth={1.75} color={colors.ink} />}
    >
      {home ? (
        <Reach current={current} home={home} />
      ) : (
        <>
          <Text tone="muted">Set a home to see how far north, south, east and west of it you have been.</Text>
          <Button label="Set home" variant="secondary" onPress={() => navigation.navigate('SetHome')} />
        </>
      )}
    </ChartCard>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { alignItems: 'baseline', justifyContent: 'space-between', columnGap: SPACE.sm },
  track: { height: 8, backgroundColor: colors.shoal },
}));
