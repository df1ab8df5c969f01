import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { CompassRose } from './compass-rose';
import { Neatline } from './neatline';
import { createStyles, useColors } from '../theme/theme';
import { FONTS } from '../theme/type';

// An imaginary strait, on a sheet of 400 by 400.
const COASTS = [
  'M-9-9H168l-6 19-15 7 3 14-13 12-17-3-6 13 9 13-11 9-19-6-9 15-16 3-2 17 8 11-10 12-15-5-11 14 4 17-15 9-9 21-27 6z',
  'M409 409H214l9-21 17-4 5-15 19 2 9-13-5-13 14-8 16 8 15-9 2-17 17-6 11 7 12-12-4-17 13-13 16 4 9-19 30-10z',
  'M322 62l13-9 17 3 5 11-9 7 2 11-14 4-7-11-10-5z',
  'M357 95l9-3 5 7-7 7-8-3z',
  'M52 318l12-6 11 6-3 10-14 3z',
].join('');
const GRATICULE = 'M80 0V400M200 0V400M320 0V400M0 80H400M0 200H400M0 320H400';
const COURSE = [
  [72, 128],
  [58, 232],
  [128, 332],
  [240, 366],
];
const SOUNDINGS = [
  [214, 38, 14],
  [268, 70, 27],
  [166, 92, 9],
  [300, 132, 41],
  [356, 164, 36],
  [330, 226, 18],
  [98, 252, 47],
  [170, 312, 33],
  [236, 308, 12],
  [98, 372, 29],
];

/** The picture on the first screens: a corner of a sea chart, as tall as there is room for. */
export function ChartPlate({ icon }: { icon?: LucideIcon }): ReactElement {
  const styles = useStyles();
  const { map, muted } = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View aria-hidden style={styles.plate}>
      <Neatline />
      <View style={styles.sheet} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
            <Path d={COASTS} stroke={map.shallows} strokeWidth={52} strokeLinejoin="round" opacity={0.45} />
            <Path d={COASTS} stroke={map.shallows} strokeWidth={22} strokeLinejoin="round" />
            <Path d={GRATICULE} stroke={map.graticule} strokeWidth={0.8} />
            <Path d={COASTS} fill={map.land} stroke={map.coast} strokeLinejoin="round" />
            <Path
              d={`M${COURSE.join('L')}`}
              fill="none"
              stroke={map.route}
              strokeWidth={1.4}
              strokeDasharray="6 4"
            />
            {COURSE.map(([x, y]) => (
              <Circle key={x} cx={x} cy={y} r={3.5} fill={map.sea} stroke={map.route} strokeWidth={1.6} />
            ))}
            {SOUNDINGS.map(([x, y, depth]) => (
              <SvgText key={depth} x={x} y={y} fill={muted} fontFamily={FONTS.italic} fontSize={11}>
                {depth}
              </SvgText>
            ))}
          </Svg>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.rose]}>
          <CompassRose size={Math.min(height * 0.8, Math.max(width, height) * 0.46)} icon={icon} />
        </View>
      </View>
      <Neatline />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plate: { flexGrow: 1, minHeight: 130 },
  rose: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.neatline,
    backgroundColor: colors.map.sea,
  },
}));
