import { GPX_CREATOR } from '../../exports/gpx';
import { readNumber } from '../values/numbers';
import { readTime } from '../values/times';
import type { FileReading, XmlFormat, XmlReader } from './format';

const isPoint = (name: string | undefined): boolean => name === 'trkpt' || name === 'wpt' || name === 'rtept';

export const gpx: XmlFormat = {
  name: 'GPX',
  root: 'gpx',
  reader(sink): XmlReader {
    let point: FileReading | null = null;
    // The waypoints of our own export repeat points of its tracks, and make no track of their own.
    let ours = false;
    let recordings = 0;
    let recording = '';
    return {
      open(name, attributes): void {
        if (name === 'gpx') ours = attributes.creator === GPX_CREATOR;
        else if (isPoint(name) && !(ours && name === 'wpt'))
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
