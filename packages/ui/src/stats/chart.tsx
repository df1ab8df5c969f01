import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Path, Svg, Text } from 'react-native-svg';
import { Measured } from '../map/measured';
import { clamp, type Size } from '../map/vector/camera';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { useColors } from '../theme/theme';
import { timeLabels } from './axes';
import { plot, sampleAt, valueTicksOf, type Series } from './plot';

export interface ChartProps {
  series: Series & { label(tick: number): string };
  color: string;
  /** What the chart shows, for screen readers. */
  summary: string;
  selected: number;
  onSelect(index: number): void;
  /** A tap on the sample that is already selected. */
  onOpen?(): void;
}

const FONT_SIZE = 11;

const ON_MARK = 22;

const styles = StyleSheet.create({ chart: { height: 150 }, untouched: { pointerEvents: 'none' } });

function SizedChart({
  series,
  color,
  summary,
  selected,
  onSelect,
  onOpen,
  size,
}: ChartProps & { size: Size }): ReactElement {
  const colors = useColors();
  const { locale } = useFormat();
  const fontSize = FONT_SIZE * Math.min(useLayout().fontScale, 1.5);
  const { box, drawn } = useMemo(() => {
    const letters = Math.max(...valueTicksOf(series).map((tick) => series.label(tick).length));
    const box = {
      left: letters * fontSize * 0.6 + 8,
      top: 10,
      right: size.width - 9,
      bottom: size.height - fontSize - 11,
    };
    return { box, drawn: plot(series, box, fontSize * 4) };
  }, [series, size, fontSize]);
  const { valueTicks, timeTicks } = drawn;
  const times = timeLabels(
    timeTicks.map(({ time }) => time),
    locale,
  );
  const chosen = drawn.at(selected);
  const steps = series.shape === 'steps';

  // Only a sideways drag is the chart's, so that the page still scrolls over it.
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-8, 8])
    .onUpdate(({ x, y }) => {
      const index = sampleAt(drawn, x, y);
      if (index !== selected) onSelect(index);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const index = sampleAt(drawn, x, y);
      if (index !== selected) onSelect(index);
      else if (Math.hypot(x - chosen.x, y - chosen.y) < ON_MARK) onOpen?.();
    });

  return (
    <GestureDetector gesture={Gesture.Race(scrub, tap)} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false}>
        <Svg {...size} style={styles.untouched}>
          <Path
            d={valueTicks.map(({ y }) => `M${box.left},${y}H${box.right}`).join('')}
            stroke={colors.rule}
            strokeWidth={0.6}
          />
          <Path
            d={`M${box.left},${box.bottom}H${box.right}${timeTicks.map(({ x }) => `M${x},${box.bottom}v4`).join('')}`}
            stroke={colors.outline}
          />
          <G fill={colors.muted} fontSize={fontSize} fontFamily="System">
            {valueTicks.map(({ value, y }) => (
              <Text
                key={value}
                testID="value-tick"
                x={box.left - 6}
                y={y}
                dy={fontSize * 0.35}
                textAnchor="end"
              >
                {series.label(value)}
              </Text>
            ))}
            {timeTicks.map(({ time, x }, index) => (
              <Text
                key={time}
                testID="time-tick"
                x={clamp(x, 0, size.width - times[index].length * fontSize * 0.3)}
                y={size.height - 4}
                textAnchor="middle"
              >
                {times[index]}
              </Text>
            ))}
          </G>
          <Path d={drawn.area} fill={color} fillOpacity={0.12} />
          <Path d={`M${chosen.x},${box.top}V${box.bottom}`} stroke={color} strokeDasharray="2 3" />
          <Path
            testID="chart-line"
            d={drawn.line}
            fill="none"
            stroke={color}
            strokeWidth={steps ? 2 : drawn.barWidth}
          />
          {steps &&
            drawn.marks.map(({ index, x, y }) => (
              <Circle key={index} testID="step" cx={x} cy={y} r={2.75} fill={color} />
            ))}
          <Circle
            testID="chosen-step"
            cx={chosen.x}
            cy={chosen.y}
            r={5}
            fill={colors.surface}
            stroke={color}
            strokeWidth={2.5}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** A series on a true time axis. Touching or dragging picks a sample. */
export function Chart(props: ChartProps): ReactElement {
  return <Measured style={styles.chart}>{(size) => <SizedChart {...props} size={size} />}</Measured>;
}
