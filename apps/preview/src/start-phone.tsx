import { Root } from '@milestones/ui/root';
import { FONT_FILES } from '@milestones/ui/theme/font-files';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';
import { claimPanelSlot, isFramed } from './desk/desk';
import { fetchAddresses } from './fetch-addresses';
import { findElement } from './find-element';
import { Panel } from './panel/panel';
import { lockStorage } from './phone/browser-storage';
import { capture } from './phone/capture';
import { createPhone, type Phone } from './phone/phone';
import { DatePicker } from './system/date-picker';
import { SafeArea } from './system/safe-area';
import { SystemLayer } from './system/system-layer';

const IN_ANOTHER_TAB = (
  <main className="system-screen controls">
    <h2>This phone is open in another tab</h2>
    <p>Only one tab can hold its database. Close the other, and this one takes over.</p>
    <p className="muted">For two phones at once, switch on “Second device” there, in a wide window.</p>
  </main>
);

function showPanelOnDesk(phone: Phone): void {
  // The widgets in the panel use the app's typefaces, which the app loads into its own document only.
  const faces = Object.entries(FONT_FILES).map(
    ([family, file]) => `@font-face { font-family: "${family}"; src: url("${Asset.fromModule(file).uri}") }`,
  );
  createRoot(claimPanelSlot()).render(
    <>
      <style>{faces.join('')}</style>
      <Panel phone={phone} />
    </>,
  );
}

export async function startPhone(): Promise<void> {
  const system = createRoot(findElement('#system'));
  const [addresses] = await Promise.all([fetchAddresses(), lockStorage(() => system.render(IN_ANOTHER_TAB))]);
  const phone = await createPhone(addresses);

  registerRootComponent(() => (
    <SafeArea>
      <Root open={phone.open} platform={{ capture, DatePicker }} />
    </SafeArea>
  ));
  system.render(<SystemLayer phone={phone} />);
  if (isFramed()) showPanelOnDesk(phone);
}
