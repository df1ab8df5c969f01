/** What can be wrong with a file. Each message follows the file's name. */
import { InputError } from '../../input-error';
import { IMPORT_LIMITS } from '../limits';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

/** A file that holds no locations at all. Among others, as in a Takeout archive, it is passed over. */
export class NoLocations extends InputError {}

export const faults = {
  empty: (): Error => new NoLocations('is empty.'),
  unknown: (): Error =>
    new NoLocations(
      'is not in a format that can be imported. Choose a Google Timeline export, or a GPX, KML, KMZ, GeoJSON, CSV or OwnTracks file.',
    ),
  cutOff: (): Error => new InputError('is cut off before its end. Export or download it again.'),
  damaged: (detail: string): Error => new InputError(`is damaged (${detail}). Export or download it again.`),
  tooLarge: (): Error =>
    new InputError(`is larger than ${IMPORT_LIMITS.fileBytes / 2 ** 30} GB. Split it by year.`),
  tooDeep: (): Error => new InputError(`is nested more than ${IMPORT_LIMITS.nesting} levels deep.`),
  valueTooLong: (): Error =>
    new InputError(`holds a single value longer than ${megabytes(IMPORT_LIMITS.valueBytes)}.`),
};
