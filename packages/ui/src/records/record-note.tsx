import type { RecordEvent } from '@milestones/core/records/records';
import { LIMITS } from '@milestones/protocol/limits';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '../components/field';
import { FormSheet } from '../components/form-sheet';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg } });

export function RecordNote({ event }: { event: RecordEvent }): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <Section title="Your note">
      {event.note ? (
        <Text selectable style={styles.note}>
          {event.note}
        </Text>
      ) : null}
      <Row
        icon={PenLine}
        tone="accent"
        title={event.note ? 'Edit note' : 'Add a note'}
        onPress={() => setEditing(true)}
      />
      {editing && <NoteSheet event={event} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function NoteSheet({ event, onClose }: { event: RecordEvent; onClose: () => void }): ReactElement {
  const { records } = useApp();
  const format = useFormat();
  const [opened] = useState(event.note ?? '');
  const [note, setNote] = useState(opened);
  const save = useAction(() => records.setNote(event.id, note).then(onClose), ['note']);
  const nearLimit = note.length > LIMITS.noteLength * 0.9;
  return (
    <FormSheet
      title={opened ? 'Edit note' : 'Add a note'}
      changed={note !== opened}
      save={save}
      onClose={onClose}
    >
      <Field
        label="Note"
        multiline
        autoFocus
        placeholder="Who was there, and what was it like?"
        value={note}
        onChangeText={setNote}
        hint={
          nearLimit
            ? `${format.number(note.length)} of ${format.number(LIMITS.noteLength)} characters`
            : undefined
        }
        {...save.field('note')}
      />
    </FormSheet>
  );
}
