/** Imports track files and photos into an empty history, as the app would, and prints what came of it. */
import type { RegionLevel } from '@milestones/atlas/atlas';
import { parseCoordinates } from '@milestones/atlas/parse-coordinates';
import { createImports } from '@milestones/core/imports/create-imports';
import { fileSource } from '@milestones/core/imports/files/file-source';
import type { ImportSource, Report } from '@milestones/core/imports/imports';
import { setAsideOf } from '@milestones/core/imports/reasons';
import { InputError } from '@milestones/core/input-error';
import type { Journal } from '@milestones/core/journal';
import { isPhotoFile, readPhotoFile } from '@milestones/core/photos/exif';
import type { ReadableFile } from '@milestones/core/ports/files';
import { byKind } from '@milestones/core/records/kinds';
import { fileOnDisk } from '@milestones/test/node/disk-file';
import { openTestJournal } from '@milestones/test/node/open-test-journal';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run -s replay -- [--home=LAT,LON] FILE...';

function photoSource(photos: readonly ReadableFile[]): ImportSource {
  return {
    source: 'photo',
    label: photos.length === 1 ? photos[0].name : `${photos.length} photos`,
    async read(stage): Promise<void> {
      for (const photo of photos) {
        const reading = await photo
          .read(0, photo.size)
          .then(readPhotoFile)
          .catch(() => null);
        if (reading) stage.add(reading);
        else stage.setAside('unreadable');
      }
    },
  };
}

async function sourcesOf(paths: readonly string[]): Promise<ImportSource[]> {
  const tracks: ReadableFile[] = [];
  const photos: ReadableFile[] = [];
  for (const path of paths) {
    const file = await fileOnDisk(path);
    (isPhotoFile(await file.read(0, 12)) ? photos : tracks).push(file);
  }
  return [
    ...(tracks.length > 0 ? [fileSource(tracks)] : []),
    ...(photos.length > 0 ? [photoSource(photos)] : []),
  ];
}

async function accept(journal: Journal, source: ImportSource): Promise<Report> {
  const draft = await createImports(journal).draft(source);
  const { report } = draft;
  if (!report.span) {
    const reasons = setAsideOf(report).map(({ label }) => label.toLowerCase());
    throw new InputError(`${source.label} could not be used: ${reasons.join('; ')}.`);
  }
  await draft.commit();
  return report;
}

async function describe({ records, regions, trips }: Journal, reports: readonly Report[]): Promise<object> {
  const [current, visits, days] = [
    await records.current(),
    await regions.visits(),
    await regions.days('country'),
  ];
  const codes = (level: RegionLevel): string[] =>
    visits.flatMap(({ region }) => (region.level === level ? region.code : [])).sort();
  const setAside: Report['setAside'] = {};
  for (const { reason, count } of reports.flatMap(setAsideOf))
    setAside[reason] = (setAside[reason] ?? 0) + count;
  return {
    points: reports.reduce((sum, { points }) => sum + points, 0),
    setAside,
    records: byKind((kind) => {
      if (!current[kind]) return null;
      const { value, spot } = current[kind];
      return {
        value,
        lat: spot.lat,
        lon: spot.lon,
        takenAt: new Date(spot.takenAt),
        placeName: spot.placeName,
      };
    }),
    countries: codes('country'),
    usStates: codes('us_state'),
    continents: codes('continent'),
    daysByCountry: Object.fromEntries(days.map(({ region, total }) => [region.code, total])),
    trips: (await trips.list()).reverse().map(({ from, to, countries }) => ({ from, to, countries })),
  };
}

/** Node's own errors about arguments and files have a code, and say enough without their stack. */
function complain(error: unknown): null {
  const plain = error instanceof InputError || (error instanceof Error && 'code' in error);
  console.error(plain ? error.message : error);
  return null;
}

async function replay(): Promise<object | null> {
  const { values, positionals } = parseArgs({
    options: { home: { type: 'string' } },
    allowPositionals: true,
  });
  const home = values.home === undefined ? undefined : parseCoordinates(values.home);
  if (positionals.length === 0 || home === null) throw new InputError(USAGE);

  const { journal } = await openTestJournal({ clock: { stoppedAt: Date.now() } });
  if (home) await journal.settings.update({ home: { lat: home.lat, lon: home.lon, label: 'Home' } });
  const reports: Report[] = [];
  for (const source of await sourcesOf(positionals)) {
    const report = await accept(journal, source).catch(complain);
    for (const why of report?.leftOut ?? []) console.error(why);
    if (report) reports.push(report);
  }
  return reports.length > 0 ? describe(journal, reports) : null;
}

// npm runs a script in the project's folder, but the paths were typed in the user's.
process.chdir(String(process.env.INIT_CWD ?? '.'));
const outcome = await replay().catch(complain);
if (outcome) console.log(JSON.stringify(outcome, null, 2));
else process.exitCode = 1;
