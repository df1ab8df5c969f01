import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Phone } from '../phone/phone';
import { Section } from './section';
import { Select } from './select';
import { Switch } from './switch';

const LOCALES: Record<string, string> = {
  'en-US': 'United States',
  'en-GB': 'United Kingdom',
  'en-IN': 'India',
  'de-DE': 'Germany',
  'de-CH': 'Switzerland',
  'fr-FR': 'France',
  'pt-BR': 'Brazil',
  'ja-JP': 'Japan',
};

export function PhoneSection({ phone }: { phone: Phone }): ReactNode {
  const { foreground, locale } = useSnapshot(phone.system.state, { sync: true });
  const { airplaneMode, requests } = useSnapshot(phone.network.state, { sync: true });
  return (
    <Section title="Phone" hint={`Network requests by the app: ${requests}`}>
      <Switch
        label="App in the background"
        checked={!foreground}
        onChange={(on) => phone.system.setForeground(!on)}
      />
      <Switch label="Airplane mode" checked={airplaneMode} onChange={phone.network.setAirplaneMode} />
      <Select
        label="Locale, for numbers and dates"
        value={locale}
        options={LOCALES}
        onChange={phone.setLocale}
      />
      <div className="row">
        <button onClick={phone.restart}>Restart the app</button>
        <button onClick={phone.reinstall}>Erase and reinstall</button>
      </div>
    </Section>
  );
}
