import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

interface Props extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  ref?: Ref<ScrollView>;
}

const styles = StyleSheet.create({ area: { outlineOffset: -2 } });

/** Scrolls what overflows. It is then a tab stop, since a keyboard can scroll only what it can reach. */
export function ScrollArea(props: Props): ReactElement {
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

/** Goes back to its top when the tab that is already open is pressed. */
export function TabScrollArea(props: Props): ReactElement {
  const area = useRef<ScrollView>(null);
  useScrollToTop(area);
  return <ScrollArea {...props} ref={area} />;
}
