import type { Region } from '@milestones/atlas/atlas';
import type { HistoryEntry } from '@milestones/core/history/history';
import { KINDS } from '@milestones/core/records/kinds';
import type { Format } from '@milestones/core/text/format';
import Earth from 'lucide-react-native/icons/earth';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Flag } from '../components/flag';
import { KindBadge } from '../components/kind-badge';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useNav } from '../navigation/routes';
import { SpotPhoto } from '../photos/spot-photo';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { usePlace } from '../state/place';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';

export const EMBLEM = 32;

function regionNoun({ level, countedApart }: Region): string {
  if (level === 'continent') return 'continent';
  if (level === 'us_state') return countedApart ? 'district' : 'state';
  return countedApart ? 'territory' : 'country';
}

function wordsOf(entry: HistoryEntry, format: Format): { label: string; headline: string } {
  switch (entry.type) {
    case 'record':
      return {
        label: KINDS[entry.event.kind].title,
        headline: format.value(entry.event.kind, entry.event.value),
      };
    case 'visit':
      return { label: `New ${regionNoun(entry.visit.region)}`, headline: entry.visit.region.name };
    case 'crossing':
      return { label: 'First crossing', headline: entry.parallel };
  }
}

function Emblem({ entry }: { entry: HistoryEntry }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  if (entry.type === 'record') return <KindBadge kind={entry.event.kind} size={EMBLEM} />;
  if (entry.type === 'visit' && entry.visit.region.level !== 'continent') {
    return <Flag code={entry.visit.region.code} width={EMBLEM - 2} />;
  }
  const Icon = entry.type === 'visit' ? Earth : Globe;
  return (
    <View style={styles.emblem}>
      <Icon size={19} strokeWidth={1.75} color={colors.accent} />
    </View>
  );
}

export function EntryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { spot } = entry;
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const place = usePlace(spot);
  const { navigate } = useNav();
  const layout = useLayout();
  const wide = layout.wide && !layout.largeText;
  const event = entry.type === 'record' ? entry.event : undefined;
  const { label, headline } = wordsOf(entry, format);
  // After a flight, the first position on the far side can lie a long way from the line.
  const title = entry.type === 'crossing' ? `First beyond the ${headline}` : `${label}: ${headline}`;
  const particulars = [
    spot.placeName && format.coordinates(spot),
    spot.altitudeM !== null && format.altitude(spot.altitudeM).replace(' ', '\u00a0'),
  ];
  return (
    <Touchable
      testID="history-row"
      onPress={() =>
        event
          ? navigate('Record', { eventId: event.id, known: event })
          : navigate('Spot', { fixId: spot.fixId, title })
      }
      style={styles.row}
    >
      {!layout.largeText && <Emblem entry={entry} />}
      <View style={[styles.fill, wide && styles.columns]}>
        <View style={wide && styles.headline}>
          <Text variant="label" color={event ? colors.kind[event.kind] : colors.accent}>
            {label}
            {spot.source !== 'manual' && (
              <Text variant="label" tone="muted" style={styles.time}>{` ·\u00a0${format.time(spot)}`}</Text>
            )}
          </Text>
          <Text variant="heading">{headline}</Text>
        </View>
        <View style={wide && styles.fill}>
          <Text variant="place">
            {entry.type === 'visit' && entry.visit.region.level !== 'continent' ? place.title : place.line}
          </Text>
          <Text variant="caption" tone="muted">
            {particulars.filter(Boolean).join(' ·\u00a0')}
          </Text>
          {event?.note ? (
            <Text variant="caption" numberOfLines={2}>
              “{event.note}”
            </Text>
          ) : null}
        </View>
      </View>
      <SpotPhoto fixId={spot.fixId} eventId={event?.id} style={styles.photo} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  time: { fontWeight: '400' },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACE.lg },
  headline: { width: 250 },
  emblem: {
    width: EMBLEM,
    height: EMBLEM,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.accentWash,
  },
  photo: { width: 60, height: 60, borderRadius: RADIUS },
}));
