import type { Spot } from '../fixes/spot';
import type { ExportJob } from './export-job';
import { COLUMNS, writeMilestones, writePositions, type Milestone } from './exported-points';

const PROPERTIES = COLUMNS.filter(([name]) => !['latitude', 'longitude', 'altitude'].includes(name));

export async function writeGeoJson(job: ExportJob): Promise<void> {
  let written = 0;

  function feature(spot: Spot, milestone?: Milestone): string {
    const coordinates = spot.altitudeM === null ? [spot.lon, spot.lat] : [spot.lon, spot.lat, spot.altitudeM];
    const properties: Record<string, unknown> = {};
    for (const [name, valueOf] of PROPERTIES) properties[name] = valueOf(spot, milestone) ?? undefined;
    const separator = written++ > 0 ? ',\n' : '\n';
    return (
      separator + JSON.stringify({ type: 'Feature', geometry: { type: 'Point', coordinates }, properties })
    );
  }

  await job.write('{"type":"FeatureCollection","features":[');
  await writeMilestones(job, (milestones) =>
    milestones.map((milestone) => feature(milestone.spot, milestone)).join(''),
  );
  await writePositions(job, (spots) => spots.map((spot) => feature(spot)).join(''));
  await job.write('\n]}\n');
}
