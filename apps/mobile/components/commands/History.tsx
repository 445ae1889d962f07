import type { Device } from '@fdm/contract';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Card, Divider, Item, Missing, More, Notice, Pill, Text } from '@/components/ui';
import type { Reply } from '@/lib/api/request';
import { COMMAND_LOOKS, PROGRESS_LOOKS } from '@/lib/constants/commands';
import { useNow } from '@/lib/hooks/use-now';
import type { Paged } from '@/lib/hooks/use-paged';
import { ClockCounterClockwiseIcon } from '@/lib/theme/icons';
import { describeCommand } from '@/lib/utils/command-words';
import { formatDateTime } from '@/lib/utils/format';

export function History({
  device,
  offline,
  history: { query, items, first },
}: {
  device: Device;
  /** The screen's banner already says that everything may be out of date. */
  offline: boolean;
  history: Paged<Reply<'listCommands'>>;
}): ReactElement {
  const now = useNow();
  return (
    <Card title="Command history" icon={ClockCounterClockwiseIcon}>
      {!first && <Missing query={query} />}
      {first && query.error && !offline && (
        <Notice tone="warning" title="This history may be out of date" body={query.error.message} />
      )}
      {first && items.length === 0 && (
        <Text variant="small" tone="quiet">
          {device.retiredAt
            ? 'No command was sent to this phone.'
            : 'No commands yet. Each one that you send is tracked here until it ends.'}
        </Text>
      )}
      {items.map((command, index) => {
        const { label, icon, tone } = COMMAND_LOOKS[command.type];
        return (
          <Fragment key={command.id}>
            {index > 0 && <Divider />}
            <Item
              icon={icon}
              tone={tone}
              title={label}
              aside={<Pill {...PROGRESS_LOOKS[command.state]} />}
              onPress={() => router.push(`/commands/${command.id}`)}
            >
              <Text variant="small">{describeCommand(command, device, now)}</Text>
              <Text variant="caption" tone="quiet">
                {formatDateTime(command.issuedAt, now)} · by {command.issuedByName}
              </Text>
            </Item>
          </Fragment>
        );
      })}
      <More paging={query} />
    </Card>
  );
}
