import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../theme/theme';

function point(degrees: number, radius: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

const around = (count: number, draw: (degrees: number) => string): string =>
  Array.from({ length: count }, (_, step) => draw((step * 360) / count)).join('');

const halfPoints = (offset: number, length: number, side: 1 | -1): string =>
  around(4, (at) => `M0 0L${point(at + offset, length)}L${point(at + offset + side * 45, length / 4.5)}Z`);

const TICKS = around(72, (at) => `M${point(at, 49)}L${point(at, at % 30 === 0 ? 43 : 46)}`);

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });

/** A chart's compass rose. An icon takes the place of its star. */
export function CompassRose({ size, icon: Icon }: { size: number; icon?: LucideIcon }): ReactElement {
  const { accent, ink, surface } = useColors();
  const outline = { stroke: ink, strokeWidth: 0.6, strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={49} fill={surface} stroke={accent} strokeWidth={0.7} />
        <Path d={TICKS} stroke={accent} strokeWidth={0.7} />
        <Circle r={33} fill="none" stroke={accent} strokeWidth={0.4} />
        {!Icon && (
          <G {...outline}>
            <Path d={halfPoints(45, 27, -1)} fill={surface} />
            <Path d={halfPoints(45, 27, 1)} fill={accent} />
            <Path d={halfPoints(0, 41, -1)} fill={surface} />
            <Path d={halfPoints(0, 41, 1)} fill={ink} />
          </G>
        )}
      </Svg>
      {Icon && (
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <Icon size={size * 0.34} strokeWidth={1.1} color={ink} />
        </View>
      )}
    </View>
  );
}
