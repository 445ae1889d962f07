import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { ADMIN_RECEIVER_CLASS, DEFAULT_ANDROID_PACKAGE } from '@fdm/contract';
import { MOBILE, ROOT, run } from '../run.ts';
import { assertSameSet } from './agreement.ts';
import { captures, filesIn, KOTLIN, KOTLIN_PACKAGE, MAIN, read } from './paths.ts';

export interface Project {
  /** The generated app's `src/main`. */
  main: string;
  expoModules: { sourceDir: string; modules: { classifier: string }[]; packages: string[] }[];
  /** The `android` folder of every library that autolinking would build in. */
  libraries: string[];
}

const MAPS_KEY = 'key-for-the-check';

const BUILD_SETTINGS = {
  FDM_SERVER_URL: 'https://fleet.example.com',
  FDM_ANDROID_MAPS_KEY: MAPS_KEY,
  FDM_ANDROID_PACKAGE: '',
  FDM_GOOGLE_SERVICES_FILE: '',
  FDM_EXPO_PROJECT_ID: '',
};

/** Prebuild rewrites package.json, so it runs on a copy of the app. */
export async function prebuild(scratch: string): Promise<Project> {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins']) {
    await cp(join(MOBILE, name), join(scratch, name), { recursive: true });
  }
  await run('expo', ['prebuild', '--platform', 'android', '--no-install'], {
    cwd: scratch,
    env: { ...BUILD_SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const autolinking = join(ROOT, 'node_modules/.bin/expo-modules-autolinking');
  const linked = <Reply>(command: string): Reply =>
    JSON.parse(
      execFileSync(autolinking, [command, '-p', 'android', '--json'], { cwd: scratch, encoding: 'utf8' }),
    );
  const { modules } = linked<{ modules: { projects?: Project['expoModules'] }[] }>('resolve');
  const { dependencies } = linked<{
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  }>('react-native-config');

  const expoModules = modules.flatMap(({ projects }) => projects ?? []);
  const others = Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []);
  return {
    main: join(scratch, 'android/app/src/main'),
    expoModules,
    libraries: [...expoModules, ...others].map(({ sourceDir }) => sourceDir),
  };
}

export function checkProject({ main, expoModules }: Project): void {
  const linked = expoModules.flatMap(({ modules, packages }) => [
    ...modules.map(({ classifier }) => classifier),
    ...packages,
  ]);
  assertSameSet(
    linked.filter((name) => name.startsWith(KOTLIN_PACKAGE)),
    [`${KOTLIN_PACKAGE}.DeviceControlModule`, `${KOTLIN_PACKAGE}.DeviceControlPackage`],
    'Autolinked classes',
  );

  const sources = `java/${DEFAULT_ANDROID_PACKAGE.replaceAll('.', '/')}`;
  const expected: [file: string, pattern: RegExp][] = [
    ['AndroidManifest.xml', /android:allowBackup="false"/],
    ['AndroidManifest.xml', /android:dataExtractionRules="@xml\/fdm_no_extraction"/],
    ['AndroidManifest.xml', new RegExp(`com.google.android.geo.API_KEY" android:value="${MAPS_KEY}"`)],
    ['AndroidManifest.xml', /@drawable\/notification_icon/],
    ['../../../gradle.properties', /^android\.minSdkVersion=26$/m],
    [
      `${sources}/MainApplication.kt`,
      /AfterUnlock\.defer\(this\) \{\s+loadReactNative[^}]+onApplicationCreate/,
    ],
    [`${sources}/MainActivity.kt`, /AfterUnlock\.catchUp\(this\)[^}]+super\.onCreate/],
  ];
  for (const [file, pattern] of expected) assert(pattern.test(read(main, file)), `${file} lacks ${pattern}`);
}

/** Both ways: a component that the manifest leaves out is never called, and nothing says so. */
export function checkClasses(): void {
  const declared = captures(
    read(MAIN, 'AndroidManifest.xml'),
    /<(?:activity|service|receiver|provider)\s+android:name="([^"]+)"/g,
  );
  const components = filesIn(KOTLIN, '.kt')
    .flatMap((file) => captures(read(file), /^class (\w+) : \w*(?:Activity|Service|Receiver)\(/gm))
    .map((name) => `${KOTLIN_PACKAGE}.${name}`);
  assertSameSet(declared, components, "The manifest's components");
  assert(declared.includes(ADMIN_RECEIVER_CLASS), `The manifest lacks ${ADMIN_RECEIVER_CLASS}`);
}

/** The intended permissions are those that docs/android.md gives a reason for. */
export function checkPermissions({ main, libraries }: Project): void {
  const requests = [main, ...libraries.map((library) => join(library, 'src/main'))]
    .map((folder) => join(folder, 'AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => captures(read(manifest), /<uses-permission([^>]+)>/g))
    .map((attributes) => ({
      name: captures(attributes, /android:name="(?:android\.permission\.)?([^"]+)"/g).join(),
      removed: attributes.includes('tools:node="remove"'),
    }));
  const removed = requests.filter((request) => request.removed).map(({ name }) => name);
  const merged = requests.map(({ name }) => name).filter((name) => !removed.includes(name));

  const table = read(ROOT, 'docs/android.md').split('## Permissions')[1]?.split('\n## ')[0] ?? '';
  const intended = captures(table, /^\|(.+?)\|/gm).flatMap((cell) => captures(cell, /`([A-Z_]+)`/g));
  assertSameSet(merged, intended, 'Permissions');
}
