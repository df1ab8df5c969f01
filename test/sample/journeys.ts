import { AT_HOME, homeAirport } from './home';
import type { Stop } from './itinerary';

export interface Journey {
  name: string;
  shows: string;
  stops: Stop[];
}

/** Short journeys that the preview plays fix by fix. */
export const JOURNEYS: Journey[] = [
  {
    name: 'Rockies road trip',
    shows: 'A summit and three states',
    stops: [
      AT_HOME,
      ['road', 'Pikes Peak', 38.8405, -105.0442, 4302],
      ['road', 'Moab', 38.5733, -109.5498, 1227, 1],
      ['road', 'Old Faithful', 44.4605, -110.8281, 2240],
    ],
  },
  {
    name: 'Flight to Iceland',
    shows: 'Nothing counts in the air',
    stops: [
      homeAirport('road'),
      ['air', 'Keflavík Airport', 63.985, -22.6056, 52],
      ['road', 'Reykjavík', 64.1417, -21.9266, 38, 1],
      ['road', 'Akureyri', 65.6835, -18.0878, 10],
    ],
  },
];
