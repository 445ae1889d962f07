import { isFinished, type Command } from '@fdm/contract';
import { clsx } from 'clsx';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  Fact,
  Item,
  Missing,
  Notice,
  OfflineBanner,
  Rise,
  Screen,
  Text,
  TINTS,
  Glyph,
} from '@/components/ui';
import { isNotAvailable } from '@/lib/api/errors';
import { COMMAND_LOOKS, PROGRESS_LOOKS, SCOPE_LABELS } from '@/lib/constants/commands';
import { useCommand } from '@/lib/hooks/use-commands';
import { useDevice } from '@/lib/hooks/use-devices';
import { useNow } from '@/lib/hooks/use-now';
import { CheckIcon, ClockCounterClockwiseIcon, DeviceMobileIcon, InfoIcon, XIcon } from '@/lib/theme/icons';
import { describeCommand } from '@/lib/utils/command-words';
import { formatDateTime, formatExactTime } from '@/lib/utils/format';

function Timeline({ steps, now }: { steps: Command['timeline']; now: number }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ state, at }, index) => {
        const last = index === steps.length - 1;
        const { label, tone } = PROGRESS_LOOKS[state];
        const shade = last ? tone : 'quiet';
        return (
          <View role="listitem" key={index} className="flex-row gap-3">
            <View className="items-center">
              <View className={clsx('h-7 w-7 items-center justify-center rounded-full', TINTS[shade])}>
                <Glyph icon={tone === 'danger' ? XIcon : CheckIcon} tone={shade} size={14} weight="bold" />
              </View>
              {!last && <View className="w-px grow bg-line" />}
            </View>
            <View className={clsx('flex-1', !last && 'pb-4')}>
              <Text variant="strong">{label}</Text>
              <Text variant="small" tone="quiet">
                {formatExactTime(at, now)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

function CommandCards({ command }: { command: Command }): ReactElement {
  const device = useDevice(command.deviceId).data;
  const now = useNow();
  const { label, tone } = PROGRESS_LOOKS[command.state];
  const { message, eraseScope } = command.payload;
  return (
    <>
      <Rise>
        <Notice urgent tone={tone} title={label} body={describeCommand(command, device, now)} />
        <Card title="Timeline" icon={ClockCounterClockwiseIcon}>
          <Timeline steps={command.timeline} now={now} />
        </Card>
      </Rise>
      <Rise order={1}>
        <Card title="Details" icon={InfoIcon}>
          <Fact label="Sent by" value={command.issuedByName} />
          {message ? <Fact label="Message" value={message} /> : null}
          {eraseScope && <Fact label="Erases" value={SCOPE_LABELS[eraseScope]} />}
          {!isFinished(command.state) && (
            <Fact label="Expires" value={formatDateTime(command.expiresAt, now)} />
          )}
        </Card>
        <Card>
          <Item
            icon={DeviceMobileIcon}
            title={device?.ownerLabel ?? 'The phone'}
            detail={device?.model}
            onPress={() => router.dismissTo(`/devices/${command.deviceId}`)}
          />
        </Card>
      </Rise>
    </>
  );
}

export function CommandScreen(): ReactElement {
  const query = useCommand(useLocalSearchParams<{ id: string }>().id);
  const command = isNotAvailable(query.error) ? undefined : query.data;
  return (
    <Screen
      title={command ? `${COMMAND_LOOKS[command.type].label} command` : 'Command'}
      back={command ? `/devices/${command.deviceId}` : '/fleet'}
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
    >
      {command ? <CommandCards command={command} /> : <Missing query={query} />}
    </Screen>
  );
}
