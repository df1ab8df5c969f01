import type { Reading } from '../../fixes/reading';
import { readNumber } from '../values/numbers';
import { readTime } from '../values/times';
import type { XmlFormat, XmlReader } from './format';

const isPoint = (name: string | undefined): boolean => name === 'trkpt' || name === 'wpt' || name === 'rtept';

export const gpx: XmlFormat = {
  name: 'GPX',
  root: 'gpx',
  reader(sink): XmlReader {
    let point: Reading | null = null;
    let recordings = 0;
    let recording = '';
    return {
      open(name, attributes): void {
        if (isPoint(name))
          point = { lat: readNumber(attributes.lat), lon: readNumber(attributes.lon), time: null };
        else if (name === 'trk' || name === 'rte') recording = String(++recordings);
      },
      close(name, text, parent): void {
        if (!point) return;
        if (isPoint(name)) {
          sink.add(point, name === 'wpt' ? '' : recording);
          point = null;
        } else if (name === 'time' && isPoint(parent)) Object.assign(point, readTime(text));
        else if (name === 'ele' && isPoint(parent)) point.altitudeM = readNumber(text);
        else if (name === 'speed') point.speedMps = readNumber(text);
        else if (name === 'hacc' || name === 'accuracy') point.accuracyM = readNumber(text);
        else if (name === 'vacc') point.verticalAccuracyM = readNumber(text);
      },
    };
  },
};
