import { InputError } from '../input-error';

/** Text as it is stored: trimmed, and null where blank. Throws an `InputError` where it is too long. */
export function typedText(text: string | null, maxLength: number, field: string): string | null {
  const trimmed = text?.trim() ?? '';
  if (trimmed.length > maxLength) {
    throw new InputError(`That is ${trimmed.length} characters, and the most is ${maxLength}.`, field);
  }
  return trimmed || null;
}
