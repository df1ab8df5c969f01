import type { Correction } from '@milestones/core/fixes/fixes';
import type { Spot } from '@milestones/core/fixes/spot';
import { localDate, type LocalDate } from '@milestones/core/time/local-time';
import { useState, type ReactElement } from 'react';
import { AltitudeField, useAltitudeInput } from '../components/altitude-field';
import { DateField, requireDate } from '../components/date-field';
import { Field } from '../components/field';
import { FormSheet } from '../components/form-sheet';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useToast } from '../state/overlays';

const FIELDS = ['placeName', 'date', 'altitudeM'] as const;

export function CorrectionSheet({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const { fixes } = useApp();
  const toast = useToast();
  const [before] = useState({ placeName: spot.placeName, date: localDate(spot), altitudeM: spot.altitudeM });
  const [name, setName] = useState(before.placeName ?? '');
  const [date, setDate] = useState<LocalDate | null>(before.date);
  const altitude = useAltitudeInput(before.altitudeM);

  const touched = {
    placeName: name !== (before.placeName ?? ''),
    date: date !== before.date,
    altitudeM: altitude.changed,
  };
  const changed = FIELDS.filter((field) => touched[field]);
  // Sending the others too would overwrite what another device has corrected.
  const correct = (values: Required<Correction>): Promise<void> =>
    fixes.correct(spot.fixId, Object.fromEntries(changed.map((field) => [field, values[field]])));

  const save = useAction(async () => {
    await correct({
      placeName: name.trim() || null,
      date: requireDate(date, 'date'),
      altitudeM: altitude.read('altitudeM'),
    });
    // A correction can cost the fix its record, and with it the screen that would put a slip right.
    toast.show('Details corrected', () => correct(before));
    onClose();
  }, FIELDS);

  return (
    <FormSheet title="Correct details" changed={changed.length > 0} save={save} onClose={onClose}>
      <Field
        label="Place name"
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        hint="Leave it blank for the name on the map"
        {...save.field('placeName')}
      />
      <DateField label="Date" value={date} onChange={setDate} {...save.field('date')} />
      <AltitudeField
        input={altitude}
        hint="Above sea level, or blank if not known"
        {...save.field('altitudeM')}
      />
    </FormSheet>
  );
}
