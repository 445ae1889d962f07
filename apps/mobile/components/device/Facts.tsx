import { formatMsisdn, type Ability, type Device, type PolicyControl } from '@fdm/contract';
import type { ReactElement } from 'react';
import { Card, Fact, Item, Pill, Text } from '@/components/ui';
import { SCOPE_LABELS } from '@/lib/constants/commands';
import { LOCATION_LABELS, MODE_LABELS } from '@/lib/constants/devices';
import { useNow } from '@/lib/hooks/use-now';
import { CrosshairIcon, InfoIcon, LockIcon, ShieldCheckIcon, TrashIcon, type Icon } from '@/lib/theme/icons';
import { adviceFor, isErasing, isGone, judgeAbility } from '@/lib/utils/device-words';
import { formatDateTime, formatNumber, formatTimeAndAge } from '@/lib/utils/format';

const UNKNOWN = 'Not reported';

const PUSH_LABELS: Record<Device['push'], string> = {
  ready: 'Ready',
  no_token: 'Not available on this phone',
  not_configured: 'Not set up',
};

const CONTROL_LABELS: Record<PolicyControl, string> = {
  coarseLocation: 'approximate location',
  fineLocation: 'precise location',
  backgroundLocation: 'background location',
  notifications: 'notifications',
  locationOn: 'turning location on',
  locationSwitchFrozen: 'freezing the location switch',
  uninstallBlocked: 'blocking uninstall',
  userControlDisabled: 'blocking force stop',
  pauseLimited: 'limiting pauses',
};

function AbilityRow({
  icon,
  title,
  device,
  ability,
}: {
  icon: Icon;
  title: string;
  device: Device;
  ability: Ability;
}): ReactElement {
  const { tone, label } = judgeAbility(device, ability, useNow());
  const advice = adviceFor(device, ability);
  return (
    <Item icon={icon} tone={tone} title={title} aside={<Pill tone={tone} label={label} />}>
      {ability.reason && <Text variant="small">{ability.reason}</Text>}
      {advice && (
        <Text variant="small" tone="quiet">
          {advice}
        </Text>
      )}
    </Item>
  );
}

export function ProtectionCard({ device }: { device: Device }): ReactElement | null {
  // It takes no commands, and Status says why.
  if (isErasing(device) || isGone(device)) return null;
  const { locate, lock, erase } = device.protection;
  const oneCause = !locate.ok && locate.reason === lock.reason && lock.reason === erase.reason;
  return (
    <Card title="Protection" icon={ShieldCheckIcon}>
      <Text variant="small" tone="quiet">
        Could this phone be found, locked and erased today, going by its last report?
      </Text>
      {oneCause ? (
        <AbilityRow icon={ShieldCheckIcon} title="Find, lock and erase" device={device} ability={locate} />
      ) : (
        <>
          <AbilityRow icon={CrosshairIcon} title="Find" device={device} ability={locate} />
          <AbilityRow icon={LockIcon} title="Lock" device={device} ability={lock} />
          <AbilityRow icon={TrashIcon} title="Erase" device={device} ability={erase} />
        </>
      )}
    </Card>
  );
}

export function DeviceInfo({ device }: { device: Device }): ReactElement {
  const now = useNow();
  const { screenLockSet, locationPolicy, policyRefusals } = device;
  const companyProfile = device.activationMode === 'work_profile' && device.companyOwned;
  return (
    <Card title="Device info" icon={InfoIcon}>
      <Fact label="Number" value={formatMsisdn(device.msisdn)} />
      <Fact label="Model" value={device.model} />
      <Fact label="Android" value={device.osVersion} />
      <Fact
        label="Mode"
        value={MODE_LABELS[device.activationMode] + (companyProfile ? ', company-owned' : '')}
      />
      <Fact label="Device admin" value={device.adminActive ? 'On' : 'Off'} />
      <Fact label="Screen lock" value={screenLockSet === null ? UNKNOWN : screenLockSet ? 'Set' : 'None'} />
      <Fact label="Location" value={locationPolicy ? LOCATION_LABELS[locationPolicy] : UNKNOWN} />
      {policyRefusals.length > 0 && (
        <Fact
          label="Android refused"
          tone="warning"
          value={policyRefusals.map((control) => CONTROL_LABELS[control]).join(', ')}
        />
      )}
      <Fact label="An erase covers" value={SCOPE_LABELS[device.eraseScope]} />
      <Fact label="Battery" value={device.batteryPct === null ? UNKNOWN : `${device.batteryPct}%`} />
      <Fact
        label="Last check-in"
        value={device.lastCheckInAt ? formatTimeAndAge(device.lastCheckInAt, now) : 'None yet'}
      />
      {device.droppedFixes > 0 && (
        <Fact label="Fixes dropped while offline" value={formatNumber(device.droppedFixes)} />
      )}
      <Fact label="Push" value={PUSH_LABELS[device.push]} />
      <Fact label="App version" value={device.appVersion} />
      <Fact label="Enrolled" value={formatDateTime(device.enrolledAt, now)} />
    </Card>
  );
}
