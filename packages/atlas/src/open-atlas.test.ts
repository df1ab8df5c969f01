import { createNodeStorage } from '@milestones/test/node/storage';
import { statSync } from 'node:fs';
import { openAtlas } from './open-atlas';

test('opens the gazetteer on first use, once, and again after a failure', async () => {
  const storage = createNodeStorage();
  const openGazetteer = jest.fn(storage.openGazetteer).mockRejectedValueOnce(new Error('The disk is full.'));
  const { borders, places } = await openAtlas({ ...storage, openGazetteer });
  expect(borders.locate(40, -105).usState).toBe('US-CO');
  expect(openGazetteer).not.toHaveBeenCalled();

  await expect(places.wellKnown()).rejects.toThrow('The disk is full.');
  await Promise.all([places.wellKnown(), places.reverse(40, -105), places.search('oslo', 1)]);
  expect(openGazetteer).toHaveBeenCalledTimes(2);
});

test('all bundled geography fits 30 MB', () => {
  const sizes = ['borders.bin', 'shapes.bin', 'gazetteer.db'].map(
    (name) => statSync(`${__dirname}/../dist/${name}`).size,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(30e6);
});
