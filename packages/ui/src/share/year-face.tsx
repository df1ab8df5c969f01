import type { YearCard } from '@milestones/core/cards/cards';
import { listOf } from '@milestones/core/text/list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../components/stack';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { figuresOf } from '../year/figures';
import { YearMap } from '../year/year-map';
import { CardPhoto, CardSheet, Lettering } from './card-parts';

const MOST_NAMES = 3;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { height: 88, flexDirection: 'row', gap: 2, marginBottom: 2 },
  firsts: { flex: 1, textAlign: 'right', fontSize: 15, lineHeight: 19 },
  figures: { marginTop: SPACE.xs },
  figure: { width: '25%' },
});

export function YearFace({ card }: { card: YearCard }): ReactElement {
  const format = useFormat();
  const firsts = card.countries.flatMap(({ region, first }) => (first ? region.name : []));
  const picture = (
    <>
      {card.photos.length > 0 && (
        <View style={styles.strip}>
          {card.photos.map((photo) => (
            <CardPhoto key={photo.ref.id} photo={photo} />
          ))}
        </View>
      )}
      <YearMap countries={card.countries} destinations={card.destinations} style={styles.fill} />
    </>
  );
  return (
    <CardSheet picture={picture} footnote="My year in travel">
      <Stack row gap="lg">
        <Lettering variant="hero">{card.year}</Lettering>
        <Lettering variant="place" tone="accent" numberOfLines={3} style={styles.firsts}>
          {firsts.length > 0 && `New on the map: ${listOf(firsts, MOST_NAMES)}`}
        </Lettering>
      </Stack>
      <Stack row style={styles.figures}>
        {figuresOf(card.totals)
          .filter(({ count }) => count > 0)
          .map(({ count, label }) => (
            <View key={label} style={styles.figure}>
              <Lettering variant="figure">{format.number(count)}</Lettering>
              <Lettering variant="label" tone="muted">
                {label}
              </Lettering>
            </View>
          ))}
      </Stack>
    </CardSheet>
  );
}
