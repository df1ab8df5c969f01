import { readBuildSettings } from './build-settings';

test('a build that is told nothing is a local-only release that reports nothing', () => {
  expect(readBuildSettings({ SERVER_URL: ' ', ROLLBAR_CLIENT_TOKEN: '' })).toEqual({
    appId: 'app.milestones.tracker',
    variant: 'production',
  });
});

test('only a development build takes a plain HTTP server', () => {
  const SERVER_URL = 'http://192.168.1.20:3000';
  expect(readBuildSettings({ SERVER_URL, APP_VARIANT: 'development' }).serverUrl).toBe(SERVER_URL);
  expect(() => readBuildSettings({ SERVER_URL })).toThrow('SERVER_URL must be an https:// address');
  expect(() => readBuildSettings({ SERVER_URL: 'sync.example.org' })).toThrow('SERVER_URL must be');
  expect(() => readBuildSettings({ APP_VARIANT: 'dev' })).toThrow('APP_VARIANT must be');
});
