import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

const styles = StyleSheet.create({ area: { outlineOffset: -2 } });

/** Scrolls what overflows. It is then a tab stop, since a keyboard can scroll only what it can reach. */
export function ScrollArea(props: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactElement {
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      tabIndex={needed > room + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setNeeded(height)}
      style={styles.area}
    />
  );
}
