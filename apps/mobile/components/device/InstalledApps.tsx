import type { Device, InstalledApp } from '@fdm/contract';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, CARD_FACE, Empty, Failure, Item, Missing, SearchField, Text } from '@/components/ui';
import { useInventory, useInventoryRequest } from '@/lib/hooks/use-devices';
import { useNow } from '@/lib/hooks/use-now';
import { useSearch } from '@/lib/hooks/use-search';
import { AndroidLogoIcon, ArrowClockwiseIcon, MagnifyingGlassIcon, SquaresFourIcon } from '@/lib/theme/icons';
import { lastSeen } from '@/lib/utils/command-words';
import { isErasing } from '@/lib/utils/device-words';
import { formatAgo, formatCount, formatTimeAndAge } from '@/lib/utils/format';

export const AppRow = memo(function AppRow({ item: app }: { item: InstalledApp }): ReactElement {
  return (
    <View className={`${CARD_FACE} px-3.5 py-2.5`}>
      <Item
        icon={AndroidLogoIcon}
        tone="quiet"
        title={app.label || app.packageName}
        detail={app.packageName}
        aside={
          <Text variant="caption" tone="quiet" className="max-w-full">
            {app.versionName}
          </Text>
        }
      />
    </View>
  );
});

interface Parts {
  header: ReactElement;
  items: InstalledApp[];
  empty: ReactElement;
}

/** The Installed apps tab in parts, since its rows go straight into the screen's own list. */
export function useInstalledApps(device: Device, shown: boolean, offline: boolean): Parts {
  const query = useInventory(device.id, shown);
  const request = useInventoryRequest(device.id);
  const { q, box } = useSearch();
  const now = useNow();
  const { apps, takenAt, requestedAt } = query.data ?? {};

  const sorted = useMemo(() => {
    const { compare } = new Intl.Collator();
    return [...(apps ?? [])].sort((a, b) => compare(a.label, b.label));
  }, [apps]);
  const wanted = q?.toLowerCase() ?? '';
  const items = sorted.filter((app) => `${app.label}\n${app.packageName}`.toLowerCase().includes(wanted));

  const header = (
    <>
      <SearchField label="Search apps" {...box} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          {takenAt && (
            <Text variant="label">
              {formatCount(sorted.length, 'app')} · Snapshot taken {formatTimeAndAge(takenAt, now)}
            </Text>
          )}
          {requestedAt && (
            <Text variant="small" tone="quiet">
              A new one was requested {formatAgo(requestedAt, now)}. Waiting for the phone,{' '}
              {lastSeen(device, now)}.
            </Text>
          )}
        </View>
        {!device.retiredAt && !isErasing(device) && (
          <Button
            kind="outline"
            icon={ArrowClockwiseIcon}
            label="Request a snapshot"
            disabled={offline}
            busy={request.isPending}
            onPress={() => request.mutate()}
          />
        )}
      </View>
      <Failure error={request.error} />
    </>
  );

  let empty = <Missing query={query} />;
  if (takenAt)
    empty = <Empty icon={MagnifyingGlassIcon} title="No apps match" body="Search by name or package." />;
  else if (query.data)
    empty = (
      <Empty
        icon={SquaresFourIcon}
        title="No snapshot yet"
        body="A managed phone sends one each day, and when you request it."
      />
    );
  return { header, items, empty };
}
