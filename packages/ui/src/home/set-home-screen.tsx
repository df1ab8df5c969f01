import type { WriteOptions } from '@milestones/core/ledger/ledger';
import type { Home } from '@milestones/core/settings/settings';
import type { LocalDate } from '@milestones/core/time/local-time';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/button';
import { DateField, requireDate } from '../components/date-field';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { SwitchRow } from '../components/switch-row';
import { Text } from '../components/text';
import { useNav } from '../navigation/routes';
import { useRecount } from '../settings/recount';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useSettings } from '../state/settings';
import { useToday } from '../state/today';
import { HomeChooser } from './home-chooser';

export function SetHomeScreen(): ReactElement {
  const { settings } = useApp();
  const navigation = useNav();
  const recount = useRecount('Measuring from your new home');
  const [{ home: oldHome, onboarded }] = useState(useSettings());
  const [chosen, setChosen] = useState<Home | null>(null);
  const [moved, setMoved] = useState(false);
  const [until, setUntil] = useState<LocalDate | null>(useToday());

  async function finish(): Promise<void> {
    if (onboarded) return navigation.goBack();
    await settings.update({ onboarded: true });
  }

  async function keep(home: Home, options: WriteOptions): Promise<void> {
    const past = { ...home, until: requireDate(until, 'until') };
    // A move that was cancelled half-way has kept it already.
    const kept = (await settings.pastHomes()).find(
      (other) => other.until === past.until && other.lat === past.lat,
    );
    await settings.savePastHome({ ...past, id: kept?.id }, options);
  }

  const skip = useAction(finish);
  const save = useAction(
    async (home: Home) => {
      const done = await recount.run(async (options) => {
        if (moved && oldHome) await keep(oldHome, options);
        await settings.update({ home }, options);
      });
      if (done) await finish();
    },
    ['until'],
  );

  const footer = chosen ? (
    <Button label="Set as home" busy={save.busy} onPress={() => save.run(chosen)} />
  ) : (
    !onboarded && <Button label="Skip for now" variant="quiet" onPress={skip.run} />
  );
  return (
    <Screen title={oldHome ? 'Change home' : 'Where is home?'} footer={footer}>
      <Text tone="muted">
        {oldHome && `Home is now ${oldHome.label}. `}
        Your farthest point and your trips are measured from home. Your town is close enough.
      </Text>
      <HomeChooser value={chosen} onChange={setChosen} />
      {chosen && oldHome && (
        <>
          <Section title="Did you move house?">
            <SwitchRow
              title={`Keep ${oldHome.label} as a past home`}
              detail="So that your time there isn’t taken for a trip"
              value={moved}
              onChange={setMoved}
            />
          </Section>
          {moved && (
            <DateField label="Last day there" value={until} onChange={setUntil} {...save.field('until')} />
          )}
        </>
      )}
      {/* During set-up there is no history to speak of. */}
      {onboarded && recount.sheet}
    </Screen>
  );
}
