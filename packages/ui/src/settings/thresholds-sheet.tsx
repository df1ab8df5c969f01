import { InputError } from '@milestones/core/input-error';
import type { Thresholds } from '@milestones/core/records/kinds';
import { parseDegrees } from '@milestones/core/text/parse-number';
import { useState, type ReactElement } from 'react';
import { AltitudeField, useAltitudeInput } from '../components/altitude-field';
import { Field } from '../components/field';
import { FormSheet } from '../components/form-sheet';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { inField } from '../state/failure';
import { useFormat } from '../state/format';
import { useSettings } from '../state/settings';

const ANGLES = [
  { field: 'thresholdLatDeg', label: 'Latitude', hint: 'For northernmost and southernmost' },
  { field: 'thresholdLonDeg', label: 'Longitude', hint: 'For easternmost and westernmost' },
] as const;
const ALTITUDE = 'thresholdAltM';
const TENTH_OF_A_DEGREE_KM = 11.1;

export function ThresholdsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settings } = useApp();
  const current = useSettings();
  const format = useFormat();
  const [typed, setTyped] = useState<Partial<Record<keyof Thresholds, string>>>({});
  const altitude = useAltitudeInput(current[ALTITUDE]);

  const save = useAction(async () => {
    const changes: Partial<Thresholds> = {};
    for (const { field } of ANGLES) {
      const text = typed[field];
      if (text !== undefined) changes[field] = inField(field, () => parseDegrees(text));
    }
    const metres = altitude.read(ALTITUDE);
    if (metres === null) throw new InputError('Enter a height.', ALTITUDE);
    if (altitude.changed) changes[ALTITUDE] = metres;
    await settings.update(changes);
    onClose();
  }, [...ANGLES.map(({ field }) => field), ALTITUDE]);

  return (
    <FormSheet
      title="Thresholds"
      changed={altitude.changed || Object.keys(typed).length > 0}
      save={save}
      onClose={onClose}
    >
      <Text tone="muted">
        How far past a record you must go to set a new one. {format.number(0.1, 1)}° of latitude is{' '}
        {format.distance(TENTH_OF_A_DEGREE_KM)}. The records you have now stay.
      </Text>
      {ANGLES.map(({ field, ...words }) => (
        <Field
          key={field}
          {...words}
          unit="degrees"
          inputMode="decimal"
          maxLength={30}
          value={typed[field] ?? format.number(current[field], 4)}
          onChangeText={(text) => setTyped({ ...typed, [field]: text })}
          {...save.field(field)}
        />
      ))}
      <AltitudeField input={altitude} hint="For highest" {...save.field(ALTITUDE)} />
    </FormSheet>
  );
}
