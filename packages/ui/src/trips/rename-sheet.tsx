import type { Trip } from '@milestones/core/trips/trips';
import { useState, type ReactElement } from 'react';
import { Field } from '../components/field';
import { FormSheet } from '../components/form-sheet';
import { useAction } from '../state/action';
import { useApp } from '../state/app';

export function RenameSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const { trips } = useApp();
  const [opened] = useState(trip.name);
  const [name, setName] = useState(opened);
  const save = useAction(() => trips.rename(trip.id, name).then(onClose), ['name']);
  const changed = name !== opened;
  return (
    <FormSheet title="Rename trip" changed={changed} save={save} onClose={onClose}>
      <Field
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => (changed ? save.run() : onClose())}
        hint={trip.renamed ? 'Leave it empty to name the trip after its places again.' : undefined}
        error={save.errorOf('name')}
      />
    </FormSheet>
  );
}
