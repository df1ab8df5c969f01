import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/icon-button';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { SPACE } from '../theme/metrics';
import { Chart, type ChartProps } from './chart';

interface Props extends ChartProps {
  /** What one sample is called, such as "northernmost record". */
  noun: string;
  /** The selected sample in words. Its place may take a moment longer. */
  reading: { figure: string; date: string; place?: string };
}

const styles = StyleSheet.create({
  arrows: { position: 'absolute', top: 0, right: -SPACE.md },
});

/** Which sample is selected. It goes back to `initial` when the samples change. */
export function useSelection(
  samples: readonly unknown[],
  initial: number,
): [number, (index: number) => void] {
  const [choice, setChoice] = useState({ samples, index: initial });
  return [choice.samples === samples ? choice.index : initial, (index) => setChoice({ samples, index })];
}

/** A chart under its selected sample in words. The arrows reach every sample, by keyboard and screen reader too. */
export function ReadingChart({ noun, reading, ...chart }: Props): ReactElement {
  const { selected, onSelect, onOpen, series } = chart;
  return (
    <>
      <Stack>
        <Touchable testID="reading" aria-live="polite" onPress={() => onOpen?.()}>
          <Text variant="caption" tone="muted">
            {reading.date}
          </Text>
          <Text variant="figure">{reading.figure}</Text>
          <Text variant="place" tone="accent" numberOfLines={1}>
            {reading.place ?? '\u00a0'}
          </Text>
        </Touchable>
        <Stack row style={styles.arrows}>
          <IconButton
            icon={ChevronLeft}
            label={`Earlier ${noun}`}
            disabled={selected === 0}
            onPress={() => onSelect(selected - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={`Later ${noun}`}
            disabled={selected === series.samples.length - 1}
            onPress={() => onSelect(selected + 1)}
          />
        </Stack>
      </Stack>
      <Chart {...chart} />
    </>
  );
}
