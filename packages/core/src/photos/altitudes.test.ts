import { openTestApp } from '@milestones/test/node/open-test-app';
import { jpegFile } from '@milestones/test/node/photo-file';
import fc from 'fast-check';

const NOON = Date.UTC(2023, 6, 1, 12);
const GREENLAND = { lat: 68.501, lon: -42.501 };

/** A photo every ten seconds, all in one place. */
const series = (place, details) =>
  details.map((detail, index) => ({
    name: `IMG_${index}`,
    ...place,
    time: NOON + index * 10_000,
    ...detail,
  }));

let phone;
beforeAll(async () => (phone = await openTestApp()));
afterAll(() => phone.app.close());

async function draftOf(shots) {
  phone.photoLibrary.remove();
  phone.photoLibrary.add(shots);
  const readHeader = jest.spyOn(phone.photoLibrary, 'readHeader').mockClear();
  const draft = await phone.app.photos.draft('library');
  const { records, regions } = draft.preview();
  const highest = records.find(({ kind }) => kind === 'highest')?.record.value;
  return { ...draft.report, records, regions, highest, opened: readHeader.mock.calls.length };
}

test('opens three of a day’s photos in a flat place, and none of them twice', async () => {
  const shots = series({ lat: 52.371, lon: 4.891 }, Array(300).fill({ altitudeM: -2.5 }));
  expect(await draftOf(shots)).toMatchObject({ newFixes: 300, opened: 3, highest: -2.5 });

  const again = await phone.app.photos.draft('library');
  expect(again.preview().records.find(({ kind }) => kind === 'highest').record.value).toBe(-2.5);
  expect(phone.photoLibrary.readHeader).toHaveBeenCalledTimes(3);
});

test('finds the summit of a climb wherever in the day it falls, in few reads', async () => {
  await phone.app.settings.update({ thresholdAltM: 1 });
  await fc.assert(
    fc.asyncProperty(fc.nat(199), async (summit) => {
      const climb = Array.from({ length: 200 }, (_, index) => ({
        altitudeM: 3100 - 5 * Math.abs(index - summit),
      }));
      const { highest, opened } = await draftOf(series({ lat: 45.983, lon: 7.785 }, climb));
      expect(highest).toBe(3100);
      expect(opened).toBeLessThan(20);
    }),
    { seed: 5, numRuns: 12, examples: [[0], [199]] },
  );
});

test('a photo at 11,000 m over Greenland adds nothing', async () => {
  phone.photoLibrary.remove();
  await phone.photoLibrary.addFile(
    'wing.jpg',
    jpegFile({ ...GREENLAND, altitudeM: 11_000, dateTimeOriginal: '2023:07:01 12:00:00' }),
  );
  const draft = await phone.app.photos.draft('library');
  expect([draft.preview(), draft.report.setAside]).toEqual([{ records: [], regions: [] }, { airborne: 1 }]);
});

test('nor does the rest of its burst, nor one minutes later whose altitude is out of reach', async () => {
  const burst = series(GREENLAND, Array(12).fill({ altitudeM: 11_000 }));
  const later = { name: 'Later', lat: 68.6, lon: -44, time: NOON + 300_000, inCloud: true };
  const atHomeMeanwhile = { name: 'Shared by a partner', lat: 48.85, lon: 2.35, time: NOON };
  const { regions, setAside } = await draftOf([...burst, later, atHomeMeanwhile]);
  expect([regions.map(({ region }) => region.code), setAside]).toEqual([['FR', 'EU'], { airborne: 13 }]);
});

test('looks past cloud originals for a local one, and says where there is none', async () => {
  const mixed = series({ lat: 46.021, lon: 7.751 }, [
    { inCloud: true },
    { altitudeM: 1608 },
    ...Array(3).fill({ inCloud: true }),
  ]);
  const offloaded = series({ lat: -13.521, lon: -71.971 }, Array(4).fill({ inCloud: true, altitudeM: 3400 }));
  expect(await draftOf([...mixed, ...offloaded])).toMatchObject({
    newFixes: 9,
    highest: 1608,
    remarks: [expect.stringMatching(/^4 photos are only in the cloud/)],
  });
});
