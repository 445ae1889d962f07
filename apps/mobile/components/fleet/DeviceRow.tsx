import { formatMsisdn, type FleetDevice } from '@fdm/contract';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_FACE, Glyph, Item, Tap, Text } from '@/components/ui';
import { STATE_LOOKS } from '@/lib/constants/devices';
import { useNow } from '@/lib/hooks/use-now';
import { BatteryFullIcon, BatteryLowIcon, BatteryMediumIcon, ClockIcon, type Icon } from '@/lib/theme/icons';
import { mainConcern } from '@/lib/utils/device-words';
import { formatAgo } from '@/lib/utils/format';
import { StatePills } from './StatePills';

function Figure({ icon, text }: { icon: Icon; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Glyph icon={icon} size={14} />
      <Text variant="caption" tone="quiet" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function batteryIcon(percent: number): Icon {
  if (percent <= 20) return BatteryLowIcon;
  return percent <= 70 ? BatteryMediumIcon : BatteryFullIcon;
}

export const DeviceRow = memo(function DeviceRow({ item: device }: { item: FleetDevice }): ReactElement {
  const now = useNow();
  const { icon, tone } = STATE_LOOKS[device.state];
  const concern = device.needsAttention && mainConcern(device);
  const edge =
    tone === 'danger' || device.held
      ? 'border-l-danger-fill'
      : device.needsAttention && 'border-l-warning-fill';
  return (
    <Tap
      role="link"
      onPress={() => router.push(`/devices/${device.id}`)}
      className={clsx(CARD_FACE, 'p-3.5', edge && ['border-l-[3px] pl-3', edge])}
    >
      <Item
        icon={icon}
        tone={tone}
        title={device.ownerLabel}
        detail={`${device.model} · ${formatMsisdn(device.msisdn)}`}
        aside={<StatePills device={device} />}
      >
        <View className="flex-row flex-wrap gap-x-3">
          <Figure
            icon={ClockIcon}
            text={
              device.lastCheckInAt ? `Checked in ${formatAgo(device.lastCheckInAt, now)}` : 'No check-in yet'
            }
          />
          {device.batteryPct !== null && (
            <Figure icon={batteryIcon(device.batteryPct)} text={`${device.batteryPct}%`} />
          )}
        </View>
        {concern ? (
          <Text variant="badge" tone="warning" className="pt-0.5">
            {concern}
          </Text>
        ) : null}
      </Item>
    </Tap>
  );
});
