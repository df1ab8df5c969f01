import { dateOfDay, utcDay, type LocalDate } from '@milestones/core/time/local-time';
import { Button } from '@milestones/ui/components/button';
import { Sheet } from '@milestones/ui/components/sheet';
import type { DatePickerProps } from '@milestones/ui/root';
import { useColors } from '@milestones/ui/theme/theme';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Calendar {
  value: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
}

// The library deals in instants. In UTC they name the same day wherever the phone has travelled to.
const calendarAt = (date: LocalDate, onPick: (date: LocalDate) => void): Calendar => ({
  value: new Date(`${date}T12:00:00Z`),
  timeZoneName: 'UTC',
  onValueChange: (_, picked) => onPick(dateOfDay(utcDay(picked.getTime()))),
});

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

/** Android's, which is a dialog of its own. */
export const DateDialog = ({ value, onPick, children }: DatePickerProps): ReactNode =>
  children(() => DateTimePickerAndroid.open(calendarAt(value, onPick)));

/** iOS's, which is a view. It reports every turn of its month and year wheels, so a button says when to stop. */
export function DateSheet({ label, value, onPick, children }: DatePickerProps): ReactNode {
  const { accent } = useColors();
  const [shown, setShown] = useState<LocalDate | null>(null);

  function pick(date: LocalDate): void {
    setShown(null);
    onPick(date);
  }

  return (
    <>
      {children(() => setShown(value))}
      {shown && (
        <Sheet
          flush
          title={label}
          onClose={() => setShown(null)}
          footer={<Button label="Done" onPress={() => pick(shown)} />}
        >
          <DateTimePicker
            {...calendarAt(shown, setShown)}
            display="inline"
            accentColor={accent}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}
