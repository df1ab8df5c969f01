import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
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

/** A chart's compass rose. Without its star it is a graduated ring, to hold an icon. */
export function CompassRose({ size, star = true }: { size: number; star?: boolean }): ReactElement {
  const { accent, ink, surface } = useColors();
  const outline = { stroke: ink, strokeWidth: 0.6, strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={49} fill={surface} stroke={accent} strokeWidth={0.7} />
      <Path d={TICKS} stroke={accent} strokeWidth={0.7} />
      {star && (
        <>
          <Circle r={29} fill="none" stroke={accent} strokeWidth={0.5} />
          <Path d={halfPoints(45, 25, -1)} fill={surface} {...outline} />
          <Path d={halfPoints(45, 25, 1)} fill={accent} {...outline} />
          <Path d={halfPoints(0, 40, -1)} fill={surface} {...outline} />
          <Path d={halfPoints(0, 40, 1)} fill={ink} {...outline} />
        </>
      )}
    </Svg>
  );
}
