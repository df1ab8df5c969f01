import { KINDS } from '@milestones/core/records/kinds';
import type { RecordEvent } from '@milestones/core/records/records';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useNav } from '../navigation/routes';
import { SpotPhoto } from '../photos/spot-photo';
import { useFormat } from '../state/format';
import { usePlace } from '../state/place';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { EMBLEM } from './entry-row';
import type { Run } from './history-items';

interface FoldProps {
  run: Run;
  hidden: number;
  open: boolean;
  onToggle: (run: Run) => void;
}

/** Opens and closes the records that led up to the day's best. */
export function FoldRow({ run, hidden, open, onToggle }: FoldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const words = `${useFormat().number(hidden)} more that day`;
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Touchable
      aria-expanded={open}
      aria-label={`${words}, ${KINDS[run.kind].title}`}
      onPress={() => onToggle(run)}
      style={styles.row}
    >
      <Text variant="control" tone="accent" style={styles.fold}>
        {words}
      </Text>
      <Chevron size={16} color={colors.accent} />
    </Touchable>
  );
}

export function StepRow({ event: { id, kind, value, spot, note } }: { event: RecordEvent }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const place = usePlace(spot);
  const { navigate } = useNav();
  return (
    <Touchable testID="history-step" onPress={() => navigate('Record', { eventId: id })} style={styles.row}>
      <View style={styles.step}>
        <Text variant="strong">{format.value(kind, value)}</Text>
        <Text variant="caption" tone="muted" numberOfLines={3}>
          {[spot.source !== 'manual' && format.time(spot), place.title, note && `“${note}”`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <SpotPhoto fixId={spot.fixId} eventId={id} style={styles.photo} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  // A line hangs from the middle of the emblem above, and the text lines up with that row's.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginLeft: SPACE.lg + EMBLEM / 2,
    paddingLeft: EMBLEM / 2 + SPACE.md - 1,
    paddingRight: SPACE.lg,
    borderLeftWidth: 1,
    borderColor: colors.rule,
    outlineOffset: -2,
  },
  fold: { flexShrink: 1 },
  step: { flex: 1, paddingVertical: 6 },
  photo: { width: 40, height: 40, borderRadius: RADIUS },
}));
