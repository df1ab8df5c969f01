import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Layer } from '../components/layer';
import { IsVisibleContext, VisibleContext } from '../state/read';
import { catchUp } from '../state/read-cache';

function Visibility({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const cache = useQueryClient();
  const visible = useRef(focused);
  const isVisible = useCallback(() => visible.current, []);
  useLayoutEffect(() => {
    visible.current = focused;
  }, [focused]);
  useEffect(() => {
    if (focused) catchUp(cache);
  }, [cache, focused]);

  // A change of tab leaves the keyboard on the tab bar.
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Layer isCovered={!focused} keepsFocus={!inTab}>
      <IsVisibleContext value={isVisible}>
        <VisibleContext value={focused}>{children}</VisibleContext>
      </IsVisibleContext>
    </Layer>
  );
}

/** Wraps each screen of a navigator, to tell its reads and sheets whether it is on show. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <Visibility>{children}</Visibility>
);
