import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Empty, ListScreen, Missing, OfflineBanner, Rise, SearchField } from '@/components/ui';
import { useFleet, type FleetFilter } from '@/lib/hooks/use-devices';
import { useOffline } from '@/lib/hooks/use-offline';
import { useSearch } from '@/lib/hooks/use-search';
import { useWide } from '@/lib/hooks/use-wide';
import { useSession } from '@/lib/stores/session';
import { DeviceMobileIcon, MagnifyingGlassIcon, PlusIcon, ShieldCheckIcon } from '@/lib/theme/icons';
import { formatCount } from '@/lib/utils/format';
import { DeviceRow } from './DeviceRow';
import { Filters } from './Filters';

export function FleetScreen(): ReactElement {
  const company = useSession((session) => session.user?.companyName);
  const [filter, setFilter] = useState<FleetFilter>('all');
  const { q, box } = useSearch();
  const { query, items, first } = useFleet(filter, q);
  const offline = useOffline(query);
  const wide = useWide();
  // The counts are the same under every filter, so they stay while the next one loads.
  const [figures, setFigures] = useState(first);
  if (first && first !== figures) setFigures(first);
  const newCode = { icon: PlusIcon, disabled: offline, onPress: () => router.push('/new-code') };
  const total = figures?.total ?? null;
  const count =
    total === null ? null : q ? formatCount(total, 'match', 'matches') : formatCount(total, 'phone');

  function empty(): ReactElement {
    if (!first) return <Missing query={query} />;
    if (!q && filter === 'all')
      return (
        <Empty
          icon={DeviceMobileIcon}
          tone="brand"
          title="No enrolled devices — create an enrolment code"
          body="Give the code to an employee, who enters it in the app on their phone."
        >
          <Button {...newCode} label="Create an enrolment code" />
        </Empty>
      );
    if (!q && filter === 'attention')
      return (
        <Empty
          icon={ShieldCheckIcon}
          tone="good"
          title="Nothing needs attention"
          body="No phone has reported anything that would stop you finding, locking or erasing it."
        />
      );
    return (
      <Empty
        icon={MagnifyingGlassIcon}
        title="No phones match"
        body="Try part of a name or number. Retired phones have a filter of their own."
      >
        <Button
          kind="outline"
          label="Show all phones"
          onPress={() => {
            box.onChange('');
            setFilter('all');
          }}
        />
      </Empty>
    );
  }

  return (
    <ListScreen
      title="Fleet"
      width="wide"
      subtitle={[company, count].filter(Boolean).join(' · ')}
      action={<Button {...newCode} iconOnly={!wide} label="New enrolment code" />}
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
      items={items}
      keyOf={({ id }) => id}
      Row={DeviceRow}
      paging={query}
      empty={empty()}
    >
      <Rise>
        <SearchField label="Search by number or label" {...box} />
        <Filters figures={figures} value={filter} onChange={setFilter} />
      </Rise>
    </ListScreen>
  );
}
