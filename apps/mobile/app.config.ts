// Expo compiles this file alone; tsx lets it import the contract and the plugin, which are TypeScript too.
import 'tsx/cjs';
import { CURRENT_RELEASE } from '@fdm/contract';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import type { BuildExtra } from './lib/phone/build.ts';
import { BLOCKED_PERMISSIONS } from './plugins/blocked-permissions.ts';
import { readBuildSettings, versionCodeOf } from './plugins/build-settings.ts';

const BRAND = '#33765B';

export default function appConfig(): ExpoConfig {
  const settings = readBuildSettings(process.env);
  const mapsKey = settings.FDM_ANDROID_MAPS_KEY;
  const extra: BuildExtra = {
    release: CURRENT_RELEASE,
    serverUrl: settings.FDM_SERVER_URL,
    hasMapsKey: mapsKey !== undefined,
    eas: { projectId: settings.FDM_EXPO_PROJECT_ID },
  };

  return {
    name: 'Fleet Device',
    slug: 'fleet-device',
    scheme: 'fleetdevice',
    version,
    platforms: ['android', 'web'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    android: {
      package: settings.FDM_ANDROID_PACKAGE,
      versionCode: versionCodeOf(version),
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      googleServicesFile: settings.FDM_GOOGLE_SERVICES_FILE,
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
    experiments: { baseUrl: '/console' },
    plugins: [
      'expo-router',
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 120,
          backgroundColor: '#F8F9FB',
          dark: { backgroundColor: '#0F0F0F' },
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
      './plugins/with-device-control.ts',
    ],
    extra,
  };
}
