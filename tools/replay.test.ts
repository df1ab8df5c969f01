import { at } from '@milestones/test/histories/legs';
import { trackText } from '@milestones/test/histories/track-files';
import { jpegFile } from '@milestones/test/node/photo-file';
import { fromRoot } from '@milestones/test/node/project-root';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function replay(files, ...options) {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  const command = ['--import', 'tsx', 'tools/replay.ts', ...options, ...Object.keys(files)];
  const env = { ...process.env, INIT_CWD: folder, npm_config_local_prefix: fromRoot() };
  const outcome = spawnSync(process.execPath, command, { cwd: fromRoot(), env, encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return outcome;
}

test('prints what a track and a photo give together', () => {
  const track = trackText('gpx', [
    at({ lat: 46.05, lon: 14.5 }, '2010-08-05T10:00Z'),
    at({ lat: 46, lon: 14 }, 0),
  ]);
  const photo = jpegFile({ lat: 45.81, lon: 15.98, dateTimeOriginal: '2010:08:06 12:00:00' });
  const { status, stdout } = replay({ 'walk.gpx': track, IMG_1: photo }, '--home=48.85,2.35');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    points: 3,
    setAside: { undated: 1 },
    records: {
      north: {
        value: 46.05,
        lat: 46.05,
        lon: 14.5,
        takenAt: '2010-08-05T10:00:00.000Z',
        placeName: 'Ljubljana',
      },
    },
    countries: ['HR', 'SI'],
    usStates: [],
    continents: ['EU'],
    daysByCountry: { SI: 1, HR: 1 },
    trips: [{ from: '2010-08-05', to: '2010-08-06', countries: ['SI', 'HR'] }],
  });
});

test('a file with nothing usable exits with the app’s message', () => {
  const outcome = replay({ 'plan.gpx': '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>' });
  expect(outcome).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^plan.gpx has positions but no times/),
  });
});
