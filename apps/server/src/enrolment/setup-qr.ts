import { ADMIN_RECEIVER_CLASS, type ProvisioningExtras } from '@fdm/contract';
import type { Settings } from '../settings.ts';

/** The text of the QR code that Android's setup wizard reads on a reset phone. */
export function setupQr(
  { apk, publicUrl, androidPackage }: Settings,
  msisdn: string,
  code: string,
): string | null {
  if (!apk || !publicUrl) return null;
  const extras: ProvisioningExtras = { serverUrl: publicUrl, msisdn, code };
  const fields = Object.entries({
    DEVICE_ADMIN_COMPONENT_NAME: `${androidPackage}/${ADMIN_RECEIVER_CLASS}`,
    DEVICE_ADMIN_PACKAGE_DOWNLOAD_LOCATION: apk.url,
    DEVICE_ADMIN_SIGNATURE_CHECKSUM: apk.checksum,
    // Otherwise Android disables the camera, the clock and most other apps that the phone came with.
    LEAVE_ALL_SYSTEM_APPS_ENABLED: true,
    ADMIN_EXTRAS_BUNDLE: extras,
  });
  return JSON.stringify(
    Object.fromEntries(fields.map(([name, value]) => [`android.app.extra.PROVISIONING_${name}`, value])),
  );
}
