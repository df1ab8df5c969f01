import { fileSource } from '@milestones/core/imports/files/file-source';
import { createImports } from '@milestones/core/imports/create-imports';
import type { Journal } from '@milestones/core/journal';
import { MINUTE_MS } from '@milestones/core/time/local-time';
import { along } from '../histories/legs';
import { ROME, SYDNEY, TROMSO } from '../histories/places';
import { fileOf } from '../stand-ins/files';

/** Long writes, by name, that a test and the process that it kills can both run. */
export const JOBS: Partial<Record<string, (journal: Journal) => Promise<unknown>>> = {
  'a change of home': (journal) => journal.settings.update({ home: { ...SYDNEY, label: 'Sydney' } }),

  async 'an import'(journal) {
    const drive = along(ROME, TROMSO, Date.UTC(2012, 5, 1), MINUTE_MS, () => ({ kmh: 70, altitudeM: 100 }));
    const rows = drive.map(({ lat, lon, time }) => `${lat},${lon},${new Date(time).toISOString()}`);
    const file = fileOf('drive.csv', ['lat,lon,time', ...rows].join('\n'));
    return (await createImports(journal).draft(fileSource([file]))).commit();
  },
};
