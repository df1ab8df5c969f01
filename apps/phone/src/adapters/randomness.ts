import type { Randomness } from '@milestones/core/ports/randomness';
import { randomUUID } from 'expo-crypto';

export const randomness: Randomness = { uuid: () => randomUUID().toLowerCase() };
