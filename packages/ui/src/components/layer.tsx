import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { covered } from './keys';

interface Props {
  isCovered: boolean;
  /** Once uncovered, it gives the keyboard's focus back to what last had it. */
  keepsFocus: boolean;
  children: ReactNode;
}

/** Fills its parent, and is out of reach while a screen or a sheet covers it. */
export function Layer({ isCovered, keepsFocus, children }: Props): ReactElement {
  const lastFocused = useRef<{ focus: (options: FocusOptions) => void } | null>(null);
  useEffect(() => {
    // On a phone this would bring the keyboard back up.
    if (keepsFocus && !isCovered && Platform.OS === 'web')
      lastFocused.current?.focus({ preventScroll: true });
  }, [isCovered, keepsFocus]);
  return (
    <View
      {...covered(isCovered)}
      collapsable={false}
      onFocus={(event) => (lastFocused.current = event.target)}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
