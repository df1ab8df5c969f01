import type { Spot } from '../fixes/spot';
import { HOUR_MS } from '../time/local-time';
import type { ExportJob } from './export-job';
import { writePoints, type Point } from './exported-points';

export const GPX_CREATOR = 'Location Milestone Tracker';

/** Nothing is known of the way taken in a longer gap, so no line should be drawn across it. */
const LONGEST_GAP_MS = 2 * HOUR_MS;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML has no way to write most control characters, so those are dropped. */
const NOT_PLAIN = /[&<>]|[^\t\n\r -\ufffd]/g;

const element = (name: string, text: string | null | undefined): string =>
  text ? `<${name}>${text.replace(NOT_PLAIN, (character) => ENTITIES[character] ?? '')}</${name}>` : '';

const point = (name: string, spot: Spot, details = ''): string =>
  `<${name} lat="${spot.lat.toFixed(7)}" lon="${spot.lon.toFixed(7)}">` +
  (spot.altitudeM === null ? '' : `<ele>${spot.altitudeM}</ele>`) +
  `<time>${new Date(spot.takenAt).toISOString()}</time>${details}</${name}>\n`;

export async function writeGpx(job: ExportJob): Promise<void> {
  let last: Point | undefined;
  const closeTrack = (): string => (last ? '</trkseg></trk>\n' : '');

  function textOf(next: Point): string {
    const { spot, track, milestone } = next;
    if (milestone) {
      const { type, title, event } = milestone;
      const name = spot.placeName ? `${title}: ${spot.placeName}` : title;
      return point('wpt', spot, element('name', name) + element('desc', event?.note) + element('type', type));
    }
    let before = '';
    if (track !== last?.track) before = `${closeTrack()}<trk><src>${spot.source}</src><trkseg>\n`;
    else if (spot.takenAt - last.spot.takenAt > LONGEST_GAP_MS) before = '</trkseg><trkseg>\n';
    last = next;
    return before + point('trkpt', spot);
  }

  await job.write(
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
      `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">\n`,
  );
  // Two devices that track at once would otherwise take turns, in tracks of one point each.
  await writePoints(job, (page) =>
    page
      .sort((a, b) => a.track - b.track)
      .map(textOf)
      .join(''),
  );
  await job.write(`${closeTrack()}</gpx>\n`);
}
