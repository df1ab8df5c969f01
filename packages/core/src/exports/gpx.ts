import type { Spot } from '../fixes/spot';
import { HOUR_MS } from '../time/local-time';
import type { ExportJob } from './export-job';
import { writeMilestones, writePositions, type Milestone } from './exported-points';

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

const waypoint = ({ type, title, spot, event }: Milestone): string =>
  point(
    'wpt',
    spot,
    element('name', spot.placeName ? `${title}: ${spot.placeName}` : title) +
      element('desc', event?.note) +
      element('type', type),
  );

export async function writeGpx(job: ExportJob): Promise<void> {
  const last = { track: null as string | null, takenAt: 0 };
  const closeTrack = (): string => (last.track === null ? '' : '</trkseg></trk>\n');

  function trackPoint(spot: Spot & { track: string }): string {
    let before = spot.takenAt - last.takenAt > LONGEST_GAP_MS ? '</trkseg><trkseg>\n' : '';
    if (spot.track !== last.track) before = `${closeTrack()}<trk><src>${spot.source}</src><trkseg>\n`;
    last.track = spot.track;
    last.takenAt = spot.takenAt;
    return before + point('trkpt', spot);
  }

  await job.write(
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
      '<gpx version="1.1" creator="Location Milestone Tracker" xmlns="http://www.topografix.com/GPX/1/1">\n',
  );
  await writeMilestones(job, (milestones) => milestones.map(waypoint).join(''));
  await writePositions(job, (spots) => spots.map(trackPoint).join(''));
  await job.write(`${closeTrack()}</gpx>\n`);
}
