import { APP_TEXT_CHARS, MAX_INVENTORY_APPS, routes, type InstalledApp } from '@fdm/contract';
import { SYSTEM_CALL_MS, within } from './async.ts';
import { activationMode } from './phone/mode.ts';
import type { Session } from './session.ts';
import { fitText } from './text.ts';

const LATEST_ISO_TIME = Date.UTC(9999, 11, 31);

/** Android would let a plain admin list the user's own apps, so the mode is checked here as well as by the server. */
export async function uploadInventory(session: Session): Promise<void> {
  const { clock, system } = session.ports;
  if (!session.collecting || activationMode(await session.phone.read()) !== 'fully_managed') return;

  const installed = await within(clock, 3 * SYSTEM_CALL_MS, system.installedApps());
  const apps = installed.slice(0, MAX_INVENTORY_APPS).map((app): InstalledApp => ({
    packageName: fitText(app.packageName, APP_TEXT_CHARS),
    label: fitText(app.label, APP_TEXT_CHARS),
    versionName: fitText(app.versionName, APP_TEXT_CHARS),
    installedAt: new Date(Math.min(Math.max(app.installedAt || 0, 0), LATEST_ISO_TIME)).toISOString(),
  }));
  const takenAt = new Date(session.now()).toISOString();
  await session.api.call(routes.uploadInventory, { id: session.deviceId, body: { takenAt, apps } });
}
