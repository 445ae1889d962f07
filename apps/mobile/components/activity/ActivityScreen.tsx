import { COMMAND_TYPES, LOCATION_OUTCOMES, type AuditEvent } from '@fdm/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_FACE, Empty, Item, ListScreen, Missing, OfflineBanner, Tap, Text } from '@/components/ui';
import { ACTION_LOOKS } from '@/lib/constants/activity';
import { COMMAND_LOOKS } from '@/lib/constants/commands';
import { LOCATION_LABELS } from '@/lib/constants/devices';
import { useActivity } from '@/lib/hooks/use-activity';
import { useNow } from '@/lib/hooks/use-now';
import { ClockCounterClockwiseIcon } from '@/lib/theme/icons';
import { formatDateTime } from '@/lib/utils/format';

function titleOf({ action, detail }: AuditEvent): string {
  const { label } = ACTION_LOOKS[action];
  if (!action.startsWith('command.')) return label;
  const type = COMMAND_TYPES.find((known) => known === detail.type);
  if (type === 'erase' && action === 'command.done') return 'Erase started on the phone; silent since';
  return (type ? COMMAND_LOOKS[type].label : 'Command') + label;
}

function valueOf(value: AuditEvent['detail'][string] | undefined): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  const outcome = LOCATION_OUTCOMES.find((known) => known === value);
  return outcome ? LOCATION_LABELS[outcome] : String(value ?? 'Not set');
}

function noteOf({ detail }: AuditEvent): string | null {
  if (detail.error) return String(detail.error);
  return 'to' in detail ? `${valueOf(detail.from)} → ${valueOf(detail.to)}` : null;
}

const EventRow = memo(function EventRow({ item: event }: { item: AuditEvent }): ReactElement {
  const now = useNow();
  const { icon, tone } = ACTION_LOOKS[event.action];
  const note = noteOf(event);
  const actor = event.actorName ?? (event.deviceId ? null : 'the platform operator');
  const content = (
    <Item icon={icon} tone={tone} title={titleOf(event)}>
      <Text variant="small">{[event.targetLabel, note].filter(Boolean).join(' · ')}</Text>
      <Text variant="caption" tone="quiet">
        {formatDateTime(event.at, now)}
        {actor && ` · by ${actor}`}
      </Text>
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
      subtitle="Who did what, newest first. Nobody can edit it."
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
