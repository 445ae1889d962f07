import Constants from 'expo-constants';

/** What app.config.ts puts in the build. */
export interface BuildExtra {
  /** The newest platform release that this build supports. */
  release: string;
  serverUrl?: string;
  /** Android crashes when a map mounts without a key. */
  hasMapsKey: boolean;
  eas: { projectId?: string };
}

const config = Constants.expoConfig;
if (!config?.version || !config.extra) throw new Error('This build has no app config');

export const build = { ...(config.extra as BuildExtra), version: config.version };
