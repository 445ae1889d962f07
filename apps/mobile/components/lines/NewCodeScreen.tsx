import { formatMsisdn, type EnrolmentCode, type Line } from '@fdm/contract';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import {
  Button,
  CARD_FACE,
  Empty,
  Failure,
  Item,
  ListScreen,
  Missing,
  OfflineBanner,
  Screen,
  SearchField,
  Tap,
  Text,
} from '@/components/ui';
import { useLines, useNewCode } from '@/lib/hooks/use-lines';
import { useOffline } from '@/lib/hooks/use-offline';
import { useSearch } from '@/lib/hooks/use-search';
import { SimCardIcon } from '@/lib/theme/icons';
import { formatCount } from '@/lib/utils/format';
import { confirmByTouch } from '@/lib/utils/haptics';
import { CodeCards } from './CodeCards';
import { WHO_REGISTERS } from './LinesScreen';

const HEADER = { title: 'New enrolment code', back: '/fleet' } as const;

function LinePicker({ onMade }: { onMade: (line: Line, code: EnrolmentCode) => void }): ReactElement {
  const { q, box } = useSearch(useLocalSearchParams<{ line?: string }>().line);
  const { query, items, first } = useLines('unenrolled', q);
  const { mutate, isPending, error } = useNewCode();
  const disabled = useOffline(query) || isPending;
  // A second code would void the first, so a double tap must not get as far as the next render.
  const asking = useRef(false);

  const Row = useCallback(
    ({ item: line }: { item: Line }) => {
      function pick(): void {
        if (asking.current) return;
        asking.current = true;
        mutate(line.id, {
          onSuccess: (code) => onMade(line, code),
          onSettled: () => (asking.current = false),
        });
      }
      return (
        <Tap disabled={disabled} onPress={pick} className={`${CARD_FACE} p-3.5`}>
          <Item
            icon={SimCardIcon}
            title={line.ownerLabel}
            detail={formatMsisdn(line.msisdn)}
            aside={
              <Text variant="label" tone="brand">
                Create code
              </Text>
            }
          />
        </Tap>
      );
    },
    [disabled, mutate, onMade],
  );

  return (
    <ListScreen
      {...HEADER}
      subtitle={first ? `${formatCount(first.total ?? 0, 'line')} not yet enrolled` : 'Pick a line'}
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
      items={items}
      keyOf={({ id }) => id}
      Row={Row}
      paging={query}
      empty={
        first ? (
          <Empty
            icon={SimCardIcon}
            title={q ? 'No free line matches' : 'No line is free to enrol'}
            body={`${WHO_REGISTERS} To reuse an enrolled line, retire its phone first.`}
          />
        ) : (
          <Missing query={query} />
        )
      }
    >
      <SearchField label="Search lines" {...box} />
      <Text variant="small" tone="quiet">
        Pick a line. Its code works once, for 24 h, and replaces any earlier code for that line.
      </Text>
      <Failure error={error} />
    </ListScreen>
  );
}

export function NewCodeScreen(): ReactElement {
  const [made, setMade] = useState<{ line: Line; code: EnrolmentCode }>();
  const onMade = useCallback((line: Line, code: EnrolmentCode) => {
    confirmByTouch();
    setMade({ line, code });
  }, []);
  if (!made) return <LinePicker onMade={onMade} />;
  return (
    <Screen {...HEADER} subtitle="Give this to the employee">
      <CodeCards {...made} />
      <Button kind="plain" label="Pick another line" onPress={() => setMade(undefined)} />
    </Screen>
  );
}
