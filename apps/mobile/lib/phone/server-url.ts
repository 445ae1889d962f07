import { isSafeServerUrl } from '@fdm/contract';
import { DeviceControl } from '../../modules/device-control';
import { build } from './build';

/** The address that set-up gave this phone, or else the build's. One that is not TLS is never used. */
export async function serverUrl(): Promise<string | null> {
  const provisioned = await DeviceControl.provisioningExtras();
  const url = [provisioned.serverUrl, build.serverUrl].find((given) => given && isSafeServerUrl(given));
  return url?.replace(/\/+$/, '') ?? null;
}
