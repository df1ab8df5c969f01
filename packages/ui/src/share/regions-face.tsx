import type { RegionsCard } from '@milestones/core/cards/cards';
import { listOf } from '@milestones/core/text/list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Flag } from '../components/flag';
import { Stack } from '../components/stack';
import { WorldPicture } from '../map/world-picture';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { TravelMap } from '../year/travel-map';
import { CARD_MARGIN, CARD_SIZE, CardSheet, Lettering } from './card-parts';

const MOST_NAMES = 12;
const FLAG_GAP = 3;
const FLAG_BORDERS = 2;

/** Fills a block some three times as wide as it is high, so that even every flag in the world leaves room for the map. */
function flagWidth(count: number): number {
  const columns = Math.max(8, Math.ceil(Math.sqrt(count * 2.3)));
  return Math.floor((CARD_SIZE.width - 2 * CARD_MARGIN + FLAG_GAP) / columns) - FLAG_GAP - FLAG_BORDERS;
}

const styles = StyleSheet.create({ map: { flex: 1 }, flags: { gap: FLAG_GAP, marginTop: SPACE.xs } });

export function RegionsFace({
  card: { level, period, regions, counts },
}: {
  card: RegionsCard;
}): ReactElement {
  const format = useFormat();
  const names = regions.map(({ name }) => name);
  const codes = regions.map(({ code }) => code);
  const heading = (
    <>
      <Lettering variant="label" tone="accent">
        {period ? `Where I was in ${format.period(period)}` : 'Where I’ve been'}
      </Lettering>
      <Lettering variant="hero">{format.regionCounts({ ...counts, territories: 0 })[level]}</Lettering>
    </>
  );
  if (level !== 'country') {
    return (
      <CardSheet
        picture={
          <WorldPicture level={level} visited={codes} label={`Map of ${listOf(names)}`} style={styles.map} />
        }
      >
        {heading}
        <Lettering variant="place" tone="muted" numberOfLines={4}>
          {listOf(names, MOST_NAMES)}
        </Lettering>
      </CardSheet>
    );
  }
  const territories = counts.territories > 0 && format.count(counts.territories, 'territory', 'territories');
  return (
    <CardSheet
      picture={
        <TravelMap
          countries={regions.map((region) => ({ region, first: true }))}
          destinations={[]}
          style={styles.map}
        />
      }
      footnote={[format.count(counts.continents, 'continent'), territories].filter(Boolean).join(' · ')}
    >
      {heading}
      <Stack row wrap style={styles.flags}>
        {codes.map((code) => (
          <Flag key={code} code={code} width={flagWidth(codes.length)} />
        ))}
      </Stack>
    </CardSheet>
  );
}
