import type { Place } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import { InputError } from '@milestones/core/input-error';
import type { Home } from '@milestones/core/settings/settings';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { ChartPlate } from '../components/chart-plate';
import { ChosenPlace } from '../search/chosen-place';
import { PlaceSearch } from '../search/place-search';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';

interface Props {
  value: Home | null;
  onChange: (home: Home | null) => void;
}

export function HomeChooser({ value, onChange }: Props): ReactElement {
  const { atlas, ports, tracking } = useApp();
  const format = useFormat();

  async function chooseAt({ lat, lon }: Position): Promise<void> {
    const near = await atlas.places.reverse(lat, lon);
    onChange({ lat, lon, label: near?.city ?? near?.name ?? format.coordinates({ lat, lon }) });
  }

  const choose = useAction(({ lat, lon, name, kind }: Place) =>
    kind === 'coordinates' ? chooseAt({ lat, lon }) : onChange({ lat, lon, label: name }),
  );

  const locate = useAction(async () => {
    await ports.location.requestForeground();
    const { access } = await ports.location.permission();
    if (access !== 'foreground' && access !== 'always') {
      throw new InputError('Location is off for this app. Search for your town instead.', 'here');
    }
    const here = (await ports.location.current().catch(() => null))?.readings[0];
    if (!here)
      throw new InputError('Your position couldn’t be found. Try again, or search for your town.', 'here');
    await chooseAt(here);
    await tracking.refresh();
  }, ['here']);

  if (value) return <ChosenPlace position={value} name={value.label} onChange={() => onChange(null)} />;
  const problem = locate.errorOf('here');
  return (
    <PlaceSearch onChoose={choose.run}>
      <Button
        label="Use current location"
        icon={LocateFixed}
        variant="secondary"
        busy={locate.busy}
        onPress={locate.run}
      />
      {problem && <Banner tone="caution" message={problem} />}
      <ChartPlate icon={House} />
    </PlaceSearch>
  );
}
