import { useDeferredValue, type ReactNode } from 'react';

/** For the lower part of a long page, so that its top appears without waiting for it. */
export function Afterwards({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
