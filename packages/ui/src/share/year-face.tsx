import type { YearCard } from '@milestones/core/cards/cards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Flag } from '../components/flag';
import { Stack } from '../components/stack';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { figuresOf } from '../year/figures';
import { TravelMap } from '../year/travel-map';
import { CardPhoto, CardSheet, Lettering } from './card-parts';

const FLAGS_IN_A_ROW = 9;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { height: 88, flexDirection: 'row', gap: 2, marginBottom: 2 },
  firsts: { alignItems: 'flex-end' },
  flags: { justifyContent: 'flex-end', gap: 3 },
  figures: { marginTop: SPACE.xs },
  figure: { width: '25%' },
});

export function YearFace({ card }: { card: YearCard }): ReactElement {
  const format = useFormat();
  const firsts = card.countries.flatMap(({ region, first }) => (first ? region : []));
  const picture = (
    <>
      {card.photos.length > 0 && (
        <View style={styles.strip}>
          {card.photos.map((photo) => (
            <CardPhoto key={photo.ref.id} photo={photo} />
          ))}
        </View>
      )}
      <TravelMap countries={card.countries} destinations={card.destinations} style={styles.fill} />
    </>
  );
  return (
    <CardSheet picture={picture} footnote="My year in travel">
      <Stack row gap="lg">
        <Lettering variant="hero">{card.year}</Lettering>
        {firsts.length > 0 && (
          <Stack fill gap="xs" style={styles.firsts}>
            <Stack row wrap style={styles.flags}>
              {firsts.map(({ code }) => (
                <Flag key={code} code={code} width={firsts.length > FLAGS_IN_A_ROW ? 15 : 21} />
              ))}
            </Stack>
            <Lettering variant="place" tone="accent">
              {firsts.length === 1 ? `New: ${firsts[0].name}` : `${firsts.length} new on the map`}
            </Lettering>
          </Stack>
        )}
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
