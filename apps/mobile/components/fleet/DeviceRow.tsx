import { formatMsisdn, type FleetDevice } from '@fdm/contract';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_FACE, Glyph, Item, Tap, Text } from '@/components/ui';
import { MODE_LABELS, STATE_LOOKS } from '@/lib/constants/devices';
import { useNow } from '@/lib/hooks/use-now';
import { useWide } from '@/lib/hooks/use-wide';
import { BatteryFullIcon, BatteryLowIcon, BatteryMediumIcon, ClockIcon, type Icon } from '@/lib/theme/icons';
import { isGone, mainConcern } from '@/lib/utils/device-words';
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
  const wide = useWide();
  const { icon, tone } = STATE_LOOKS[device.state];
  const { ownerLabel, model, lastCheckInAt, batteryPct } = device;
  const number = formatMsisdn(device.msisdn);
  const alarm = !isGone(device) && (tone === 'danger' || device.held);
  const edge = alarm ? 'border-l-danger-fill' : device.needsAttention && 'border-l-warning-fill';

  const pills = <StatePills device={device} />;
  const figures = (
    <>
      <Figure
        icon={ClockIcon}
        text={lastCheckInAt ? `Checked in ${formatAgo(lastCheckInAt, now)}` : 'No check-in yet'}
      />
      {batteryPct !== null && <Figure icon={batteryIcon(batteryPct)} text={`${batteryPct}%`} />}
    </>
  );
  const concern = device.needsAttention && mainConcern(device);
  const warning = concern ? (
    <Text variant="badge" tone="warning" className="pt-0.5">
      {concern}
    </Text>
  ) : null;

  return (
    <Tap
      role="link"
      onPress={() => router.push(`/devices/${device.id}`)}
      className={clsx(
        CARD_FACE,
        wide ? 'flex-row items-center gap-4 px-3.5 py-2' : 'p-3.5',
        edge && ['border-l-[3px] pl-3', edge],
      )}
    >
      {wide ? (
        <>
          <View className="flex-1">
            <Item icon={icon} tone={tone} title={ownerLabel} detail={number} />
          </View>
          <View className="w-[19%] gap-0.5">
            <Text variant="small">{model}</Text>
            <Text variant="caption" tone="quiet">
              {MODE_LABELS[device.activationMode]}
            </Text>
          </View>
          <View className="w-[17%] gap-1">{figures}</View>
          <View className="w-[28%] gap-0.5">
            {pills}
            {warning}
          </View>
        </>
      ) : (
        <Item icon={icon} tone={tone} title={ownerLabel} detail={`${model} · ${number}`} aside={pills}>
          <View className="flex-row flex-wrap gap-x-3">{figures}</View>
          {warning}
        </Item>
      )}
    </Tap>
  );
});
