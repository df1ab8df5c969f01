import type { App } from '@milestones/core/app';
import { createFormat } from '@milestones/core/text/format';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Loaded } from '../components/loaded';
import { CrashBoundary } from '../crashes/crash-boundary';
import { AppContext, useApp } from '../state/app';
import { FormatContext } from '../state/format';
import { useRead } from '../state/read';
import { createReadCache, followChanges } from '../state/read-cache';
import { SETTINGS_KEY, SettingsContext } from '../state/settings';
import { Navigator } from './navigator';

export interface Opened {
  app: App;
  launchLink: string | null;
}

/** By when the first screen is drawn, and the user has yet to touch it. */
const SETTLED_MS = 600;

/** The start does without these, but the first detail or search would have to wait for them. */
async function warmUp({ atlas, shapes }: App): Promise<void> {
  await atlas.places.wellKnown();
  await shapes.scenery('fine');
}

export function OpenedApp({ app, launchLink }: Opened): ReactElement {
  const { errors, system } = app.ports;
  const [cache] = useState(() => createReadCache(errors));
  const [link, setLink] = useState(launchLink);
  useEffect(() => followChanges(cache, app.ledger, system), [cache, app, system]);
  useEffect(() => {
    const timer = setTimeout(() => void warmUp(app).catch((error) => errors.report(error)), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [app, errors]);

  function onCrash(error: unknown): void {
    errors.report(error);
    // Following the link again could lead straight back to what crashed.
    setLink(null);
  }

  return (
    <AppContext value={app}>
      <QueryClientProvider client={cache}>
        <CrashBoundary onError={onCrash}>
          <WithSettings>
            <Navigator launchLink={link} />
          </WithSettings>
        </CrashBoundary>
      </QueryClientProvider>
    </AppContext>
  );
}

function WithSettings({ children }: { children: ReactNode }): ReactElement {
  const settings = useRead(SETTINGS_KEY, (app) => app.settings.get());
  const { system } = useApp().ports;
  const locale = useSyncExternalStore(system.onForegroundChange, () => system.locale());
  const units = settings.data?.units;
  const format = useMemo(() => (units ? createFormat(locale, units) : null), [locale, units]);
  // Once there are settings the screens stay, even if a later read of them fails.
  if (!settings.data) return <Loaded read={settings}>{() => null}</Loaded>;
  return (
    <SettingsContext value={settings.data}>
      <FormatContext value={format}>{children}</FormatContext>
    </SettingsContext>
  );
}
