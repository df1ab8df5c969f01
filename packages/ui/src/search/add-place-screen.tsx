import type { Place } from '@milestones/atlas/atlas';
import type { News } from '@milestones/core/ledger/ledger';
import type { Format } from '@milestones/core/text/format';
import { listOf } from '@milestones/core/text/list';
import type { LocalDate } from '@milestones/core/time/local-time';
import { useState, type ReactElement } from 'react';
import { AltitudeField, useAltitudeInput } from '../components/altitude-field';
import { Button } from '../components/button';
import { DateField, requireDate } from '../components/date-field';
import { Screen } from '../components/screen';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useLeaveGuard } from '../state/discard';
import { useFormat } from '../state/format';
import { useToast } from '../state/overlays';
import { useToday } from '../state/today';
import { ChosenPlace } from './chosen-place';
import { PlaceSearch } from './place-search';
import { surroundings } from './place-words';

const TITLE = 'Add a place';

function outcome({ records, regions }: News, format: Format): string {
  const gains = [
    records.length > 0 && format.count(records.length, 'new record'),
    regions.length > 0 && `a first visit to ${listOf(regions.map(({ region }) => region.name))}`,
  ].filter(Boolean);
  return gains.length > 0 ? `: ${gains.join(', and ')}` : '. Your current records stand.';
}

export function AddPlaceScreen(): ReactElement {
  const { fixes } = useApp();
  const format = useFormat();
  const toast = useToast();
  const [opened] = useState(useToday());
  const [place, setPlace] = useState<Place | null>(null);
  const [date, setDate] = useState<LocalDate | null>(opened);
  const altitude = useAltitudeInput(place?.elevationM ?? null);
  const leave = useLeaveGuard(date !== opened || altitude.changed);

  const save = useAction(
    async ({ lat, lon, name, kind }: Place) => {
      const news = await fixes.addByHand({
        lat,
        lon,
        date: requireDate(date, 'date'),
        altitudeM: altitude.read('altitudeM'),
        // Coordinates are no name, and the atlas may have one for them.
        placeName: kind === 'coordinates' ? undefined : name,
      });
      toast.show(`${name} added${outcome(news, format)}`, news.undo);
      leave();
    },
    ['date', 'altitudeM'],
  );

  if (!place) {
    return (
      <Screen title={TITLE}>
        <PlaceSearch autoFocus onChoose={setPlace}>
          <Text tone="muted">
            Somewhere you’ve been: a town, a summit, a national park, a landmark or an airport’s code. Search
            works offline.
          </Text>
        </PlaceSearch>
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save place" busy={save.busy} onPress={() => save.run(place)} />}
    >
      <ChosenPlace
        position={place}
        name={place.name}
        detail={surroundings(place)}
        onChange={() => setPlace(null)}
      />
      <DateField label="Date" value={date} onChange={setDate} {...save.field('date')} />
      <AltitudeField input={altitude} hint="Optional. Above sea level" {...save.field('altitudeM')} />
    </Screen>
  );
}
