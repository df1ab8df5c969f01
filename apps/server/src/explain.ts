import type { z } from 'zod';

/** The first thing wrong with a value, in one line. `whole` names the value itself. */
export function explain(error: z.ZodError, whole: string): string {
  const [{ path, message }] = error.issues;
  return `${path.join('.') || whole}: ${message.slice(0, 200)}`;
}
