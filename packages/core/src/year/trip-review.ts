import { distanceKm, type Position } from '@milestones/atlas/distance';
import type { Journal } from '../journal';
import type { PhotoSubject } from '../photos/cover';
import type { TripDetail } from '../trips/trips';
import { albumSubjects } from './album';
import { readRegionsTravelled, type RegionsTravelled } from './regions-travelled';

export interface TripReview {
  trip: TripDetail;
  /** The part of it worth a map: a layover half a world away would shrink the rest to a dot. */
  focus: Position[];
  /** Its countries are in the order entered. */
  regions: RegionsTravelled;
  photoSubjects: PhotoSubject[];
}

const AIRPORT_KM = 5;
const FLIGHT_KM = 500;

function afterLayover(route: Position[]): Position[] {
  const kms = route.map(({ lat, lon }) => distanceKm(route[0].lat, route[0].lon, lat, lon));
  const left = kms.findIndex((km) => km > AIRPORT_KM);
  return left > 0 && kms[left] > FLIGHT_KM ? route.slice(left) : [...route];
}

export async function readTripReview(journal: Journal, tripId: string): Promise<TripReview | null> {
  const trip = await journal.trips.get(tripId);
  if (!trip) return null;
  const travelled = await readRegionsTravelled(journal.regions, trip);
  // Its first and last dates were partly spent at home, whose country is not the trip's.
  const countries = trip.countries.flatMap((code) =>
    travelled.countries.filter(({ region }) => region.code === code),
  );
  return {
    trip,
    focus: [trip.centre, ...trip.photoSpots, ...afterLayover(afterLayover(trip.route).reverse())],
    regions: { ...travelled, countries },
    photoSubjects: await albumSubjects(journal.ledger.db, trip.records, trip.photoSpots),
  };
}
