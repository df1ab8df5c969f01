import type { Position } from '@milestones/atlas/distance';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import { offsetFromHomeKm } from '@milestones/core/records/offset-from-home';
import type { RecordEvent } from '@milestones/core/records/records';
import { scaleLinear } from 'd3-scale';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg, Text as SvgText } from 'react-native-svg';
import { Button } from '../components/button';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { Pin, PIN_SIZE } from '../map/pin';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { useSettings } from '../state/settings';
import { useColors } from '../theme/theme';
import { FONTS } from '../theme/type';
import { axisOf } from './axes';
import { ChartCard } from './chart-card';

type Current = Record<Kind, RecordEvent | null>;

const HEADINGS = [
  { kind: 'north', x: 0, y: -1 },
  { kind: 'south', x: 0, y: 1 },
  { kind: 'east', x: 1, y: 0 },
  { kind: 'west', x: -1, y: 0 },
] as const;
const RADIUS = 96;
/** The bars start at the edge of home's pin. */
const HUB = PIN_SIZE / 2;

const styles = StyleSheet.create({
  rose: { flexGrow: 1, flexBasis: 130, maxWidth: 230, aspectRatio: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
});

function Rose({ current, home }: { current: Current; home: Position }): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const navigation = useNav();
  const axis = axisOf('farthest', format);
  const bars = HEADINGS.flatMap((heading) => {
    const event = current[heading.kind];
    return event
      ? [{ ...heading, event, km: Math.max(0, offsetFromHomeKm(heading.kind, event.spot, home)) }]
      : [];
  });
  const longest = Math.max(axis.leastSpan, ...bars.map(({ km }) => axis.shown(km)));
  const radius = scaleLinear([0, longest], [HUB, RADIUS]).nice(4);
  const rings = radius.ticks(4).slice(1);

  return (
    <Stack row wrap gap="md" style={styles.spread}>
      <View aria-hidden style={[styles.rose, styles.centred]}>
        <Svg viewBox="-100 -100 200 200" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Circle r={RADIUS} fill={colors.map.sea} />
          {rings.map((ring) => (
            <Circle key={ring} r={radius(ring)} fill="none" stroke={colors.map.graticule} strokeWidth={0.8} />
          ))}
          {rings
            .filter((_, index) => (rings.length - index) % 2 === 1 && index > 0)
            .map((ring) => (
              <SvgText
                key={ring}
                x={9}
                y={12 - radius(ring)}
                fontFamily={FONTS.italic}
                fontSize={10}
                fill={colors.muted}
              >
                {axis.label(ring)}
              </SvgText>
            ))}
          {bars.map(({ kind, x, y, km }) => {
            const length = radius(axis.shown(km)) - HUB;
            const path = `M${x * HUB},${y * HUB}l${x * length},${y * length}`;
            return (
              <Path key={kind} testID={`bar-${kind}`} d={path} stroke={colors.kind[kind]} strokeWidth={12} />
            );
          })}
        </Svg>
        <Pin look="home" />
      </View>
      <Stack gap="xs">
        {bars.map(({ kind, event, km }) => (
          <Touchable
            key={kind}
            testID={`reach-${kind}`}
            onPress={() => navigation.navigate('Record', { eventId: event.id })}
          >
            <Text variant="label" color={colors.kind[kind]}>
              {KINDS[kind].shortTitle}
            </Text>
            <Text variant="heading">{format.distance(km)}</Text>
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}

/** A bar for how far the traveller has been each way from home, laid out as the points of a compass. */
export function ReachChart({ current }: { current: Current }): ReactElement {
  const colors = useColors();
  const navigation = useNav();
  const { home } = useSettings();
  return (
    <ChartCard
      testID="chart-reach"
      title="Reach from home"
      badge={<Compass size={22} strokeWidth={1.75} color={colors.ink} />}
    >
      {home ? (
        <Rose current={current} home={home} />
      ) : (
        <>
          <Text tone="muted">Set a home to see how far north, south, east and west of it you have been.</Text>
          <Button label="Set home" variant="secondary" onPress={() => navigation.navigate('SetHome')} />
        </>
      )}
    </ChartCard>
  );
}
