import type { PlaceLookup } from '@milestones/atlas/atlas';
import { distanceKm, type Position } from '@milestones/atlas/distance';
import type { Journal } from '../journal';
import type { PhotoSubject } from '../photos/cover';
import type { TripDetail } from '../trips/trips';
import { albumSubjects } from './album';
import { readRegionsTravelled, type RegionsTravelled } from './regions-travelled';

type NamedStop = Position & { name: string | null };

export interface TripReview {
  trip: TripDetail;
  /** The part of it worth a map: a layover half a world away would shrink the rest to a dot. */
  focus: Position[];
  /** The places to mark on that map, the main one first. */
  stops: NamedStop[];
  /** Its countries are in the order entered. */
  regions: RegionsTravelled;
  photoSubjects: PhotoSubject[];
}

const AIRPORT_KM = 5;
const FLIGHT_KM = 500;
/** Takes in a city's airport. */
const SAME_STOP_KM = 30;

function afterLayover(route: Position[]): Position[] {
  const kms = route.map(({ lat, lon }) => distanceKm(route[0].lat, route[0].lon, lat, lon));
  const left = kms.findIndex((km) => km > AIRPORT_KM);
  return left > 0 && kms[left] > FLIGHT_KM ? route.slice(left) : [...route];
}

/** Where most of it was spent, where its photos were taken, and its two ends. */
async function stopsOf(places: PlaceLookup, { centre, photoSpots, route }: TripDetail): Promise<NamedStop[]> {
  const stops: NamedStop[] = [];
  for (const { lat, lon } of [centre, ...photoSpots, ...route.slice(0, 1), ...route.slice(-1)]) {
    if (stops.some((stop) => distanceKm(stop.lat, stop.lon, lat, lon) < SAME_STOP_KM)) continue;
    const place = await places.reverse(lat, lon);
    stops.push({ lat, lon, name: place && (place.city ?? place.name) });
  }
  return stops;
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
    stops: await stopsOf(journal.atlas.places, trip),
    regions: { ...travelled, countries },
    photoSubjects: await albumSubjects(journal.ledger.db, trip.records, trip.photoSpots),
  };
}
