import type { Place, PlaceLookup } from '@milestones/atlas/atlas';
import { distanceKm } from '@milestones/atlas/distance';

const RANGE_KM = 50;

function town(
  name: string,
  [lat, lon]: [number, number],
  countryCode: string,
  country: string,
  state?: string,
): Place {
  return {
    lat,
    lon,
    name,
    city: name,
    state: state ?? null,
    country,
    countryCode,
    kind: 'town',
    elevationM: null,
  };
}

const PLACES: readonly Place[] = [
  town('Boulder', [40.015, -105.2705], 'US', 'United States', 'Colorado'),
  town('Denver', [39.7392, -104.9847], 'US', 'United States', 'Colorado'),
  town('Fort Collins', [40.5853, -105.0844], 'US', 'United States', 'Colorado'),
  town('Cheyenne', [41.14, -104.8202], 'US', 'United States', 'Wyoming'),
  town('Paris', [48.8534, 2.3488], 'FR', 'France'),
  { ...town('Paris', [48.8584, 2.2945], 'FR', 'France'), name: 'Tour Eiffel', kind: 'landmark' },
  town('Reykjavík', [64.1355, -21.8954], 'IS', 'Iceland'),
  town('Sydney', [-33.8679, 151.2073], 'AU', 'Australia'),
  town('Tokyo', [35.6895, 139.6917], 'JP', 'Japan'),
];

/** A gazetteer of a few fixed places, for tests of the rules. */
export function createPlaceLookup(places: readonly Place[] = PLACES): PlaceLookup {
  return {
    async search(text, limit) {
      const prefix = text.trim().toLowerCase();
      return prefix ? places.filter(({ name }) => name.toLowerCase().startsWith(prefix)).slice(0, limit) : [];
    },
    async reverse(lat, lon) {
      const away = (place: Place): number => distanceKm(lat, lon, place.lat, place.lon);
      return places.filter((place) => away(place) <= RANGE_KM).sort((a, b) => away(a) - away(b))[0] ?? null;
    },
    async townsIn({ south, west, north, east }, limit) {
      const spans = (lon: number): boolean =>
        west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
      return places
        .filter(({ kind, lat, lon }) => kind === 'town' && lat >= south && lat <= north && spans(lon))
        .slice(0, limit);
    },
    wellKnown: async () => places,
  };
}
