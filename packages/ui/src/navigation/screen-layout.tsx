import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { Layer } from '../components/layer';
import { VisibleContext } from '../state/read';

function Visibility({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // A change of tab leaves the keyboard on the tab bar.
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Layer isCovered={!focused} keepsFocus={!inTab}>
      <VisibleContext value={focused}>{children}</VisibleContext>
    </Layer>
  );
}

/** Wraps each screen of a navigator, to tell its reads and sheets whether it is on show. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <Visibility>{children}</Visibility>
);
