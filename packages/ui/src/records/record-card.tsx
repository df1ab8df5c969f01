import type { PhotoSubject } from '@milestones/core/photos/cover';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { PeriodBest, RecordEvent } from '@milestones/core/records/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/button';
import { Flag } from '../components/flag';
import { Neatline } from '../components/neatline';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { MiniMap } from '../map/mini-map';
import { useNav } from '../navigation/routes';
import { SpotPhoto } from '../photos/spot-photo';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { usePlace } from '../state/place';
import { useSettings } from '../state/settings';
import { KIND_ICONS } from '../theme/kind-icons';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';

export type Extreme = RecordEvent | PeriodBest;

export const subjectOf = (extreme: Extreme): PhotoSubject => ({
  fixId: extreme.spot.fixId,
  eventId: 'id' in extreme ? extreme.id : extreme.eventId,
});

/** How a period's best stands to the record. */
function remarkOn(extreme: Extreme): string | null {
  if ('id' in extreme) return null;
  if (extreme.beyondRecord) return 'Just beyond your record';
  return extreme.isRecord ? 'All-time record' : null;
}

export function RecordCard({ extreme, onPress }: { extreme: Extreme; onPress: () => void }): ReactElement {
  const { kind, value, spot } = extreme;
  const remark = remarkOn(extreme);
  const styles = useStyles();
  const color = useColors().kind[kind];
  const format = useFormat();
  const place = usePlace(spot);
  const { home } = useSettings();
  const { wide, width, largeText } = useLayout();
  const narrow = width < 375;
  const { title, shortTitle, measures } = KINDS[kind];
  const picture = wide || largeText ? styles.tallPicture : styles.picture;
  // The farthest record's value is its distance from home already.
  const offset = home && measures !== 'distance' ? format.offsetFromHome(kind, spot, home) : null;
  return (
    <Touchable testID={`record-${kind}`} onPress={onPress} style={styles.card}>
      <View aria-hidden style={styles.water}>
        <SpotPhoto
          {...subjectOf(extreme)}
          style={picture}
          fallback={<MiniMap position={spot} kind={kind} style={picture} />}
        />
        <View style={styles.flag}>
          <Flag code={spot.country} width={21} />
        </View>
      </View>
      <Neatline color={color} blocks={5} />
      <View style={styles.words}>
        <Text variant="label" color={color}>
          {narrow && title.includes(' ') ? shortTitle : title}
        </Text>
        <Text variant="figure" style={narrow && styles.narrowFigure}>
          {format.value(kind, value)}
        </Text>
        <Text variant="place" numberOfLines={2} style={styles.place}>
          {place.title}
        </Text>
        <Text variant="caption" tone="muted">
          {format.date(spot)}
        </Text>
        {home && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {offset ?? `From ${home.label}`}
          </Text>
        )}
        {remark && (
          <Text variant="caption" tone="accent">
            {remark}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface BlankProps {
  kind: Kind;
  message: string;
  /** Other kinds have a value, so the user may wonder why this one has none. */
  alone: boolean;
}

export function BlankCard({ kind, message, alone }: BlankProps): ReactElement {
  const styles = useStyles();
  const color = useColors().kind[kind];
  const { navigate } = useNav();
  const { home } = useSettings();
  const { title, measures } = KINDS[kind];
  const Icon = KIND_ICONS[kind];
  return (
    <View testID={`record-${kind}`} style={[styles.card, styles.blank]}>
      <Icon size={22} strokeWidth={1.5} color={color} />
      <Text variant="label" color={color} centered>
        {title}
      </Text>
      <Text variant="place" tone="muted" centered>
        {message}
      </Text>
      {measures === 'altitude' && alone && (
        <Text variant="caption" tone="muted" centered>
          Needs a position with an altitude
        </Text>
      )}
      {measures === 'distance' && !home && (
        <Button label="Set home" variant="quiet" onPress={() => navigate('SetHome')} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.sm,
  },
  water: { backgroundColor: colors.map.sea },
  picture: { width: '100%', height: 88 },
  tallPicture: { width: '100%', height: 132 },
  flag: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
  words: { padding: 10 },
  narrowFigure: { fontSize: 22 },
  place: { marginBottom: SPACE.xs },
}));
