import type { Format } from '@milestones/core/text/format';
import { createProvided } from './provided';

/** Numbers, dates and places in the device's locale and the user's units. */
export const [FormatContext, useFormat] = createProvided<Format>('Formatting');
