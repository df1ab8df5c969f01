import { z } from 'zod';

/**
 * A hybrid logical time in hex: 12 digits of milliseconds, 4 of a counter and 12 of the device id.
 * Stamps order as plain strings.
 */
export const stampSchema = z.string().regex(/^[0-9a-f]{28}$/);

export type Stamp = z.infer<typeof stampSchema>;
