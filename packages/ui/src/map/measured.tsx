import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Size } from './vector/camera';

interface Props extends Omit<ViewProps, 'children'> {
  children(size: Size): ReactNode;
}

const styles = StyleSheet.create({ box: { overflow: 'hidden' } });

/** A hidden screen measures nothing, and should find its drawing as it left it. */
function resized(size: Size | null, measured: Size): Size | null {
  const [width, height] = [Math.round(measured.width), Math.round(measured.height)];
  return width > 0 && height > 0 && (width !== size?.width || height !== size.height)
    ? { width, height }
    : size;
}

/** A box that `style` alone sizes, and that draws its children once it knows how large it is. */
export function Measured({ children, style, ...rest }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const box = useRef<View>(null);
  // Waiting for `onLayout` would show the box empty for a frame or two.
  useLayoutEffect(() => {
    if (box.current)
      setSize(resized(null, { width: box.current.offsetWidth, height: box.current.offsetHeight }));
  }, []);

  return (
    <View style={[styles.box, style]} {...rest}>
      <View
        ref={box}
        onLayout={({ nativeEvent }) => setSize(resized(size, nativeEvent.layout))}
        style={StyleSheet.absoluteFill}
      >
        {size && children(size)}
      </View>
    </View>
  );
}
