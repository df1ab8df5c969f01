import type { Stop } from './itinerary';

/** By the day of leaving. Each starts and ends with the drive from and to home. */
export const ROAD_TRIPS: Record<string, Stop[]> = {
  '2017-03-18': [
    ['road', 'Moab', 38.5733, -109.5498, 1227, 2],
    ['road', 'Monument Valley', 36.983, -110.112, 1696, 1],
    ['road', 'Grand Canyon', 36.0544, -112.1401, 2100, 2],
    ['road', 'Santa Fe', 35.687, -105.9378, 2194, 2],
  ],
  '2017-07-15': [
    ['road', 'Estes Park', 40.3772, -105.5217, 2293, 1],
    ['road', 'Trail Ridge Road', 40.4411, -105.7544, 3595],
  ],
  '2018-06-09': [
    ['road', 'Jackson', 43.4799, -110.7624, 1901, 2],
    ['road', 'Old Faithful', 44.4605, -110.8281, 2240, 2],
    ['road', 'Billings', 45.7833, -108.5007, 952, 1],
    ['road', 'Mount Rushmore', 43.8791, -103.4591, 1600, 1],
    ['road', 'Scottsbluff', 41.8666, -103.6672, 1186],
  ],
  '2020-08-14': [
    ['road', 'Breckenridge', 39.4817, -106.0384, 2926, 1],
    ['road', 'Quandary trailhead', 39.3854, -106.062, 3310],
    ['foot', 'Quandary Peak', 39.3973, -106.1064, 4348],
    ['foot', 'Quandary trailhead', 39.3854, -106.062, 3310],
  ],
  '2020-10-02': [
    ['road', 'Great Sand Dunes', 37.7329, -105.5121, 2490, 2],
    ['road', 'Taos', 36.4072, -105.5731, 2124, 2],
  ],
  '2021-05-22': [
    ['road', 'Salt Lake City', 40.7608, -111.891, 1288, 1],
    ['road', 'Boise', 43.615, -116.2023, 824, 1],
    ['road', 'Portland', 45.5152, -122.6784, 15, 2],
    ['road', 'Seattle', 47.6062, -122.3321, 56, 3],
    ['road', 'Lake McDonald', 48.6174, -113.8791, 965, 3],
    ['road', 'Sheridan', 44.7972, -106.9562, 1141, 1],
  ],
  '2022-04-09': [
    ['road', 'Wichita', 37.6872, -97.3301, 397, 1],
    ['road', 'Memphis', 35.1495, -90.049, 79, 2],
    ['road', 'New Orleans', 29.9584, -90.0644, 2, 3],
    ['road', 'Austin', 30.2672, -97.7431, 149, 2],
    ['road', 'Amarillo', 35.222, -101.8313, 1099, 1],
  ],
  '2025-09-05': [
    ['road', 'Leadville', 39.2508, -106.2925, 3094, 1],
    ['road', 'Elbert trailhead', 39.1517, -106.4122, 3060],
    ['foot', 'Mount Elbert', 39.1178, -106.4454, 4401],
    ['foot', 'Elbert trailhead', 39.1517, -106.4122, 3060],
    ['road', 'Aspen', 39.1911, -106.8175, 2405, 1],
  ],
};
