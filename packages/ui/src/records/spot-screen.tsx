import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { ClosingRow } from '../components/closing-row';
import { Loaded } from '../components/loaded';
import { Screen } from '../components/screen';
import type { ScreenProps } from '../navigation/routes';
import { useApp } from '../state/app';
import { useRead } from '../state/read';
import { FixChanges } from './fix-changes';
import { Gone, SpotPage } from './spot-page';

export function SpotScreen({ route }: ScreenProps<'Spot'>): ReactElement {
  const { fixId, title, setAside } = route.params;
  const { fixes } = useApp();
  const fix = useRead(['fix', fixId], () => fixes.get(fixId), { follows: 'facts' });
  const countAnyway = (
    <ClosingRow
      icon={MapPinCheck}
      tone="accent"
      title="Count it anyway"
      detail="It may then set records and visits"
      act={() => fixes.countAnyway(fixId)}
      done="Position counted"
    />
  );
  return (
    <Screen title={title} width="full">
      <Loaded read={fix}>
        {(spot) =>
          spot ? (
            <SpotPage spot={spot} changes={setAside ? countAnyway : <FixChanges spot={spot} />} />
          ) : (
            <Gone title="This position is gone" message="It was removed from your history." />
          )
        }
      </Loaded>
    </Screen>
  );
}
