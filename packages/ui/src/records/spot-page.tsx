import type { Spot } from '@milestones/core/fixes/spot';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { Card } from '../components/card';
import { EmptyState } from '../components/empty-state';
import { Flag } from '../components/flag';
import { KindBadge } from '../components/kind-badge';
import { Neatline } from '../components/neatline';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { SpotMap } from '../map/spot-map';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { usePlace } from '../state/place';
import { useSettings } from '../state/settings';
import { SPACE } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { SOURCES } from './sources';

interface Props {
  spot: Spot;
  /** The value that makes the spot matter, and a few words over it. */
  figure?: { kind: Kind; value: number; standing: string };
  /** Rows that change or delete it. */
  changes: ReactNode;
  children?: ReactNode;
}

/** One fix on its map, with all that is known of it. */
export function SpotPage({ spot, figure, changes, children }: Props): ReactElement {
  const format = useFormat();
  const { wide } = useLayout();
  const within = (metres: number): string => `± ${format.altitude(metres)}`;
  const altitudeAccuracy = spot.verticalAccuracyM ? ` ${within(spot.verticalAccuracyM)}` : '';
  return (
    <Stack row={wide} gap={wide ? 'xl' : 'lg'} style={wide && styles.columns}>
      <Plate spot={spot} figure={figure} />
      <Stack gap="lg" fill={wide}>
        {children}

        <Section title="Position">
          <Row title="Coordinates" value={format.coordinates(spot)} />
          <Row
            title="Altitude"
            value={spot.altitudeM === null ? 'Not known' : format.altitude(spot.altitudeM) + altitudeAccuracy}
          />
          <Row title="Accuracy" value={spot.accuracyM === null ? 'Not known' : within(spot.accuracyM)} />
          <Row title="Source" value={SOURCES[spot.source]} />
        </Section>
        <Section title="Not right?">{changes}</Section>
      </Stack>
    </Stack>
  );
}

function Plate({ spot, figure }: Pick<Props, 'spot' | 'figure'>): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const place = usePlace(spot);
  const { home } = useSettings();
  const { wide, height } = useLayout();
  const color = figure && colors.kind[figure.kind];
  const toHome = figure && KINDS[figure.kind].measures === 'distance';
  return (
    <Card flush style={wide && styles.widePlate}>
      <SpotMap
        position={spot}
        kind={figure?.kind}
        label={place.title}
        home={toHome ? home : null}
        style={{ height: wide ? height * 0.5 : Math.min(260, height * 0.36) }}
      />
      <Neatline color={color} />
      <Stack gap="xs" style={styles.words}>
        {figure && (
          <>
            <Stack row gap="sm">
              <KindBadge kind={figure.kind} size={22} />
              <Text variant="label" color={color} style={styles.shrink}>
                {figure.standing}
              </Text>
            </Stack>
            <Text variant="hero">{format.value(figure.kind, figure.value)}</Text>
          </>
        )}
        <Text variant="place" selectable maxFontSizeMultiplier={1.5} style={styles.place}>
          {place.title}
        </Text>
        <Stack row gap="sm">
          <Flag code={spot.country} width={21} />
          <Text style={styles.shrink}>{place.detail || place.title}</Text>
        </Stack>
        <Text tone="muted" style={styles.when}>
          {/* A place added by hand has a date, but nobody gave its hour. */}
          {spot.source === 'manual' ? format.date(spot) : `${format.dateTime(spot)} local time`}
          {figure && home && !toHome && `\n${format.offsetFromHome(figure.kind, spot, home)}`}
        </Text>
      </Stack>
    </Card>
  );
}

export function Gone({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useNav();
  return (
    <EmptyState title={title} message={message}>
      <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  widePlate: { flex: 1.15 },
  words: { padding: SPACE.lg },
  shrink: { flexShrink: 1 },
  place: { fontSize: 24, lineHeight: 30 },
  when: { marginTop: SPACE.xs },
});
