import type { EnrolmentStatus } from '@fdm/agent';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Button, Card, Item, Notice, Skeleton, Text } from '@/components/ui';
import { ACCESS_LOOKS } from '@/lib/constants/privacy';
import { usePhone } from '@/lib/hooks/use-phone';
import { ArrowClockwiseIcon, ClockCounterClockwiseIcon, CloudSlashIcon } from '@/lib/theme/icons';
import { formatDateTime } from '@/lib/utils/format';

export const ACCESS_LOG_KEY = ['location-access'];

function Entries({ deviceId }: { deviceId: string }): ReactElement {
  const { agent, status } = usePhone();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...ACCESS_LOG_KEY, deviceId],
    queryFn: ({ pageParam }) => agent.locationAccess(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  // Tabs stay mounted, so coming back to this one would otherwise show an old list as current.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const entries = data?.pages.flatMap((page) => page.items);

  return (
    <>
      {isError && (
        <Notice
          tone="warning"
          icon={CloudSlashIcon}
          title={entries ? 'This list may be out of date' : 'This list could not be loaded'}
          body="It comes from the server. Check your connection and try again."
        >
          <Button
            kind="outline"
            icon={ArrowClockwiseIcon}
            label="Try again"
            busy={isFetching}
            onPress={() => refetch()}
          />
        </Notice>
      )}
      {!entries && !isError && <Skeleton rows={1} />}
      {entries?.length === 0 && (
        <Text variant="small">No fleet manager has asked for or viewed this phone’s location.</Text>
      )}
      {entries?.map(({ at, kind, managerName }, index) => {
        const { label, icon, tone } = ACCESS_LOOKS[kind];
        return (
          <Item
            key={index}
            icon={icon}
            tone={tone}
            title={managerName}
            detail={`${label} · ${formatDateTime(at, status.now)}`}
          />
        );
      })}
      {hasNextPage && (
        <Button kind="outline" label="Show earlier" busy={isFetching} onPress={() => fetchNextPage()} />
      )}
      {Boolean(entries?.length) && (
        <Text variant="caption" tone="quiet">
          Repeated views by one manager within an hour count once.
        </Text>
      )}
    </>
  );
}

export function AccessLog({ enrolment }: { enrolment: EnrolmentStatus }): ReactElement {
  return (
    <Card title="Who looked at your location" icon={ClockCounterClockwiseIcon}>
      {enrolment.standing === 'managed' || enrolment.standing === 'held' ? (
        <Entries deviceId={enrolment.deviceId} />
      ) : (
        <Text variant="small">
          This phone is no longer connected to your company. Ask your fleet manager for the list.
        </Text>
      )}
    </Card>
  );
}
