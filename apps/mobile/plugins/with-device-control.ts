import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withMainActivity,
  withMainApplication,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const AFTER_UNLOCK = 'app.fleetdevice.control.AfterUnlock';

/** The module's Kotlin assumes notification channels and foreground services: Android 8. */
const withMinSdk: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'android.minSdkVersion', '26');
    return mod;
  });

/** From Android 12, `allowBackup="false"` alone does not stop a phone-to-phone transfer. */
const withoutTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/fdm_no_extraction';
    return mod;
  });

function patch(source: string, pattern: RegExp, replacement: string): string {
  if (source.includes(AFTER_UNLOCK)) return source;
  if (!pattern.test(source)) throw new Error(`Expo's Android template no longer matches ${pattern}`);
  return source.replace(pattern, replacement);
}

/**
 * A lock is restored before the first unlock, when the app's ordinary storage cannot be read. React Native
 * and Expo's libraries read it as they start, so their start has to wait.
 */
const withDeferredStart: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = patch(
      mod.modResults.contents,
      /loadReactNative\(this\)\s+ApplicationLifecycleDispatcher\.onApplicationCreate\(this\)/,
      `${AFTER_UNLOCK}.defer(this) {\n    $&\n    }`,
    );
    return mod;
  });

/** The app can be opened before the broadcast of that first unlock arrives. */
const withCatchUp: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = patch(
      mod.modResults.contents,
      /super\.onCreate\(/,
      `${AFTER_UNLOCK}.catchUp(this)\n    $&`,
    );
    return mod;
  });

/** What the Kotlin module needs from the generated project and cannot put in its own manifest. */
export default function withDeviceControl(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [withMinSdk, withoutTransfer, withDeferredStart, withCatchUp]);
}
