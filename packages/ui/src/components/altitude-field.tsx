import { parseAltitude } from '@milestones/core/text/parse-number';
import { UNITS } from '@milestones/core/text/units';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { FieldError } from '../state/action';
import { inField } from '../state/failure';
import { useSettings } from '../state/settings';
import { Field } from './field';

interface AltitudeInput {
  text: string;
  setText: (text: string) => void;
  changed: boolean;
  /** In metres, or null where blank. Throws an `InputError` about `field`. */
  read: (field: string) => number | null;
}

/** The text of an altitude in the user's units. Left alone it gives the first value back, unrounded. */
export function useAltitudeInput(firstM: number | null): AltitudeInput {
  const { units } = useSettings();
  const firstText = firstM === null ? '' : String(Math.round(firstM / UNITS[units].altitude.size));
  const [typed, setText] = useState<string>();
  const text = typed ?? firstText;
  const changed = text !== firstText;
  function read(field: string): number | null {
    if (!changed) return firstM;
    return text.trim() ? inField(field, () => parseAltitude(text, units)) : null;
  }
  return { text, setText, changed, read };
}

interface Props extends FieldError {
  input: AltitudeInput;
  hint: string;
}

export function AltitudeField({ input, ...messages }: Props): ReactElement {
  const { units } = useSettings();
  return (
    <Field
      label="Altitude"
      value={input.text}
      onChangeText={input.setText}
      unit={UNITS[units].altitude.symbol}
      // The plain number pad has no minus sign, and the Dead Sea needs one.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      maxLength={30}
      {...messages}
    />
  );
}
