import { useState, type ReactElement, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { createOverlays, OverlaysContext, useOverlays } from '../state/overlays';
import { ConfirmDialog } from './confirm-dialog';
import { Layer } from './layer';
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
      <Layer keepsFocus isCovered={sheets.length > 0}>
        {children}
      </Layer>
      {sheets.map(([id, sheet], index) => (
        <Layer key={id} keepsFocus isCovered={index < sheets.length - 1}>
          {sheet.draw()}
        </Layer>
      ))}
    </>
  );
}
