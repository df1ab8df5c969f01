import { readObject } from '../values/columns';
import type { JsonFormat } from './format';

/** Any list of objects that name a latitude, a longitude and a time, as Polarsteps and OwnTracks export. */
export const jsonPoints: JsonFormat = {
  name: 'JSON points',
  // OwnTracks also lists the regions that it watches, dated when they were drawn.
  recognises: (entry) => (entry._type as unknown) !== 'waypoint' && readObject(entry).positioned,
  read(entry, sink): void {
    const { reading, device } = readObject(entry);
    sink.add(reading, device);
  },
};
