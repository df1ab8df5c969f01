/** What can be wrong with a file. Each message follows the file's name. */
import { InputError } from '../../input-error';
import { IMPORT_LIMITS as LIMITS } from '../limits';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

/** A file that holds no locations at all. In an archive, as Takeout makes them, it is passed over. */
export class NoLocations extends InputError {}

/** A file that is none of ours. It says less about an archive than any other fault does. */
export class UnknownFormat extends NoLocations {}

const KNOWN =
  'a Google Timeline export, or a GPX, KML, KMZ, GeoJSON or OwnTracks file, or a UTF-8 CSV file with latitude, longitude and time columns';

export const faults = {
  empty: (): InputError => new NoLocations('is empty. Export or download it again.'),
  noLocations: (): InputError => new NoLocations('holds no locations.'),
  unknown: (start?: string): InputError =>
    new UnknownFormat(
      `${start ? `starts with “${start}”, and ` : ''}is not in a format that can be imported. Choose ${KNOWN}.`,
    ),
  notUtf8: (): InputError => new UnknownFormat('is not UTF-8 text. Save it as UTF-8, and choose it again.'),
  nothingInArchive: (): InputError => new UnknownFormat(`holds no file with locations. Choose ${KNOWN}.`),
  backup: (): InputError =>
    new InputError('is a backup of this app. To restore it, choose it by itself, unpacked.'),
  unreadable: (): InputError =>
    new InputError('could not be read. Save it to this device, and choose it again.'),
  cutOff: (): InputError => new InputError('is cut off before its end. Export or download it again.'),
  damaged: (detail: string): InputError =>
    new InputError(`is damaged: ${detail}. Export or download it again.`),
  locked: (): InputError =>
    new InputError('is protected by a password. Unpack it first, and choose the files inside.'),
  oddlyPacked: (): InputError =>
    new InputError('is packed in an unusual way. Unpack it first, and choose the files inside.'),
  tooLarge: (): InputError =>
    new InputError(`is larger than ${LIMITS.fileBytes / 2 ** 30} GB. Split it by year.`),
  tooManyPoints: (): InputError =>
    new InputError(
      `takes this import past ${LIMITS.points / 1e6} million points. Import a few years at a time.`,
    ),
  tooManyTracks: (): InputError =>
    new InputError(`takes this import past ${LIMITS.tracks / 1e3} thousand tracks. Import fewer at a time.`),
  tooDeep: (): InputError => new InputError(`is nested more than ${LIMITS.nesting} levels deep.`),
  valueTooLong: (): InputError =>
    new InputError(`holds a single value longer than ${megabytes(LIMITS.valueBytes)}.`),
  lineTooLong: (): InputError =>
    new InputError(`holds a single line longer than ${megabytes(LIMITS.lineBytes)}.`),
  entryTooLarge: (): InputError =>
    new InputError(`holds a single entry of more than ${LIMITS.entryValues / 1e6} million values.`),
  tooManyEntries: (): InputError =>
    new InputError(
      `holds more than ${LIMITS.zipEntries / 1e3} thousand files. Unpack it, and choose those with locations.`,
    ),
  innerArchive: (): InputError =>
    new InputError(
      `is an archive more than ${LIMITS.zipDepth} deep, or of more than ${megabytes(LIMITS.innerZipBytes)}, inside another. Unpack that first.`,
    ),
  expandsTooFar: (): InputError =>
    new InputError(
      `unpacks to more than ${LIMITS.zipExpansion} times its size, which no location history does.`,
    ),
};
