import type { Agent } from '@fdm/agent';
import { SECOND_MS } from '@fdm/contract';
import type { LocationObject } from 'expo-location';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { DeviceControl, WAKE_TASK, type WakeEvent } from '../../modules/device-control';
import { clock, timersRunning } from './clock';
import { MOVEMENT_TASK, toReading } from './locator';
import { PUSH_TASK, showNoticesWhileOpen } from './notifier';
import { loadPhone } from './runtime';

/** Under the Kotlin watchdog's two minutes. */
const TASK_LIMIT_MS = 100 * SECOND_MS;

/** A task that never ends would, after ten minutes, leave every later task without timers. */
async function runAgent(work: (agent: Agent) => Promise<void>): Promise<void> {
  const phone = await loadPhone();
  if (!phone) return;
  const finished = new AbortController();
  try {
    await Promise.race([work(phone.agent), clock.sleep(TASK_LIMIT_MS, finished.signal)]);
  } finally {
    finished.abort();
  }
}

defineTask<WakeEvent>(WAKE_TASK, async ({ data }) => {
  await runAgent((agent) => agent.wake(data.reason));
  // Once Expo has lost an event, as it can while it closes a JavaScript context, no later task in the process
  // gets timers, and so none has a time limit. Such a wake stays unanswered, and Kotlin starts a new process.
  await timersRunning();
});

defineTask<{ locations?: LocationObject[] }>(MOVEMENT_TASK, async ({ data }) => {
  const readings = data.locations?.map(toReading);
  if (readings) await runAgent((agent) => agent.recordMovement(readings));
});

// A push carries nothing to trust. It only says that the server has work.
defineTask(PUSH_TASK, () => DeviceControl.wakeForPush());

showNoticesWhileOpen();

// This fires for every change of signal, so only a step from offline counts. Behind the screen it would have
// no timers and no wake lock, so there it is left to Kotlin.
let wasOffline = false;
function onNetwork({ isConnected, isInternetReachable }: NetworkState): void {
  const online = isInternetReachable ?? isConnected;
  if (online && wasOffline && AppState.currentState === 'active')
    void runAgent((agent) => agent.wake('network'));
  wasOffline = !online;
}
addNetworkStateListener(onNetwork);
// An app that starts offline is told nothing until the network is back.
getNetworkStateAsync().then(onNetwork, () => undefined);
