import { CURRENT_RELEASE } from '@fdm/contract';
import type { BuildExtra } from '../../lib/phone/build';

/** A build with push and no maps key, made for the simulator's fake API. */
export function appConfig(): { version: string; extra: BuildExtra } {
  return {
    version: '0.1.0',
    extra: {
      release: CURRENT_RELEASE,
      serverUrl: 'https://fake-api.invalid',
      hasMapsKey: false,
      eas: { projectId: '0b6f0c1e-5d0e-4b53-9a53-0d5f1c1a7e11' },
    },
  };
}
