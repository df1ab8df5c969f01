import type { RegionLevel } from '@milestones/atlas/atlas';
import type { Period } from './time/period';

export const LINK_PREFIX = 'milestones://';

/** Every place in the app that a notification or a widget can open. */
export const links = {
  records: (): string => `${LINK_PREFIX}records`,
  record: (eventId: string): string => `${LINK_PREFIX}record/${eventId}`,
  regions: (): string => `${LINK_PREFIX}regions`,
  region: (level: RegionLevel, code: string): string => `${LINK_PREFIX}regions?level=${level}&code=${code}`,
  history: (period: Period): string => `${LINK_PREFIX}history?period=${period}`,
  year: (year: number): string => `${LINK_PREFIX}year/${year}`,
};
