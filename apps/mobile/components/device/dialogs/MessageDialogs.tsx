import { MAX_MESSAGE_CHARS } from '@fdm/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Checkbox, FormField, Text } from '@/components/ui';
import { ChatTextIcon, LockIcon, SirenIcon } from '@/lib/theme/icons';
import { isErasing } from '@/lib/utils/device-words';
import { optionalMessageForm, requiredMessageForm } from '@/lib/validations/message';
import { ActionDialog, Doubt, type Asking, type Question } from './ActionDialog';

const LOCK_EXAMPLE = 'This phone is lost. Please call the office.';

function useMessage(
  { drafts }: Asking,
  question: Question,
  onValid: (message: string | undefined) => void,
): { field: ReactElement; submit: () => void } {
  const required = question === 'message';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(required ? requiredMessageForm : optionalMessageForm),
    defaultValues: { message: drafts.get(question) ?? '' },
    mode: 'onChange',
  });
  const typed = useWatch({ control, name: 'message' });
  useEffect(() => void drafts.set(question, typed), [drafts, question, typed]);
  return {
    submit: handleSubmit(({ message }) => onValid(message || undefined)),
    field: (
      <FormField
        control={control}
        name="message"
        label="Message"
        multiline
        placeholder={required ? undefined : `For example: ${LOCK_EXAMPLE}`}
        hint={`${[...typed].length} of ${MAX_MESSAGE_CHARS} characters. Anyone who holds the phone can read it.`}
      />
    ),
  };
}

export function LockDialog(asking: Asking): ReactElement {
  const { device, sender } = asking;
  const [dismissible, setDismissible] = useState(false);
  const { field, submit } = useMessage(asking, 'lock', (message) =>
    sender.send({ type: 'lock', payload: { message, lockPinRequired: !dismissible } }),
  );
  return (
    <ActionDialog asking={asking} title="Lock with message" icon={LockIcon} confirm="Lock" onConfirm={submit}>
      <Text>
        {device.screenLockSet === false
          ? 'This phone has no PIN to hold it. It shows your message when it receives this, and emergency calls still work.'
          : 'The phone locks when it receives this. Its own PIN opens it again, and emergency calls still work.'}
      </Text>
      <Doubt about="The lock" ability={device.protection.lock} />
      {field}
      {device.screenLockSet === false && device.activationMode === 'fully_managed' && (
        <Checkbox
          label="Let the holder dismiss it"
          detail="Otherwise, from Android 9, an overlay holds this phone until you send Unlock."
          checked={dismissible}
          onChange={setDismissible}
        />
      )}
    </ActionDialog>
  );
}

export function MessageDialog(asking: Asking): ReactElement {
  const { field, submit } = useMessage(asking, 'message', (message) =>
    asking.sender.send({ type: 'message', payload: { message } }),
  );
  return (
    <ActionDialog
      asking={asking}
      title="Send a message"
      icon={ChatTextIcon}
      confirm="Send"
      onConfirm={submit}
    >
      <Text>It shows as a notification, and stays on the Status screen of the app.</Text>
      {field}
    </ActionDialog>
  );
}

export function LostDialog(asking: Asking): ReactElement {
  const { device, change, finish } = asking;
  const { lock, locate } = device.protection;
  const oneCause = locate.reason === lock.reason;
  const { field, submit } = useMessage(asking, 'lost', (message) =>
    change.mutate({ name: 'markLost', message }, { onSuccess: finish }),
  );
  return (
    <ActionDialog
      asking={asking}
      title="Mark lost"
      icon={SirenIcon}
      grave
      confirm="Mark lost"
      onConfirm={submit}
    >
      <Text>
        {isErasing(device)
          ? 'An erase is already on its way. Should it fail or expire, the phone is locked with your message when it next calls.'
          : 'This sends a lock with your message, asks for a position, and has the phone report about every 2 min until you mark it found. Nothing is erased.'}
      </Text>
      <Doubt about={oneCause ? 'Locking and finding it' : 'The lock'} ability={lock} />
      {!oneCause && <Doubt about="Finding it" ability={locate} />}
      {field}
    </ActionDialog>
  );
}
