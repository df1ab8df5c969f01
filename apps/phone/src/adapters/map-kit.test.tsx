import { openShapes } from '@milestones/atlas/open-shapes';
import { act, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { View } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { MapKit } from './map-kit';
import { MAX_OVERLAYS, toOverlays } from './map-kit-overlays';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const shapes = openShapes({
  readAsset: async () => new Uint8Array(readFileSync(require.resolve('@milestones/atlas/dist/shapes.bin'))),
});
const areasOf = async (level, codes?) =>
  (await shapes.load(level, codes ? 'fine' : 'coarse'))
    .filter(({ code }) => codes?.includes(code) ?? true)
    .map(({ code, geometry }) => ({ code, geometry, fill: 'red', stroke: 'blue' }));

/** The library's own components, down to the native view, which holds its children back until it is ready. */
function show(props) {
  const opening = { lat: -29, lon: 25, latSpan: 20, lonSpan: 30 };
  const empty = { areas: [], lines: [], markers: [], onPress: jest.fn(), onRest: jest.fn() };
  render(
    <MapKit
      size={{ width: 390, height: 260 }}
      opening={opening}
      scheme="dark"
      label="Map"
      {...empty}
      {...props}
    />,
  );
  const send = (event, nativeEvent) => act(() => screen.root.props[event]({ nativeEvent }));
  send('onMapReady', null);
  return send;
}

test('South Africa is given with Lesotho as a hole, and a tap is reported once, as a position', async () => {
  const onPress = jest.fn();
  const send = show({ areas: await areasOf('country', ['ZA']), onPress });
  const { holes, fillColor, onPress: ownPress } = screen.UNSAFE_getAllByType(Polygon)[0].props;
  expect([holes.length, fillColor, ownPress]).toEqual([1, 'red', undefined]);
  expect(
    holes[0].every(({ latitude, longitude }) => Math.hypot(latitude + 29.6, longitude - 28.2) < 1.5),
  ).toBe(true);

  send('onPress', {
    action: 'press',
    coordinate: { latitude: -29.5, longitude: 28.2 },
    position: { x: 1, y: 1 },
  });
  expect(onPress.mock.calls).toEqual([[{ lat: -29.5, lon: 28.2 }]]);
});

test('it opens where it is told, with pins and great circles, and says where it comes to rest', () => {
  const [onRest, onPin] = [jest.fn(), jest.fn()];
  const [home, spot] = [
    { lat: 40, lon: -105 },
    { lat: 64, lon: -22 },
  ];
  const send = show({
    onRest,
    lines: [{ id: 'home', points: [home, spot], color: 'red', width: 2 }],
    markers: [
      { id: 'stop', position: spot, view: <View /> },
      { id: 'spot', position: spot, view: <View />, label: 'Reykjavík', onPress: onPin },
    ],
  });
  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    initialRegion: { latitude: -29, longitude: 25, latitudeDelta: 20, longitudeDelta: 30 },
    userInterfaceStyle: 'dark',
  });
  expect(screen.UNSAFE_getByType(Polyline).props.geodesic).toBe(true);
  const [under, marker] = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props);
  expect(marker.zIndex).toBeGreaterThan(under.zIndex);
  expect(marker.coordinate).toEqual({ latitude: 64, longitude: -22 });
  marker.onPress({ nativeEvent: { action: 'marker-press', id: 'spot' } });
  expect(onPin).toHaveBeenCalledTimes(1);

  const region = { latitude: 1, longitude: 2, latitudeDelta: 3, longitudeDelta: 4 };
  send('onRegionChangeComplete', { region, isGesture: true });
  expect(onRest).toHaveBeenCalledWith({ lat: 1, lon: 2, latSpan: 3, lonSpan: 4 });
});

test.each(['country', 'us_state', 'continent'])(
  'no %s crosses the antimeridian or nears a pole',
  async (level) => {
    const faulty = toOverlays(await areasOf(level)).filter(({ coordinates }) =>
      coordinates.some(
        ({ latitude, longitude }, index) =>
          Math.abs(latitude) > 85 ||
          Math.abs(longitude) >= 180 ||
          Math.abs(longitude - coordinates.at(index - 1).longitude) > 90,
      ),
    );
    expect(faulty.map(({ key }) => key)).toEqual([]);
  },
);

test('Russia and Fiji keep their land on both sides of the antimeridian', async () => {
  for (const code of ['RU', 'FJ']) {
    const sides = toOverlays(await areasOf('country', [code])).map(({ coordinates }) =>
      Math.sign(coordinates[0].longitude),
    );
    expect(new Set(sides)).toEqual(new Set([1, -1]));
  }
});

test('someone who has been everywhere gets a few hundred overlays, with no country left out', async () => {
  const areas = await areasOf('country');
  const codes = toOverlays(areas).map(({ area }) => area.code);
  expect(codes.length).toBe(MAX_OVERLAYS);
  expect(new Set(codes).size).toBe(areas.length);
  expect(codes.filter((code) => code === 'JP').length).toBeGreaterThanOrEqual(4);
});
