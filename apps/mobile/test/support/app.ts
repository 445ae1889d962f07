import type { Agent, Ports } from '@fdm/agent';
import * as contract from '@fdm/contract';
import type { NetworkState } from 'expo-network';
import type { Phone } from '../../lib/phone/runtime';
import { appConfig } from './app-config';
import * as libraries from './libraries';

type Task = (body: { data: unknown }) => Promise<unknown>;

export interface App {
  /** The tasks that the entry file defined. */
  tasks: Map<string, Task>;
  /** The phone beneath this JavaScript context. */
  ports: Ports;
  reportNetwork(state: NetworkState): void;
  appState: { currentState: 'active' | 'background' };
  timersPaused: boolean;
}

const agentPackage = jest.requireActual<typeof import('@fdm/agent')>('@fdm/agent');

let latest: App;

/** The context that a simulated phone started last. */
export const latestApp = (): App => latest;

/** Loads modules afresh, as a new JavaScript context does, with `mocks` in place of what they import. */
export function loadFresh<Loaded>(mocks: Record<string, unknown>, load: () => Loaded): Loaded {
  // These keep no state, and are slow to load.
  const shared = { '@fdm/agent': agentPackage, '@fdm/contract': contract };
  for (const [name, mock] of Object.entries({ ...shared, ...mocks })) jest.doMock(name, () => mock);
  jest.resetModules();
  return load();
}

/** Starts the app from its entry file, and reaches its agent only in the ways that Android and the screens do. */
function startApp(ports: Ports): Agent {
  const app: App = {
    tasks: new Map(),
    ports,
    reportNetwork: () => undefined,
    appState: { currentState: 'background' },
    timersPaused: false,
  };
  latest = app;
  const runTask = async (name: string, data: unknown) => {
    const task = app.tasks.get(name);
    if (!task) throw new Error(`Task ${name} is not defined, so Expo would unregister it`);
    await task({ data });
  };
  const wakeTask = (reason: string) => runTask('fdm.wake', { reason });

  const phone = loadFresh<Promise<Phone>>(
    {
      'expo-router/entry': {},
      'expo-constants': { expoConfig: appConfig() },
      'expo-task-manager': { defineTask: (name: string, task: Task) => app.tasks.set(name, task) },
      'expo-location': libraries.expoLocation(ports),
      'expo-notifications': libraries.expoNotifications(ports),
      'expo-secure-store': libraries.expoSecureStore(ports),
      '@react-native-async-storage/async-storage': libraries.asyncStorage(ports),
      'expo-battery': {
        getBatteryLevelAsync: async () => ((await ports.hardware.batteryPct()) ?? -100) / 100,
      },
      'expo-device': { modelName: ports.hardware.model, osVersion: ports.hardware.osVersion },
      'expo-network': {
        addNetworkStateListener: (listener: App['reportNetwork']) => (app.reportNetwork = listener),
        getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
      },
      'react-native/Libraries/AppState/AppState': {
        default: Object.assign(app.appState, { addEventListener: () => ({ remove: () => undefined }) }),
      },
      axios: libraries.axiosOver(ports),
      '../../lib/phone/clock': {
        clock: ports.clock,
        timersRunning: () => new Promise<void>((resolve) => app.timersPaused || resolve()),
      },
      '../../modules/device-control': {
        WAKE_TASK: 'fdm.wake',
        DeviceControl: { ...libraries.kotlinSystem(ports), wakeForPush: () => wakeTask('push') },
      },
    },
    () => {
      require('../../index');
      return require('../../lib/phone/runtime').loadPhone();
    },
  );

  return {
    async wake(reason) {
      if (reason === 'tick') return wakeTask('tick');
      if (reason === 'push') return runTask('fdm.push', { data: { dataString: null }, notification: null });
      return (await phone).agent.wake(reason);
    },
    recordMovement: (readings) => runTask('fdm.movement', { locations: readings.map(libraries.toLocation) }),
    refresh: async () => (await phone).agent.refresh(),
    enrol: async (form, submit) => (await phone).agent.enrol(form, submit),
    listen: async (signal) => (await phone).agent.listen(signal),
    stopRinging: async () => (await phone).agent.stopRinging(),
    locationAccess: async (cursor) => (await phone).agent.locationAccess(cursor),
    subscribe(listener) {
      const subscribed = phone.then(({ agent }) => agent.subscribe(listener));
      return () => void subscribed.then((unsubscribe) => unsubscribe());
    },
  };
}

/**
 * Pass to `jest.mock('@fdm/agent', ...)`. Each simulated phone in that test file then runs the whole app, with
 * its real adapters, where it would have run the bare agent.
 */
export const agentInsideApp = { ...agentPackage, createAgent: startApp };
