import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { covered } from '../components/keys';
import { VisibleContext } from '../state/read';

const styles = StyleSheet.create({ screen: { flex: 1 } });

function Visibility({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <View {...covered(!focused)} collapsable={false} style={styles.screen}>
      <VisibleContext value={focused}>{children}</VisibleContext>
    </View>
  );
}

/** Wraps each screen of a navigator, to tell its reads and sheets whether it is on show. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <Visibility>{children}</Visibility>
);
