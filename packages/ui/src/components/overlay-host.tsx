import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { createOverlays, OverlaysContext, useOverlays } from '../state/overlays';
import { ConfirmDialog } from './confirm-dialog';
import { covered } from './keys';
import { ToastBar } from './toast-bar';

/** Draws sheets, dialogs and toasts above its children. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays] = useState(createOverlays);
  return (
    <OverlaysContext value={overlays}>
      <Layers>{children}</Layers>
      <ConfirmDialog />
      <ToastBar />
    </OverlaysContext>
  );
}

function Layers({ children }: { children: ReactNode }): ReactElement {
  // Without `sync`, a field in a sheet would get its text a moment late and lose its cursor.
  const sheets = Object.entries(useSnapshot(useOverlays().sheets, { sync: true }));
  return (
    <>
      <Layer isCovered={sheets.length > 0}>{children}</Layer>
      {sheets.map(([id, sheet], index) => (
        <Layer key={id} isCovered={index < sheets.length - 1}>
          {sheet.draw()}
        </Layer>
      ))}
    </>
  );
}

function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactElement {
  const lastFocused = useRef<{ focus: (options: FocusOptions) => void } | null>(null);
  useEffect(() => {
    // On a phone this would bring the keyboard back up.
    if (!isCovered && Platform.OS === 'web') lastFocused.current?.focus({ preventScroll: true });
  }, [isCovered]);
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
