import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Measured } from './measured';
import type { MapScene } from './scene';
import { useSteadyFrame } from './steady-frame';
import type { Size } from './vector/camera';
import { Drawing } from './vector/drawing';
import { openingViewport } from './vector/viewport';

interface Props {
  scene: MapScene;
  /** For screen readers. Without one the map is a thumbnail: decoration, with no lettering. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function Picture({ scene, size, plain }: { scene: MapScene; size: Size; plain: boolean }): ReactElement {
  const frame = useSteadyFrame(scene.frame);
  const viewport = useMemo(() => openingViewport(frame, size), [frame, size]);
  return <Drawing scene={scene} viewport={viewport} plain={plain} />;
}

/** Our own map on every platform, with no gestures, so that a page scrolls over it. */
export function StillMap({ scene, label, ...box }: Props): ReactElement {
  return (
    <Measured {...box}>
      {(size) => (
        <>
          {label ? <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} /> : null}
          <Picture scene={scene} size={size} plain={!label} />
        </>
      )}
    </Measured>
  );
}
