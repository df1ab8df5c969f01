import type { Home } from '@milestones/core/settings/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/button';
import { ClosingRow } from '../components/closing-row';
import { DateField, requireDate } from '../components/date-field';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import type { ScreenProps } from '../navigation/routes';
import { useRecount } from '../settings/recount';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useLeaveGuard } from '../state/discard';
import { HomeChooser } from './home-chooser';

export function PastHomeScreen({ route }: ScreenProps<'PastHome'>): ReactElement {
  const saved = route.params?.home;
  const savedUntil = saved?.until ?? null;
  const { settings } = useApp();
  const recount = useRecount('Finding your trips again');
  const [chosen, setChosen] = useState<Home | null>(saved ?? null);
  const [until, setUntil] = useState(savedUntil);
  const leave = useLeaveGuard(until !== savedUntil);

  const save = useAction(
    async (home: Home) => {
      const past = { ...home, id: saved?.id, until: requireDate(until, 'until') };
      if (await recount.run((options) => settings.savePastHome(past, options))) leave();
    },
    ['until'],
  );

  return (
    <Screen
      title={saved ? 'Past home' : 'Add a past home'}
      footer={chosen && <Button label="Save" busy={save.busy} onPress={() => save.run(chosen)} />}
    >
      <HomeChooser value={chosen} onChange={setChosen} />
      {chosen && (
        <DateField label="Last day there" value={until} onChange={setUntil} {...save.field('until')} />
      )}
      {saved && (
        <Section>
          <ClosingRow
            icon={Trash}
            tone="danger"
            title="Delete past home"
            act={() => settings.removePastHome(saved.id)}
            done="Past home deleted"
            close={leave}
          />
        </Section>
      )}
      {recount.sheet}
    </Screen>
  );
}
