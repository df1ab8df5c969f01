import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { isFramed } from '../desk/desk';
import { Panel } from '../panel/panel';
import type { Phone } from '../phone/phone';
import { PhotoPicker } from '../photos/photo-picker';
import { ModalDialog } from './modal-dialog';
import { NoticeBanner } from './notice-banner';
import { PermissionPrompt } from './permission-prompt';
import { StatusBar } from './status-bar';
import { SystemScreen } from './system-screen';

/** All that a phone draws over an app. Without a desk, the panel opens from the status bar. */
export function SystemLayer({ phone }: { phone: Phone }): ReactNode {
  const { foreground } = useSnapshot(phone.system.state);
  const { shown } = useSnapshot(phone.notifications.state);
  const [panelOpen, setPanelOpen] = useState(false);
  useEffect(() => phone.system.onLink(() => setPanelOpen(false)), [phone]);

  return (
    <div className="controls">
      {!foreground && <SystemScreen phone={phone} />}
      {foreground && isFramed() && <NoticeBanner phone={phone} />}
      <StatusBar phone={phone}>
        {!isFramed() && (
          <button onClick={() => setPanelOpen(true)}>
            {shown.length > 0 && <Bell size={12} fill="currentColor" />}
            Controls
          </button>
        )}
      </StatusBar>
      {isFramed() && <div className="home-bar" />}
      {panelOpen && (
        <ModalDialog label="Preview controls" className="drawer" onClose={() => setPanelOpen(false)}>
          <header>
            <h2>Preview controls</h2>
            <button className="primary" onClick={() => setPanelOpen(false)}>
              Show the phone
            </button>
          </header>
          <Panel phone={phone} />
        </ModalDialog>
      )}
      <PhotoPicker library={phone.photoLibrary} />
      <PermissionPrompt />
    </div>
  );
}
