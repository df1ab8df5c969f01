import { ALL_KINDS, type Kind } from '@milestones/core/records/kinds';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../state/layout';

/** The least width of a card at the usual text size, with its share of the margins. */
const CARD_WIDTH = 160;
const HALF_GAP = 5;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});

export function RecordGrid({ children }: { children: (kind: Kind) => ReactNode }): ReactElement {
  const { width, fontScale } = useLayout();
  const columns = Math.max(1, Math.min(3, Math.floor(width / (CARD_WIDTH * Math.max(1, fontScale)))));
  return (
    <View style={styles.grid}>
      {ALL_KINDS.map((kind) => (
        // A little under its share, so that rounding never pushes a card onto the next line.
        <View key={kind} style={[styles.cell, { width: `${99.99 / columns}%` }]}>
          {children(kind)}
        </View>
      ))}
    </View>
  );
}
