import type { App } from '@milestones/core/app';
import { admit } from '@milestones/core/fixes/reading';
import { GOOD_FIX } from '../stand-ins/location';
import type { PhotoLibraryStandIn } from '../stand-ins/photo-library';
import { HOME } from './home';
import { samplePhotos } from './sample-photos';
import { tenYears } from './ten-years';

/** Gives an app the sample traveller's home, photos and track. Loading it again adds nothing. */
export async function loadTenYears(app: App, library: PhotoLibraryStandIn): Promise<void> {
  const { atlas, ledger, photos, ports, settings } = app;
  const now = ports.clock.now();
  await settings.update({ home: HOME });

  // Photos go first: each was taken at a moment of the track, and a fix keeps the source that it came in by.
  const names = new Set(library.state.photos.map(({ name }) => name));
  library.add(samplePhotos(now).filter(({ name }) => !names.has(name)));
  await (await photos.draft('library')).commit();

  const track = tenYears(now)
    .map((moment) => admit({ ...GOOD_FIX, ...moment }, 'tracked', atlas.borders, now))
    .filter((admitted) => typeof admitted !== 'string');
  await ledger.write((write) =>
    write.addFixes(track, { source: 'tracked', track: ledger.deviceId, importId: null }),
  );
  await settings.update({ onboarded: true });
}
