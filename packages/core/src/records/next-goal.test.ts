import { BOULDER } from '@milestones/test/histories/places';
import { DEFAULT_ACCOUNT_SETTINGS } from '../settings/account-settings';
import { nextGoal } from './next-goal';

test('a pole is no way to go farther east', () => {
  const places = [
    { name: 'North Pole', lat: 90, lon: 0 },
    { name: 'Dublin', lat: 53.35, lon: -6.26 },
  ];
  const settings = { ...DEFAULT_ACCOUNT_SETTINGS, home: BOULDER };
  const after = (kind, value) => nextGoal({ kind, value, spot: BOULDER }, settings, places).place.name;
  expect([after('east', -22), after('north', 64)]).toEqual(['Dublin', 'North Pole']);
});
