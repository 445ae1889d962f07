import { formatMsisdn, type Line } from '@fdm/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import {
  CARD_FACE,
  Empty,
  Item,
  ListScreen,
  Missing,
  OfflineBanner,
  Pill,
  SearchField,
  Tap,
} from '@/components/ui';
import { useLines } from '@/lib/hooks/use-lines';
import { useSearch } from '@/lib/hooks/use-search';
import { useConnection } from '@/lib/stores/connection';
import { MagnifyingGlassIcon, SimCardIcon } from '@/lib/theme/icons';
import { formatCount } from '@/lib/utils/format';

export const WHO_REGISTERS = 'Lines are registered by the platform operator. Ask them to add the number.';

const LineRow = memo(function LineRow({ item: line }: { item: Line }): ReactElement {
  const offline = useConnection((connection) => connection.offline);
  const { deviceId } = line;
  return (
    <Tap
      role="link"
      disabled={offline && !deviceId}
      onPress={() =>
        router.push(
          deviceId ? `/devices/${deviceId}` : { pathname: '/new-code', params: { line: line.msisdn } },
        )
      }
      className={`${CARD_FACE} p-3.5`}
    >
      <Item
        icon={SimCardIcon}
        tone={deviceId ? 'brand' : 'quiet'}
        title={line.ownerLabel}
        detail={formatMsisdn(line.msisdn)}
        aside={deviceId ? <Pill label="Enrolled" tone="good" /> : <Pill label="Not enrolled" />}
      />
    </Tap>
  );
});

export function LinesScreen(): ReactElement {
  const { q, box } = useSearch();
  const { query, items, first } = useLines('all', q);
  const none = q
    ? { icon: MagnifyingGlassIcon, title: 'No lines match' }
    : { icon: SimCardIcon, title: 'No lines yet' };
  return (
    <ListScreen
      title="Lines"
      width="wide"
      subtitle={
        first
          ? formatCount(first.total ?? 0, q ? 'matching line' : 'registered line')
          : 'Registered mobile lines'
      }
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
      items={items}
      keyOf={({ id }) => id}
      Row={LineRow}
      paging={query}
      empty={first ? <Empty {...none} body={WHO_REGISTERS} /> : <Missing query={query} />}
    >
      <SearchField label="Search lines" {...box} />
    </ListScreen>
  );
}
