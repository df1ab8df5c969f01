import { readObject } from '../values/columns';
import type { JsonFormat } from './format';

/** Any list of objects that name a latitude, a longitude and a time, as Polarsteps and OwnTracks export. */
export const jsonPoints: JsonFormat = {
  name: 'JSON points',
  recognises: (entry) => readObject(entry).positioned,
  read(entry, sink): void {
    const { reading, device } = readObject(entry);
    sink.add(reading, device);
  },
};
