import type { WallTime } from '../ports/notifications';
import { whenClocksShow, zoneOffsetMin } from './zones';

/** When the clocks of a zone show a time. */
export const instantOf = ({ year, month, day, hour }: WallTime, timeZone: string): number =>
  whenClocksShow(Date.UTC(year, month - 1, day, hour), (time) => zoneOffsetMin(timeZone, time)).takenAt;
