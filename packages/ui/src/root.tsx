import type { App } from '@milestones/core/app';
import { useFonts } from 'expo-font';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, type ReactElement } from 'react';
import { Backdrop } from './components/backdrop';
import { Button } from './components/button';
import { DatePickerContext, type DatePicker } from './components/date-picker';
import { EmptyState } from './components/empty-state';
import { Loading } from './components/loaded';
import { Screen } from './components/screen';
import { Text } from './components/text';
import { NativeMapContext, type NativeMap } from './map/map-view';
import { OpenedApp, type Opened } from './navigation/opened-app';
import { CaptureContext, type Capture } from './share/capture';
import { explainFailure } from './state/failure';
import { FONT_FILES } from './theme/font-files';

export type { DatePickerProps } from './components/date-picker';

/** What an entry point hands to the screens alone, beside the ports that it hands to the core. */
export interface UiPlatform {
  /** Without one, maps are drawn from the bundled shapes. */
  NativeMap?: NativeMap;
  /** Turns a share card into a picture. */
  capture: Capture;
  DatePicker: DatePicker;
}

interface Props {
  /** Called again for each retry. It has to keep its identity between renders. */
  open: () => Promise<App>;
  platform: UiPlatform;
}

type Opening = Opened | { error: unknown } | null;

/** The whole app. It fills its parent, which has to provide the safe area's insets. */
export function Root({ open, platform }: Props): ReactElement {
  return (
    <Backdrop>
      <NativeMapContext value={platform.NativeMap ?? null}>
        <CaptureContext value={platform.capture}>
          <DatePickerContext value={platform}>
            <Startup open={open} />
          </DatePickerContext>
        </CaptureContext>
      </NativeMapContext>
    </Backdrop>
  );
}

async function start(open: Props['open']): Promise<Opening> {
  try {
    const app = await open();
    const link = await app.ports.system.launchLink().catch((error) => app.ports.errors.report(error));
    return { app, launchLink: link ?? null };
  } catch (error) {
    return { error };
  }
}

function Startup({ open }: Pick<Props, 'open'>): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [opening, setOpening] = useState<Opening>(null);
  const waiting = opening === null;
  useEffect(() => {
    if (waiting) void start(open).then(setOpening);
  }, [open, waiting]);

  // Should the typeface fail to load, the system's stands in.
  if (!opening || !(fontsLoaded || fontError)) return <Loading />;
  if ('app' in opening) return <OpenedApp {...opening} />;
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        title="Your history couldn’t be opened"
        message={explainFailure(opening.error, 'Try again. If it keeps happening, restart this device.')}
      >
        <Button label="Retry" onPress={() => setOpening(null)} />
        <Text variant="caption" tone="muted" centered>
          Nothing has been deleted. Removing the app would delete whatever isn’t synced or backed up.
        </Text>
      </EmptyState>
    </Screen>
  );
}
