import { KM_PER_DEGREE, distanceKm, type Position } from '@milestones/atlas/distance';
import { geoInterpolate } from 'd3-geo';

export interface Airfield extends Position {
  elevationM: number;
}

/** Where a passenger is in one second. */
export interface Moment extends Position {
  time: number;
  altitudeM: number;
  speedMps: number;
  /** Above the nearer of the two airports. */
  heightM: number;
}

const CRUISE_M = 11_000;
const HOLD_KM = 45;
const FINAL_KM = 15;
const TURN_KM = 2;
const LAP_SECONDS = 300;

/** A flight from gate to gate, second by second: a wait, the climb, laps in a holding pattern, and a final turn. */
export function airliner(
  from: Airfield,
  to: Airfield,
  start: number,
  { waitMinutes, holdLaps }: { waitMinutes: number; holdLaps: number },
): Moment[] {
  const length = distanceKm(from.lat, from.lon, to.lat, to.lon);
  const pointAt = geoInterpolate([from.lon, from.lat], [to.lon, to.lat]);
  const moments: Moment[] = [];

  function add(km: number, northKm: number, kmh: number, altitudeM: number): void {
    const [lon, lat] = pointAt(km / length);
    moments.push({
      lat: lat + northKm / KM_PER_DEGREE,
      lon,
      time: start + moments.length * 1000,
      altitudeM,
      speedMps: kmh / 3.6,
      heightM: altitudeM - (km < length / 2 ? from : to).elevationM,
    });
  }

  for (let second = 0; second < waitMinutes * 60; second++) add(0, 1.5, 0, from.elevationM);
  for (let second = 300; second > 0; second--) add(0, second / 200, 18, from.elevationM);
  // It flies past the airport, and turns back to land.
  const flown = length + 2 * FINAL_KM + Math.PI * TURN_KM;
  for (let km = 0, held = 0; km < flown;) {
    const left = flown - km;
    const kmh = Math.min(880, 270 + km * 6, 240 + left * 3.5);
    const altitudeM = Math.min(CRUISE_M, from.elevationM + km * 75, to.elevationM + left * 52);
    const toTurn = Math.max(0, Math.min(Math.PI, (left - FINAL_KM) / TURN_KM));
    const along = Math.min(km, length + Math.min(left, FINAL_KM)) + TURN_KM * Math.sin(toTurn);
    const north = Math.min(km / 10, TURN_KM * (1 - Math.cos(toTurn)));
    if (left < HOLD_KM && held < holdLaps * LAP_SECONDS) {
      const turn = (2 * Math.PI * ++held) / LAP_SECONDS;
      add(along + 5 * Math.sin(turn), north + 5 - 5 * Math.cos(turn), kmh, altitudeM);
    } else {
      add(along, north, kmh, altitudeM);
      km += kmh / 3600;
    }
  }
  for (let second = 0; second < 300; second++) add(length, second / 200, 18, to.elevationM);
  for (let second = 0; second < 2400; second++) add(length, 1.5, 0, to.elevationM);
  return moments;
}
