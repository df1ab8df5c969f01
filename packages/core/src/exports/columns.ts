import { MINUTE_MS, type LocalTime } from '../time/local-time';
import type { Point } from './exported-points';

/** Such as 2024-05-01T14:30:00+05:45. */
function withOffset({ takenAt, utcOffsetMin }: LocalTime): string {
  const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  const minutes = Math.abs(utcOffsetMin);
  const wallTime = new Date(takenAt + utcOffsetMin * MINUTE_MS).toISOString().replace(/(\.000)?Z/, '');
  return `${wallTime}${utcOffsetMin < 0 ? '-' : '+'}${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

type Column = (point: Point) => string | number | null | undefined;

/** The columns of a CSV row, and the properties of a GeoJSON feature. */
export const COLUMNS: readonly [name: string, valueOf: Column][] = Object.entries<Column>({
  type: ({ milestone }) => milestone?.type ?? 'position',
  title: ({ milestone }) => milestone?.title,
  standing: ({ milestone }) => milestone?.event?.standing,
  time: ({ spot }) => withOffset(spot),
  latitude: ({ spot }) => spot.lat,
  longitude: ({ spot }) => spot.lon,
  altitude: ({ spot }) => spot.altitudeM,
  accuracy: ({ spot }) => spot.accuracyM,
  // Other fixes have a name only if they happen to have been shown, which would make two exports differ.
  place: ({ spot, milestone }) => milestone && spot.placeName,
  country: ({ spot }) => spot.country,
  us_state: ({ spot }) => spot.usState,
  continent: ({ spot }) => spot.continent,
  source: ({ spot }) => spot.source,
  track_id: ({ track }) => track,
  note: ({ milestone }) => milestone?.event?.note,
});
