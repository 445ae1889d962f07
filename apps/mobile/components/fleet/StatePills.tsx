import type { FleetDevice } from '@fdm/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui';
import { STATE_LOOKS } from '@/lib/constants/devices';
import { ERASE_PILLS } from '@/lib/utils/command-words';
import { isGone } from '@/lib/utils/device-words';

/** The state, and beside it whatever that state would hide. */
export function StatePills({ device }: { device: FleetDevice }): ReactElement {
  const { state, erase } = device;
  const gone = isGone(device);
  const hidden = (
    [
      ['lost', device.lost],
      ['locked', device.locked && !gone],
      ['non_compliant', !device.compliant && !gone && state !== 'pending' && state !== 'retired'],
    ] as const
  ).flatMap(([other, holds]) => (holds && other !== state ? [other] : []));
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {[state, ...hidden].map((shown) => (
        <Pill key={shown} label={STATE_LOOKS[shown].label} tone={STATE_LOOKS[shown].tone} />
      ))}
      {erase && (
        <Pill label={ERASE_PILLS[erase.status]} tone={erase.status === 'started' ? 'quiet' : 'danger'} />
      )}
    </View>
  );
}
