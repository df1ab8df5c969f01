import type { Position } from '@milestones/atlas/distance';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import { offsetFromHomeKm } from '@milestones/core/records/offset-from-home';
import type { RecordEvent } from '@milestones/core/records/records';
import { scaleLinear } from 'd3-scale';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg, Text as SvgText } from 'react-native-svg';
import { Button } from '../components/button';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { Measured } from '../map/measured';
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

/** The bars start at the edge of home's pin. */
const HUB = PIN_SIZE / 2;

const styles = StyleSheet.create({
  rose: { flexGrow: 1, flexBasis: 130, maxWidth: 230, aspectRatio: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  hub: { position: 'absolute' },
  spread: { justifyContent: 'space-between' },
});

type Bar = (typeof HEADINGS)[number] & { km: number };

function Rose({ bars, width }: { bars: Bar[]; width: number }): ReactElement {
  const colors = useColors();
  const axis = axisOf('farthest', useFormat());
  const longest = Math.max(axis.leastSpan, ...bars.map(({ km }) => axis.shown(km)));
  const radius = scaleLinear([0, longest], [HUB, width / 2 - 2]).nice(4);
  const rings = radius.ticks(4).slice(1).reverse();
  return (
    <View style={styles.centred}>
      <Svg viewBox={`${-width / 2} ${-width / 2} ${width} ${width}`} width={width} height={width}>
        {rings.map((ring) => (
          <Circle
            key={ring}
            r={radius(ring)}
            fill={colors.map.sea}
            stroke={colors.map.graticule}
            strokeWidth={0.8}
          />
        ))}
        <G fontFamily={FONTS.italic} fontSize={10.5} fill={colors.muted}>
          {rings.slice(0, -1).map(
            (ring, index) =>
              index % 2 === 0 && (
                <SvgText key={ring} x={9} y={13 - radius(ring)}>
                  {axis.label(ring)}
                </SvgText>
              ),
          )}
        </G>
        {bars.map(({ kind, x, y, km }) => {
          const length = radius(axis.shown(km)) - HUB;
          const path = `M${x * HUB},${y * HUB}l${x * length},${y * length}`;
          return (
            <Path key={kind} testID={`bar-${kind}`} d={path} stroke={colors.kind[kind]} strokeWidth={11} />
          );
        })}
      </Svg>
      <View style={styles.hub}>
        <Pin look="home" />
      </View>
    </View>
  );
}

function Reach({ current, home }: { current: Current; home: Position }): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const navigation = useNav();
  const bars = HEADINGS.flatMap((heading) => {
    const event = current[heading.kind];
    return event
      ? [{ ...heading, event, km: Math.max(0, offsetFromHomeKm(heading.kind, event.spot, home)) }]
      : [];
  });

  return (
    <Stack row wrap gap="md" style={styles.spread}>
      <Measured aria-hidden style={styles.rose}>
        {({ width }) => <Rose bars={bars} width={width} />}
      </Measured>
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
        <Reach current={current} home={home} />
      ) : (
        <>
          <Text tone="muted">Set a home to see how far north, south, east and west of it you have been.</Text>
          <Button label="Set home" variant="secondary" onPress={() => navigation.navigate('SetHome')} />
        </>
      )}
    </ChartCard>
  );
}
