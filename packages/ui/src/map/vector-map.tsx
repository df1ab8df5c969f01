import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Measured } from './measured';
import type { MapPress, MapScene } from './scene';
import { frameKey } from './steady-frame';
import type { Point, Size } from './vector/camera';
import { Drawing } from './vector/drawing';
import { listenToDesk, mapGestures } from './vector/gestures';
import { SCALE_BAR, ScaleBar } from './vector/scale-bar';
import { createSteering, MARGIN } from './vector/steering';
import { limitsOf, openingViewport, positionAt, withMargin } from './vector/viewport';
import { ZOOM_BUTTONS, ZoomButtons } from './vector/zoom-buttons';

export interface MapViewProps {
  scene: MapScene;
  /** What the map shows, for screen readers. */
  label: string;
  onPress?: MapPress;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A browser then moves the drawing as it is, as a phone does anyway, rather than paint it for each frame. */
const OWN_LAYER: object = Platform.OS === 'web' ? { willChange: 'transform' } : {};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { position: 'absolute', left: -MARGIN, top: -MARGIN, pointerEvents: 'none', ...OWN_LAYER },
});

/** While a finger is down, one finished drawing is moved and stretched. It is drawn afresh when the map rests. */
function MovingMap({ scene, label, onPress, size }: MapViewProps & { size: Size }): ReactElement {
  const [opening] = useState(() => openingViewport(scene.frame, size));
  const [drawn, setDrawn] = useState(opening.camera);
  const [{ limits, live, steering }] = useState(() => {
    const { scale, x, y } = opening.camera;
    const live = { scale: new Animated.Value(scale), x: new Animated.Value(x), y: new Animated.Value(y) };
    const limits = limitsOf(opening);
    const steering = createSteering(opening.camera, limits, {
      redraw: setDrawn,
      move(camera) {
        live.scale.setValue(camera.scale);
        live.x.setValue(camera.x);
        live.y.setValue(camera.y);
      },
    });
    return { limits, live, steering };
  });
  useEffect(() => steering.stop, [steering]);

  const desk = useRef<View & HTMLElement>(null);
  useEffect(
    () => (Platform.OS === 'web' && desk.current ? listenToDesk(desk.current, steering) : undefined),
    [steering],
  );

  // The transform is relative to what is drawn and changes in the same commit, so a new drawing never jumps.
  const { viewport, transform, pinScale, covered } = useMemo(() => {
    const scale = Animated.divide(live.scale, drawn.scale);
    // A view is scaled about its middle.
    const shift = (axis: 'x' | 'y', middle: number): Animated.AnimatedAddition<number> =>
      Animated.add(Animated.add(live[axis], -middle), Animated.multiply(scale, middle - drawn[axis]));
    const [right, bottom] = [MARGIN + size.width, MARGIN + size.height];
    return {
      viewport: withMargin({ ...opening, camera: drawn }, MARGIN),
      transform: [
        { translateX: shift('x', size.width / 2) },
        { translateY: shift('y', size.height / 2) },
        { scale },
      ],
      pinScale: Animated.divide<number>(drawn.scale, live.scale),
      covered: [
        { left: right - ZOOM_BUTTONS.width, top: bottom - ZOOM_BUTTONS.height, right, bottom },
        { left: MARGIN, top: bottom - SCALE_BAR.height, right: MARGIN + SCALE_BAR.width, bottom },
      ],
    };
  }, [opening, drawn, live, size]);

  const atWidest = drawn.scale < limits.minScale * 1.01;
  const gestures = useMemo(() => {
    function tap(point: Point): void {
      const camera = steering.camera();
      const position = positionAt({ ...opening, camera }, point);
      if (position) onPress?.(position, 1 / camera.scale);
    }
    return mapGestures(steering, atWidest, tap);
  }, [steering, atWidest, opening, onPress]);

  return (
    <View ref={desk} style={styles.fill}>
      <GestureDetector gesture={gestures} touchAction={atWidest ? 'pan-y' : 'none'}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.sheet, viewport.size, { transform }]}>
            <Drawing {...{ scene, viewport, covered, pinScale }} margin={MARGIN} />
          </Animated.View>
        </View>
      </GestureDetector>
      {scene.frame.projection === 'globe' && <ScaleBar kmPerPoint={1 / drawn.scale} />}
      <ZoomButtons onZoom={steering.step} />
    </View>
  );
}

/** Our own map, with pan, pinch, wheel and double-tap zoom. It needs no network and no key. */
export function VectorMap({ style, testID, ...map }: MapViewProps): ReactElement {
  return (
    <Measured style={style} testID={testID}>
      {(size) => (
        <MovingMap key={`${size.width} ${size.height} ${frameKey(map.scene.frame)}`} size={size} {...map} />
      )}
    </Measured>
  );
}
