import { formatMsisdn, type Device } from '@fdm/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { History } from '@/components/commands/History';
import { ListScreen, Missing, OfflineBanner, Rise, Screen, Segments } from '@/components/ui';
import { queryClient } from '@/lib/api/cache';
import { isNotAvailable } from '@/lib/api/errors';
import { useCommandHistory } from '@/lib/hooks/use-commands';
import { useDevice } from '@/lib/hooks/use-devices';
import { useOffline } from '@/lib/hooks/use-offline';
import { useWide } from '@/lib/hooks/use-wide';
import { Controls } from './Controls';
import { DeviceInfo, ProtectionCard } from './Facts';
import { AppRow, useInstalledApps } from './InstalledApps';
import { LocationCard } from './LocationCard';

const SIDE_COLUMN = 'w-[460px]';
const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'apps', label: 'Installed apps' },
] as const;

function Overview({
  device,
  offline,
  wide,
}: {
  device: Device;
  offline: boolean;
  wide: boolean;
}): ReactElement {
  const history = useCommandHistory(device.id);
  const location = <LocationCard device={device} tall={wide} />;
  const commands = <History device={device} history={history} offline={offline} />;
  // The controls keep their place in the tree, so turning a tablet does not close a dialog.
  return (
    <View className={wide ? 'flex-row-reverse items-start gap-3' : undefined}>
      <View className={wide ? SIDE_COLUMN : undefined}>
        <Rise>
          <Controls device={device} history={history.items} offline={offline} />
          {!wide && location}
          {!wide && commands}
          <ProtectionCard device={device} />
          <DeviceInfo device={device} />
        </Rise>
      </View>
      {wide && (
        <View className="flex-1">
          <Rise order={1}>
            {location}
            {commands}
          </Rise>
        </View>
      )}
    </View>
  );
}

function DeviceDetail({
  device,
  offline,
  banner,
}: {
  device: Device;
  offline: boolean;
  banner: ReactElement;
}): ReactElement {
  const wide = useWide();
  const [tab, setTab] = useState<'overview' | 'apps'>('overview');
  const hasApps = device.activationMode === 'fully_managed';
  const onApps = hasApps && tab === 'apps';
  const apps = useInstalledApps(device, onApps, offline);
  const tabs = hasApps && <Segments tabs label="Sections" options={TABS} value={tab} onChange={setTab} />;
  return (
    <ListScreen
      title={device.ownerLabel}
      subtitle={`${device.model} · ${formatMsisdn(device.msisdn)}`}
      back="/fleet"
      action={wide && <View className={SIDE_COLUMN}>{tabs}</View>}
      width="wide"
      banner={banner}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      items={onApps ? apps.items : []}
      keyOf={({ packageName }) => packageName}
      Row={AppRow}
      empty={onApps ? apps.empty : <Overview device={device} offline={offline} wide={wide} />}
    >
      {!wide && tabs}
      {onApps && apps.header}
    </ListScreen>
  );
}

export function DeviceScreen(): ReactElement {
  const query = useDevice(useLocalSearchParams<{ id: string }>().id);
  const offline = useOffline(query);
  const banner = <OfflineBanner query={query} />;
  if (query.data && !isNotAvailable(query.error))
    return <DeviceDetail key={query.data.id} device={query.data} offline={offline} banner={banner} />;
  return (
    <Screen title="Phone" back="/fleet" banner={banner}>
      <Missing query={query} />
    </Screen>
  );
}
