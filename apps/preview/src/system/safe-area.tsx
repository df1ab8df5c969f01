import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { isFramed } from '../desk/desk';

export const INSETS = {
  left: 0,
  right: 0,
  ...(isFramed() ? { top: 48, bottom: 22 } : { top: 32, bottom: 0 }),
};

/** Tells the app of the simulated status and home bars, which a browser knows nothing about. */
export function SafeArea({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
