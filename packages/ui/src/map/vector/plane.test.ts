import { EARTH_RADIUS_KM } from '@milestones/atlas/distance';
import { geoDistance, geoOrthographic } from 'd3-geo';
import fc from 'fast-check';
import { globePlane } from './plane';

test('a globe puts shapes where d3 puts the curves over them, and hides its far side', () => {
  const position = fc.tuple(fc.integer({ min: -180, max: 180 }), fc.integer({ min: -90, max: 90 }));
  fc.assert(
    fc.property(position, position, (centre, [lon, lat]) => {
      const beyond = geoDistance(centre, [lon, lat]) - Math.PI / 2;
      fc.pre(Math.abs(beyond) > 1e-6);
      const d3 = geoOrthographic().rotate([-centre[0], -centre[1]]).scale(EARTH_RADIUS_KM).translate([0, 0]);
      expect(globePlane({ lon: centre[0], lat: centre[1] }).project({ lat, lon })).toEqual(
        beyond > 0 ? null : d3([lon, lat]).map((km) => expect.closeTo(km, 6)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
