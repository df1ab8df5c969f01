import type { Stop } from './itinerary';

export const HOME = { lat: 40.015, lon: -105.2705, label: 'Boulder' };

export const AT_HOME: Stop = ['road', HOME.label, HOME.lat, HOME.lon, 1624];

export const homeAirport = (way: Stop[0]): Stop => [way, 'Denver Airport', 39.8561, -104.6737, 1655];
