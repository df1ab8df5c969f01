import type { RecordCard } from '@milestones/core/cards/cards';
import type { Spot } from '@milestones/core/fixes/spot';
import { KINDS } from '@milestones/core/records/kinds';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CompassRose } from '../components/compass-rose';
import { Flag } from '../components/flag';
import { KindBadge } from '../components/kind-badge';
import { Stack } from '../components/stack';
import { kindPin } from '../map/kind-pins';
import { MiniMap } from '../map/mini-map';
import { StillMap } from '../map/still-map';
import { useFormat } from '../state/format';
import { usePlace } from '../state/place';
import { SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { CardPhoto, CardSheet, Lettering } from './card-parts';

type Placed = RecordCard & { spot: Spot };

export function RecordFace({ card }: { card: RecordCard }): ReactElement {
  const { kind, spot } = card;
  const styles = useStyles();
  const color = useColors().kind[kind];
  const rose = (
    <View style={styles.sea}>
      <CompassRose size={220} />
    </View>
  );
  return (
    <CardSheet
      color={color}
      picture={spot ? <Scenery {...card} spot={spot} /> : rose}
      footnote={useFormat().date(card.date)}
    >
      <Stack row gap="sm">
        <KindBadge kind={kind} size={22} />
        <Lettering variant="label" color={color}>
          {KINDS[kind].title} · {card.current ? 'My record' : 'A former record'}
        </Lettering>
      </Stack>
      {spot ? <Words {...card} spot={spot} /> : <Lettering variant="hero">Close to home</Lettering>}
    </CardSheet>
  );
}

function Scenery({ kind, spot, photos }: Placed): ReactElement {
  const styles = useStyles();
  const { line } = usePlace(spot);
  if (photos.length > 0) {
    return (
      <>
        <CardPhoto photo={photos[0]} />
        <MiniMap position={spot} kind={kind} spanKm={3500} style={styles.inset} />
      </>
    );
  }
  return (
    <StillMap
      label={`Map of ${line}`}
      scene={{
        frame: { projection: 'globe', points: [spot], spanKm: 2200 },
        pins: [kindPin({ kind, position: spot })],
      }}
      style={styles.fill}
    />
  );
}

function Words({ kind, value, spot }: Placed): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const place = usePlace(spot);
  return (
    <>
      {value !== null && (
        <Lettering variant="hero">
          {KINDS[kind].measures === 'distance' && 'About '}
          {format.value(kind, value)}
        </Lettering>
      )}
      <Stack row gap="md">
        <Stack fill>
          <Lettering
            variant="place"
            numberOfLines={2}
            style={value === null ? styles.lonePlace : styles.place}
          >
            {place.title}
          </Lettering>
          {place.detail ? <Lettering tone="muted">{place.detail}</Lettering> : null}
        </Stack>
        <Flag code={spot.country} width={36} />
      </Stack>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  sea: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.map.sea },
  inset: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    width: 92,
    height: 92,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  place: { fontSize: 24, lineHeight: 30 },
  lonePlace: { fontSize: 34, lineHeight: 42, marginTop: SPACE.xs },
}));
