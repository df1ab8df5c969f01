import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import type { Phone } from './phone';

/** iOS can mount the root while the app is in the background, so the screens load only once someone can see them. */
export function createRoot(phone: Phone): ComponentType {
  const { system } = phone;
  const Screens = lazy(async () => {
    await new Promise<void>((resolve) => {
      if (system.isForeground()) resolve();
      else system.onForegroundChange(() => resolve());
    });
    const { createScreens } = await import('./screens/screens');
    return { default: createScreens(phone) };
  });

  return function PhoneRoot(): ReactElement {
    return (
      <Suspense>
        <Screens />
      </Suspense>
    );
  };
}
