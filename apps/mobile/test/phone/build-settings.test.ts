import { readBuildSettings, versionCodeOf } from '../../plugins/build-settings.ts';

const PROJECT_ID = '0b6f0c1e-5d0e-4b53-9a53-0d5f1c1a7e11';

test('nothing is required, and an empty variable is an unset one', () => {
  expect(readBuildSettings({ FDM_SERVER_URL: '', PATH: '/bin' })).toEqual({
    FDM_ANDROID_PACKAGE: 'app.fleetdevice.agent',
  });
});

test.each(['https://fleet.example.com', 'http://localhost:8080'])('%s is accepted', (url) => {
  expect(readBuildSettings({ FDM_SERVER_URL: url }).FDM_SERVER_URL).toBe(url);
});

test.each([
  ['FDM_SERVER_URL', 'http://fleet.example.com'],
  ['FDM_SERVER_URL', 'http://localhost.example.com'],
  ['FDM_SERVER_URL', 'fleet.example.com'],
  ['FDM_ANDROID_PACKAGE', 'fleet'],
  ['FDM_ANDROID_PACKAGE', 'com.example.my-fleet'],
  ['FDM_ANDROID_MAPS_KEY', 'key with spaces'],
  ['FDM_EXPO_PROJECT_ID', 'fleet'],
  // Each half of push is useless without the other.
  ['FDM_EXPO_PROJECT_ID', PROJECT_ID],
  ['FDM_GOOGLE_SERVICES_FILE', 'google-services.json'],
])('%s=%s stops the build, by name', (name, value) => {
  expect(() => readBuildSettings({ [name]: value })).toThrow(name);
});

test('the version code rises with the version', () => {
  expect(['0.1.0', '0.9.12', '0.10.0', '1.2.3-beta.1'].map(versionCodeOf)).toEqual([
    1000, 9012, 10000, 1002003,
  ]);
});
