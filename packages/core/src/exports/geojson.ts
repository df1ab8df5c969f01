import { COLUMNS } from './columns';
import type { ExportJob } from './export-job';
import { writePoints, type Point } from './exported-points';

const PROPERTIES = COLUMNS.filter(([name]) => !['latitude', 'longitude', 'altitude'].includes(name));

export async function writeGeoJson(job: ExportJob): Promise<void> {
  let written = 0;

  function feature(point: Point): string {
    const { spot } = point;
    const coordinates = spot.altitudeM === null ? [spot.lon, spot.lat] : [spot.lon, spot.lat, spot.altitudeM];
    const properties: Record<string, unknown> = {};
    for (const [name, valueOf] of PROPERTIES) properties[name] = valueOf(point) ?? undefined;
    const separator = written++ > 0 ? ',\n' : '\n';
    return (
      separator + JSON.stringify({ type: 'Feature', geometry: { type: 'Point', coordinates }, properties })
    );
  }

  await job.write('{"type":"FeatureCollection","features":[');
  await writePoints(job, (page) => page.map(feature).join(''));
  await job.write('\n]}\n');
}
