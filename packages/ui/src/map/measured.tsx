import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import type { Size } from './vector/camera';

interface Props extends Omit<ViewProps, 'children'> {
  children(size: Size): ReactNode;
}

const styles = StyleSheet.create({ box: { overflow: 'hidden' } });

/** A box that `style` alone sizes, and that draws its children once it knows how large it is. */
export function Measured({ children, style, ...rest }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const [width, height] = [Math.ceil(layout.width), Math.ceil(layout.height)];
    // A hidden screen measures nothing, and should find its drawing as it left it.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <View style={[styles.box, style]} {...rest}>
      <View onLayout={measure} style={StyleSheet.absoluteFill}>
        {size && children(size)}
      </View>
    </View>
  );
}
