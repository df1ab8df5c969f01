import type { Reading } from '@milestones/core/fixes/reading';
import { eachChunk, fileInMemory } from '@milestones/core/imports/chunks';
import { gpx } from '@milestones/core/imports/formats/gpx';
import { openXml } from '@milestones/core/imports/parsers/xml';

const EARLIEST_GPS_TIME = Date.UTC(1980, 0, 1);

/** The points of a file that have a time, earliest first. Rejects with a message for the user. */
export async function readGpx(file: File, now: number): Promise<Reading[]> {
  const points: Reading[] = [];
  const parser = openXml([gpx], {
    add: (point) => void points.push(point),
    addEach: (count, make) => {
      for (let index = 0; index < count; index++) points.push(make(index));
    },
    flight: () => undefined,
  });
  try {
    await eachChunk(fileInMemory(file.name, new Uint8Array(await file.arrayBuffer())), (bytes) =>
      parser.write(bytes),
    );
    parser.end();
  } catch (cause) {
    throw new Error(`${file.name} ${(cause as Error).message}`, { cause });
  }

  const dated = points.filter(({ time }) => time !== null && time >= EARLIEST_GPS_TIME);
  if (dated.length === 0)
    throw new Error(`${file.name} has no points with a usable time, so it cannot be played.`);
  dated.sort((a, b) => Number(a.time) - Number(b.time));
  if (Number(dated[0].time) > now)
    throw new Error(`${file.name} starts in the phone’s future. Set the clock forward first.`);
  return dated;
}
