import type { Place } from '@milestones/atlas/atlas';
import { EARTH_RADIUS_KM, distanceKm, type Position } from '@milestones/atlas/distance';
import type { AccountSettings } from '../settings/settings';
import { KINDS, beats, type Kind, type KindRules } from './kinds';
import type { NextGoal } from './records';

const END_OF_THE_EARTH: Record<KindRules['measures'], number> = {
  latitude: 90,
  longitude: 180,
  altitude: 8849,
  distance: Math.PI * EARTH_RADIUS_KM,
};

export function nextGoal(
  record: { kind: Kind; value: number; spot: Position },
  settings: AccountSettings,
  wellKnown: readonly Place[],
): NextGoal | null {
  const rules = KINDS[record.kind];
  const threshold = rules.threshold(settings);
  if (!beats(END_OF_THE_EARTH[rules.measures], record.value, threshold)) return null;

  const start = settings.home ?? record.spot;
  let nearest: NextGoal['place'] = null;
  for (const place of wellKnown) {
    // A pole has no longitude.
    if (rules.measures === 'longitude' && Math.abs(place.lat) === 90) continue;
    const value = rules.value(place.lat, place.lon, place.elevationM ?? NaN, settings.home);
    if (!beats(value, record.value, threshold)) continue;
    const km = distanceKm(start.lat, start.lon, place.lat, place.lon);
    if (!nearest || km < nearest.distanceKm) nearest = { ...place, distanceKm: km, value };
  }
  return { value: record.value + threshold, place: nearest };
}
