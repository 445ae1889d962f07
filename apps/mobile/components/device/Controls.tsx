import { isEraseUnderWay, type Command, type CommandType, type Device } from '@fdm/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StatePills } from '@/components/fleet/StatePills';
import { Button, Card, Divider, Notice, Text } from '@/components/ui';
import { COMMAND_LOOKS, PROGRESS_LOOKS } from '@/lib/constants/commands';
import { useSender } from '@/lib/hooks/use-commands';
import { useDeviceChange } from '@/lib/hooks/use-devices';
import { useNow } from '@/lib/hooks/use-now';
import { ArchiveIcon, CheckCircleIcon, LockOpenIcon, SirenIcon } from '@/lib/theme/icons';
import { describeCommand, lastSeen } from '@/lib/utils/command-words';
import { describePinUnlock, describeStanding, isErasing } from '@/lib/utils/device-words';
import { confirmByTouch } from '@/lib/utils/haptics';
import { SendFailure, type Asking, type Question } from './dialogs/ActionDialog';
import { FoundDialog, RetireDialog, UnlockDialog } from './dialogs/Confirmations';
import { EraseDialog } from './dialogs/EraseDialog';
import { LockDialog, LostDialog, MessageDialog } from './dialogs/MessageDialogs';

const BUTTONS: { type: CommandType; label: string }[] = [
  { type: 'locate', label: 'Locate now' },
  { type: 'ring', label: 'Ring' },
  { type: 'lock', label: 'Lock with message' },
  { type: 'unlock', label: 'Unlock' },
  { type: 'message', label: 'Message' },
  { type: 'erase', label: 'Erase' },
];

const DIALOGS: Record<Question, (asking: Asking) => ReactElement> = {
  lock: LockDialog,
  unlock: UnlockDialog,
  message: MessageDialog,
  erase: EraseDialog,
  lost: LostDialog,
  found: FoundDialog,
  retire: RetireDialog,
};

/** What is known of the phone now, and everything that a manager can do to it. */
export function Controls({
  device,
  history,
  offline,
}: {
  device: Device;
  history: Command[];
  offline: boolean;
}): ReactElement {
  const now = useNow();
  const [question, setQuestion] = useState<Question | null>(null);
  const [drafts] = useState(() => new Map<Question, string>());
  const change = useDeviceChange(device.id);
  const sender = useSender(device.id, history, finish);

  function finish(): void {
    confirmByTouch();
    if (question) drafts.delete(question);
    setQuestion(null);
  }

  function ask(next: Question | null): void {
    if (next) {
      change.reset();
      sender.reset();
    }
    setQuestion(next);
  }

  const retired = device.retiredAt !== null;
  const erasing = isErasing(device);
  const eraseUnderWay = isEraseUnderWay(device.erase?.status ?? null);
  const missing = device.lost || device.held || (device.erase !== null && !erasing);
  const buttons = BUTTONS.filter(({ type }) => !retired || (device.held && type === 'erase'));
  const standing = describeStanding(device, history, now);
  const unlocked = describePinUnlock(device, now);
  const { sent } = sender;
  // A done lock or unlock may since have been undone, so only the phone's standing speaks for it.
  const outdated =
    sent?.state === 'done' && (sent.type === 'lock' || (sent.type === 'unlock' && device.locked));
  const progress =
    sent && !erasing && !outdated && sent.type !== 'erase' && describeCommand(sent, device, now);
  const Asked = question && DIALOGS[question];

  return (
    <>
      {unlocked && (
        <Notice {...unlocked} icon={LockOpenIcon}>
          <Button
            kind="outline"
            label="Yes, it is found"
            disabled={offline || eraseUnderWay}
            onPress={() => ask('found')}
          />
        </Notice>
      )}
      <Card
        title="Status"
        aside={
          <Text variant="small" tone="quiet" className="shrink">
            {lastSeen(device, now).replace(/^./, (first) => first.toUpperCase())}
          </Text>
        }
      >
        <StatePills device={device} />
        {standing.map((statement) => (
          <Notice key={statement.title} {...statement} />
        ))}
        {buttons.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {buttons.map(({ type, label }) => (
              <Button
                key={type}
                label={label}
                icon={COMMAND_LOOKS[type].icon}
                kind={type === 'locate' ? 'primary' : type === 'erase' ? 'caution' : 'outline'}
                stacked={buttons.length > 1}
                className="grow basis-[30%]"
                disabled={offline || erasing}
                busy={!question && sender.pending?.type === type}
                onPress={() => (type === 'locate' || type === 'ring' ? sender.send({ type }) : ask(type))}
              />
            ))}
          </View>
        )}
        {erasing && buttons.length > 0 && (
          <Text variant="caption" tone="quiet">
            An erase cannot be withdrawn, and the phone takes no further commands.
          </Text>
        )}
        {sent && progress && !standing.some(({ body }) => body.startsWith(progress)) && (
          <Notice
            urgent
            tone={PROGRESS_LOOKS[sent.state].tone}
            title={`${COMMAND_LOOKS[sent.type].label}: ${sent.state}`}
            body={progress}
          />
        )}
        {!question && <SendFailure error={sender.error} />}
        {(missing || !retired) && (
          <>
            <Divider />
            <View className="flex-row flex-wrap gap-2">
              {missing && (
                <Button
                  kind="outline"
                  icon={CheckCircleIcon}
                  label="Mark found"
                  className="grow basis-[40%]"
                  disabled={offline || eraseUnderWay}
                  onPress={() => ask('found')}
                />
              )}
              {!device.lost && !retired && device.state !== 'wiped' && (
                <Button
                  kind="caution"
                  icon={SirenIcon}
                  label="Mark lost"
                  className="grow basis-[40%]"
                  disabled={offline}
                  onPress={() => ask('lost')}
                />
              )}
              {!retired && (
                <Button
                  kind="outline"
                  icon={ArchiveIcon}
                  label="Retire"
                  className="grow basis-[40%]"
                  disabled={offline}
                  onPress={() => ask('retire')}
                />
              )}
            </View>
          </>
        )}
      </Card>
      {Asked && <Asked {...{ device, offline, sender, change, drafts, ask, finish }} />}
    </>
  );
}
