import type { Units } from '../settings/settings';

export interface Unit {
  symbol: string;
  /** In metres for altitudes, and in kilometres for distances. */
  size: number;
}

export const UNITS: Record<Units, { altitude: Unit; distance: Unit }> = {
  metric: { altitude: { symbol: 'm', size: 1 }, distance: { symbol: 'km', size: 1 } },
  imperial: { altitude: { symbol: 'ft', size: 0.3048 }, distance: { symbol: 'mi', size: 1.609344 } },
};
