import type { DeviceSystem } from '@fdm/agent';
import { DeviceControl } from '../../modules/device-control';

/** A failed command's reason is shown to the manager: keep Android's words, and drop Expo's wrapping. */
export function withPlainReason<Result>(call: Promise<Result>): Promise<Result> {
  return call.catch((cause: Error) => {
    const reason = cause.message.replace(/^[^]*Caused by: /, '').replace(/^([a-z]\w*\.)+(?=[A-Z]\w*)/, '');
    throw new Error(reason, { cause });
  });
}

export const system: DeviceSystem = {
  readFacts: () => DeviceControl.readFacts(),
  provisioningExtras: () => DeviceControl.provisioningExtras(),
  setControl: (control, on) => withPlainReason(DeviceControl.setControl(control, on)),
  startTicking: (intervalS) => DeviceControl.startTicking(intervalS),
  stopTicking: () => DeviceControl.stopTicking(),
  lock: (plan) => withPlainReason(DeviceControl.lock(plan)),
  clearLock: () => withPlainReason(DeviceControl.clearLock()),
  wipe: (plan) => withPlainReason(DeviceControl.wipe(plan)),
  ring: (seconds) => withPlainReason(DeviceControl.ring(seconds)),
  stopRinging: () => DeviceControl.stopRinging(),
  installedApps: () => DeviceControl.installedApps(),
  removeAdmin: () => DeviceControl.removeAdmin(),
};
