import type { RegionsCard } from '@milestones/core/cards/cards';
import { countRegions } from '@milestones/core/regions/regions';
import { listOf } from '@milestones/core/text/list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Flag } from '../components/flag';
import { Stack } from '../components/stack';
import { WorldPicture } from '../map/world-picture';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { CardSheet, Lettering } from './card-parts';

const MOST_NAMES = 12;

/** Even every flag in the world has to leave room for the map. */
const flagWidth = (count: number): number => (count <= 30 ? 30 : count <= 65 ? 21 : count <= 120 ? 12 : 7.5);

const styles = StyleSheet.create({ map: { flex: 1 }, list: { marginTop: SPACE.sm } });

export function RegionsFace({ card: { level, period, regions } }: { card: RegionsCard }): ReactElement {
  const format = useFormat();
  const counts = countRegions(regions.map((region) => ({ region })));
  const names = regions.map(({ name }) => name);
  const codes = regions.map(({ code }) => code);
  return (
    <CardSheet
      picture={
        <WorldPicture level={level} visited={codes} label={`Map of ${listOf(names)}`} style={styles.map} />
      }
      footnote={
        counts.territories > 0 ? `And ${format.count(counts.territories, 'territory', 'territories')}` : ''
      }
    >
      <Lettering variant="label" tone="accent">
        {period ? `Where I was in ${format.period(period)}` : 'Where I’ve been'}
      </Lettering>
      <Lettering variant="hero">{format.regionCounts({ ...counts, territories: 0 })[level]}</Lettering>
      {level === 'country' ? (
        <Stack row wrap gap="xs" style={styles.list}>
          {codes.map((code) => (
            <Flag key={code} code={code} width={flagWidth(codes.length)} />
          ))}
        </Stack>
      ) : (
        <Lettering variant="place" tone="muted" numberOfLines={4}>
          {listOf(names, MOST_NAMES)}
        </Lettering>
      )}
    </CardSheet>
  );
}
