import { links } from '@milestones/core/links';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { createNodeStorage } from '@milestones/test/node/storage';
import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SCREENS } from './navigation/screens';
import { Root } from './root';

// Nothing is laid out under jest, and a list draws no rows in no room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(80),
  };
});

// The cache's timers for forgetting unused reads would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
configure({ asyncUtilTimeout: 10_000 });

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const PLATFORM = { capture: async () => Uint8Array.of(137, 80, 78, 71), DatePicker: () => null };
const BOULDER = { lat: 40.01, lon: -105.27, altitudeM: 1650 };
const TROMSO = { lat: 69.65, lon: 18.96, altitudeM: 20 };

let phone;

async function install(options) {
  phone = await openTestApp(options);
  return phone;
}

async function installInTromso(options) {
  const { app, location } = await install(options);
  await app.settings.update({ onboarded: true });
  await app.ledger.settled();
  await location.jumpTo(TROMSO);
  return phone;
}

afterEach(async () => {
  await phone.app.close();
  expect(phone.errors.reported).toEqual([]);
});

const show = (open) =>
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Root open={open} platform={PLATFORM} />
    </SafeAreaProvider>,
  );

const see = (text) => screen.findAllByText(text);
const tap = (element) => act(async () => fireEvent.press(element));
const press = async (text) => tap((await see(text)).at(-1));
const fill = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const pressIcon = async (label) => tap(await screen.findByLabelText(label));

test('a walk from the first start reaches every screen', async () => {
  const { app, location, clock, photoLibrary } = await install({ location: { access: 'undetermined' } });
  const reached = new Set();
  async function reach(text) {
    await see(text);
    for (const [name, type] of Object.entries(SCREENS)) {
      if (!reached.has(name) && screen.UNSAFE_queryAllByType(type).length > 0) reached.add(name);
    }
  }
  async function visit(link, text) {
    await press(link);
    await reach(text);
    await pressIcon('Back');
  }

  show(async () => app);
  await reach('Get started');
  await visit('Sign in to restore', 'Skip');
  for (const button of ['Get started', 'Allow location', 'Allow always']) await press(button);
  await fill('Search for a place', 'boulder co');
  await press('Boulder');
  await reach('Set as home');
  await press('Set as home');
  await reach('Not now');
  await press('Not now');
  expect(await see('Not yet set')).toHaveLength(6);

  await act(async () => {
    await location.jumpTo(BOULDER);
    clock.advance(3 * 86_400_000);
    await location.jumpTo(TROMSO);
  });
  await press('69.65° N');
  await reach('Current record');
  photoLibrary.choose = async () => photoLibrary.add([{ name: 'fjord.jpg' }]);
  await press('Attach photos');
  await pressIcon('Dismiss message');
  await pressIcon('Open photo 1 of 1');
  await screen.findByLabelText('Remove photo');
  await reach(/./);
  await pressIcon('Close');
  await pressIcon('Back');
  await press('Year');
  await see('All-time record');
  await visit('69.65° N', 'Best of 2027');
  await pressIcon('Add a place');
  await reach(/Search works offline/);
  await pressIcon('Back');

  await press('History');
  await visit('Arctic Circle', 'Coordinates');
  await press('Trips');
  await visit('Tromsø', 'Records set');
  await press('Year in review');
  await reach('Bests of 2027');
  await pressIcon('Share');
  await reach('Share picture');
  await pressIcon('Back');
  await pressIcon('Back');
  await press('Regions');
  await see('Norway');
  await press('Stats');
  await see(/from home/i);

  await pressIcon('Settings');
  await reach('Track my location');
  await press('Past homes');
  await visit('Add a past home', 'Use current location');
  await pressIcon('Back');
  await visit('Positions set aside', 'Every position counts');
  await visit('Import from photos', /scan/i);
  await visit('Import from files', 'Choose files');
  await visit('Past imports', /no imports|nothing/i);
  await visit('Backup and export', 'Save a backup');
  await visit('About', 'GeoNames');

  expect(Object.keys(SCREENS).filter((name) => !reached.has(name))).toEqual([]);
});

test('a device that was told not to track is not asked for its location', async () => {
  const { app } = await install({
    location: { access: 'undetermined' },
    notifications: { permission: 'undetermined' },
  });
  await app.settings.update({ trackingEnabled: false });
  show(async () => app);
  await press('Get started');
  expect(await see('Allow notifications')).toHaveLength(1);
});

test('a database that fails to open offers Retry, and the link that started the app is still followed', async () => {
  const { app, system } = await installInTromso();
  const { highest } = await app.records.current();
  system.state.launchLink = links.record(highest.id);

  show(jest.fn().mockRejectedValueOnce(new Error('SQLITE_BUSY')).mockResolvedValue(app));
  await see('Your history couldn’t be opened');
  await press('Retry');
  await see('Current record');
  expect(screen.getByText('Highest')).toBeTruthy();

  act(() => system.openLink(links.history('2020-03')));
  await see('March 2020');
  await see('No milestones match');
});

test('when nothing can be written the user is told, and neither a note nor a position is lost', async () => {
  const storage = createNodeStorage();
  const database = await storage.openDatabase();
  const { app, location, errors } = await installInTromso({
    ports: { storage: { ...storage, openDatabase: async () => database } },
  });
  const goNorth = (lat) => act(() => location.jumpTo({ ...TROMSO, lat }).catch(() => undefined));
  show(async () => app);
  await press('69.65° N');
  await press('Add a note');
  await fill('Note', 'Midnight sun');

  await database.all('pragma query_only = on', []);
  await press('Save');
  await see(/didn’t work/);
  await database.all('pragma query_only = off', []);
  await press('Save');
  await see('Midnight sun');
  await pressIcon('Back');

  await database.all('pragma query_only = on', []);
  await goNorth(71);
  await see(/isn’t saved yet/);
  await database.all('pragma query_only = off', []);
  await goNorth(70);
  await see('71.00° N');
  await waitFor(() => expect(screen.queryByText(/isn’t saved yet/)).toBeFalsy());
  expect(errors.reported.splice(0)).not.toEqual([]);
});

test('a slow recount shows its progress, and cancelling it changes nothing', async () => {
  const { app } = await installInTromso();
  show(async () => app);
  await pressIcon('Settings');
  await see('Count flights');
  let release;
  void app.ledger.write(() => new Promise((resolve) => (release = resolve)));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await press('Count flights');
  await screen.findByRole('progressbar', { name: 'Counting again' });
  expect(dismissKeyboard).toHaveBeenCalled();
  await press('Cancel');
  await act(async () => release());
  await screen.findByRole('switch', { name: /Count flights/, checked: false });
  expect(await app.settings.get()).toMatchObject({ countFlights: false });
});
