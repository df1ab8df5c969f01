import { native } from '../../test/native-modules';
import { WIDGET_NAMES } from '@milestones/core/ports/widgets';
import { ALL_KINDS, byKind } from '@milestones/core/records/kinds';
import { COLORS } from '@milestones/ui/theme/colors';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppRegistry, Image, Platform } from 'react-native';
import { startWidgetRuntime } from '../../test/widget-runtime';
import { registerWidgets } from '../adapters/widgets';
import ChooseKindScreen from '../screens/choose-kind-screen';
import { SIZES, WIDGETS } from './catalog';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const thumbnail = new File(Paths.document, 'p1.jpg');
const counts = (visited) => ({
  countries: { visited: visited * 12, total: 197 },
  usStates: { visited: visited * 9, total: 50 },
  continents: { visited, total: 7 },
});
const EMPTY = { records: byKind(() => null), regions: counts(0) };
const FULL = {
  records: byKind((kind) => ({
    value: `${kind} value`,
    place: 'Leadville',
    placeInFull: 'Leadville, Colorado',
    date: 'Jun 15, 2027',
    link: `milestones://record/${kind}`,
    photo: kind === 'highest' ? { id: 'p1', uri: thumbnail.uri } : null,
  })),
  regions: counts(1),
};

/** Every value under a key, at any depth. */
const all = (tree, key) =>
  Object.entries(tree ?? {}).flatMap(([name, value]) => [
    ...(name === key ? [value] : []),
    ...(typeof value === 'object' ? all(value, key) : []),
  ]);
const leaves = (tree) => (tree && typeof tree === 'object' ? Object.values(tree).flatMap(leaves) : [tree]);

function onIos() {
  const widgets = registerWidgets();
  const shared = new Directory('file:///mock/group/ExpoWidgets/');
  let runLayout;
  beforeAll(() => void (runLayout = startWidgetRuntime(jest.requireActual('./ios/layout').layout)));
  const paint = (name, size, kind, colorScheme = 'light') =>
    runLayout(native.widgets.get(WIDGETS[name].nativeName) ?? {}, {
      widgetFamily: SIZES[size].family,
      colorScheme,
      ...(name === 'record' && { configuration: { kind } }),
    });
  shared.create({ intermediates: true });
  thumbnail.write('jpeg');

  test('before any snapshot, the layout asks for the app to be opened', () => {
    expect(all(paint('record', 'small', 'north'), 'text')).toEqual(['Open Milestones']);
  });

  test.each([EMPTY, FULL])(
    'every face runs in the widget runtime, from props that UserDefaults can hold (%#)',
    async (snapshot) => {
      await widgets.show(snapshot, WIDGET_NAMES);
      expect(leaves([...native.widgets.values()]).filter((value) => value == null)).toEqual([]);

      // The views that the extension's Swift knows, of those that we could be using.
      const known = ['TextView', 'HStackView', 'VStackView', 'RectangleView', 'ImageView', 'LinkView'];
      for (const name of WIDGET_NAMES) {
        for (const size of WIDGETS[name].sizes) {
          for (const kind of ALL_KINDS) {
            const view = paint(name, size, kind, 'dark');
            expect(known).toEqual(
              expect.arrayContaining(all(view, 'type').filter((type) => type.endsWith('View'))),
            );
            expect(all(view, 'url')).toEqual([expect.stringMatching(/^milestones:/)]);
            expect(leaves(view.props.modifiers)).toContain(COLORS.dark.surface);
          }
        }
      }
    },
  );

  test('each widget shows its part of the snapshot and opens its screen', () => {
    const single = paint('record', 'small', 'highest');
    expect(all(single, 'text')).toEqual(['HIGHEST', 'highest value', 'Leadville']);
    expect(all(single, 'url')).toEqual(['milestones://record/highest']);
    expect(all(single, 'uiImage')).toEqual([`${shared.uri}p1.jpg`]);
    expect(new File(shared, 'p1.jpg').textSync()).toBe('jpeg');

    const values = ALL_KINDS.map((kind) => `${kind} value`);
    expect(all(paint('records', 'medium'), 'text')).toEqual(expect.arrayContaining(values));
    expect(all(paint('records', 'large'), 'destination')).toEqual(
      ALL_KINDS.map((kind) => `milestones://record/${kind}`),
    );
    expect(all(paint('regions', 'small'), 'text').join(' ')).toBe(
      'REGIONS VISITED 12 countries 1 continent 9 US states',
    );
  });

  test('the timeline runs far ahead, so that iOS has no cause to reload it', () => {
    expect(native.timelineEnd - Date.now()).toBeGreaterThan(300 * 86_400_000);
  });

  test('a photo leaves the app group with its record', async () => {
    await widgets.show(EMPTY, WIDGET_NAMES);
    expect(shared.list()).toEqual([]);
    expect(all(paint('record', 'medium', 'highest'), 'text')).toContain('Not yet set');
  });
}

function onAndroid() {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const widgets = registerWidgets();
  const launcherSays = registerTask.mock.lastCall[1]();
  const single = { widgetName: 'RecordWidget', widgetId: 4, width: 170, height: 190 };
  const drawn = (name = 'RecordWidget') => native.widgets.get(name);
  Image.getSize = async () => ({ width: 400, height: 200 });

  test('a widget added before the app has run asks for it to be opened', async () => {
    native.placedWidgets.push(single);
    await launcherSays({ ...single, widgetAction: 'WIDGET_ADDED' });
    expect(all(drawn().light, 'text')).toEqual(['Open Milestones']);
  });

  test('the single widget keeps the kind chosen for it, and shows its photo undistorted', async () => {
    const setResult = jest.fn();
    render(<ChooseKindScreen widgetInfo={single} renderWidget={() => {}} setResult={setResult} />);
    fireEvent.press(screen.getByText('Highest'));
    await waitFor(() => expect(setResult).toHaveBeenCalledWith('ok'));

    await widgets.show(FULL, WIDGET_NAMES);

    const { light, dark } = drawn();
    expect(light.props).toMatchObject({
      accessibilityLabel: 'HIGHEST, highest value, Leadville',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'milestones://record/highest' },
    });
    expect(all(light, 'image')).toEqual([{ uri: thumbnail.uri }]);
    expect(all(light, 'imageWidth')[0] / all(light, 'imageHeight')[0]).toBe(2);
    expect(dark.props.backgroundColor).toBe(COLORS.dark.surface);
  });

  test('a resized widget is redrawn from the stored snapshot, in the size that fits', async () => {
    const resize = async (height) => {
      await launcherSays({
        widgetName: 'RecordsWidget',
        widgetId: 5,
        width: 340,
        height,
        widgetAction: 'WIDGET_RESIZED',
      });
      return all(drawn('RecordsWidget').light, 'text');
    };
    expect(await resize(180)).toEqual(expect.arrayContaining(['NORTH', 'north value']));
    expect(await resize(380)).toEqual(expect.arrayContaining(['NORTHERNMOST', 'north value']));
  });
}

describe('widgets', Platform.select({ ios: onIos, android: onAndroid }));
