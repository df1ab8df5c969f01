import { NoLocations } from '../parsers/faults';
import type { JsonFormat } from './format';

/** Takeout's Saved Places.json and Reviews.json: GeoJSON, dated when each was saved, often from far away. */
export const googlePlaces: JsonFormat = {
  name: 'Google Maps places',
  recognises: ({ properties }) =>
    (properties?.google_maps_url ?? properties?.['Google Maps URL']) !== undefined,
  read(): void {
    throw new NoLocations(
      'holds places that you saved or reviewed in Google Maps, but not when you were there. Export your Timeline instead.',
    );
  },
};
