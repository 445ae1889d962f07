import type { AuditEvent } from '@fdm/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_FACE, Empty, Item, ListScreen, Missing, OfflineBanner, Tap, Text } from '@/components/ui';
import { ACTION_LOOKS } from '@/lib/constants/activity';
import { useActivity } from '@/lib/hooks/use-activity';
import { useNow } from '@/lib/hooks/use-now';
import { useWide } from '@/lib/hooks/use-wide';
import { ClockCounterClockwiseIcon } from '@/lib/theme/icons';
import { describeEvent } from '@/lib/utils/activity-words';
import { formatDateTime } from '@/lib/utils/format';

const EventRow = memo(function EventRow({ item: event }: { item: AuditEvent }): ReactElement {
  const now = useNow();
  const wide = useWide();
  const { icon, tone } = ACTION_LOOKS[event.action];
  const { title, note, actor } = describeEvent(event);
  const stamp = (
    <Text variant="caption" tone="quiet" className="max-w-full">
      {formatDateTime(event.at, now)}
      {actor && ` · ${actor}`}
    </Text>
  );
  const content = (
    <Item icon={icon} tone={tone} title={title} aside={wide && stamp}>
      {event.targetLabel ? <Text variant="small">{event.targetLabel}</Text> : null}
      {note ? (
        <Text variant="small" tone="quiet">
          {note}
        </Text>
      ) : null}
      {!wide && stamp}
    </Item>
  );
  const face = `${CARD_FACE} p-3.5`;
  if (!event.deviceId) return <View className={face}>{content}</View>;
  return (
    <Tap role="link" onPress={() => router.push(`/devices/${event.deviceId}`)} className={face}>
      {content}
    </Tap>
  );
});

export function ActivityScreen(): ReactElement {
  const { query, items, first } = useActivity();
  return (
    <ListScreen
      title="Activity"
      width="wide"
      subtitle="Who did what, newest first. It cannot be edited."
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
      items={items}
      keyOf={({ id }) => id}
      Row={EventRow}
      paging={query}
      empty={
        first ? (
          <Empty
            icon={ClockCounterClockwiseIcon}
            title="No activity yet"
            body="Each enrolment and command is recorded here. Start by creating an enrolment code under Fleet."
          />
        ) : (
          <Missing query={query} />
        )
      }
    />
  );
}
