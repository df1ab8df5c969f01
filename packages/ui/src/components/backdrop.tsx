import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LayoutContext, layoutOf } from '../state/layout';
import { COLORS } from '../theme/colors';
import { SchemeContext, useSystemScheme } from '../theme/theme';

/** Fills its parent, and gives the components inside it their colours and the room that there is. */
export function Backdrop({ children }: { children: ReactNode }): ReactElement {
  const scheme = useSystemScheme();
  const { fontScale, ...window } = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(window);
  const layout = useMemo(() => layoutOf(width, height, fontScale), [width, height, fontScale]);
  return (
    <GestureHandlerRootView
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.root, { backgroundColor: COLORS[scheme].ground }]}
    >
      <SchemeContext value={scheme}>
        <LayoutContext value={layout}>{children}</LayoutContext>
      </SchemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
