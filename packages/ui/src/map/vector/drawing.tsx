import { memo, useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Touchable } from '../../components/touchable';
import { TOUCH } from '../../theme/metrics';
import { Pin, PIN_SIZE } from '../pin';
import type { MapScene } from '../scene';
import type { Box } from './camera';
import { drawGround } from './ground';
import { GroundLayer } from './ground-layer';
import { LabelsLayer } from './labels-layer';
import { MarksLayer } from './marks-layer';
import { spreadPins } from './spread-pins';
import { useGeography } from './use-geography';
import { pointOf, type Viewport } from './viewport';

interface Props {
  scene: MapScene;
  viewport: Viewport;
  /** A thumbnail: no lettering, and never the fine shapes. */
  plain?: boolean;
  /** How much of the viewport, on every side, is out of sight. */
  margin?: number;
  /** Where the controls lie, which lettering avoids. */
  covered?: Box[];
  /** Keeps pins at their size while the drawing is stretched. */
  pinScale?: Animated.AnimatedDivision<number>;
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', margin: -TOUCH / 2 },
  target: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH / 2,
  },
  untouched: { pointerEvents: 'none' },
});

/** One view of a scene. It knows nothing of gestures: moving it is the work of whatever holds it. */
export const Drawing = memo(function Drawing(props: Props): ReactElement {
  const { scene, viewport, plain, margin = 0, covered, pinScale = 1 } = props;
  const level = scene.level ?? 'country';
  const geography = useGeography(
    scene.frame.projection === 'usa' ? 'states alone' : level,
    plain ? Infinity : 1 / viewport.camera.scale,
  );
  const ground = useMemo(() => drawGround(viewport, geography), [viewport, geography]);

  const inView = (scene.pins ?? []).flatMap((pin) => {
    const point = pointOf(viewport, pin.position);
    return point ? [{ ...pin, point }] : [];
  });
  const pins = spreadPins(inView, PIN_SIZE, viewport.size);

  return (
    <>
      <View aria-hidden style={styles.untouched}>
        <Svg {...viewport.size}>
          <GroundLayer ground={ground} viewport={viewport} fills={scene.fills} selected={scene.selected} />
          <MarksLayer scene={scene} viewport={viewport} />
          {!plain && <LabelsLayer {...{ viewport, margin, ground, scene, pins, covered }} />}
        </Svg>
      </View>
      {pins.map(({ id, look, label, onPress, point: [left, top] }) => (
        <Animated.View
          key={id}
          testID={`pin-${id}`}
          style={[styles.pin, { left, top, transform: [{ scale: pinScale }] }]}
        >
          {onPress ? (
            <Touchable aria-label={label} onPress={onPress} style={styles.target}>
              <Pin look={look} />
            </Touchable>
          ) : (
            <View aria-hidden style={styles.target}>
              <Pin look={look} />
            </View>
          )}
        </Animated.View>
      ))}
    </>
  );
});
