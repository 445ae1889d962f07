import { formatMsisdn, labelMatches, WORDING, type Device } from '@fdm/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Checkbox, Dialog, Fact, Field, Notice, Text } from '@/components/ui';
import { useNow } from '@/lib/hooks/use-now';
import { TrashIcon } from '@/lib/theme/icons';
import { formatTimeAndAge } from '@/lib/utils/format';
import { ActionDialog, Doubt, type Asking } from './ActionDialog';

function whatGoes({ eraseScope, activationMode }: Device): string {
  if (eraseScope === 'work_profile')
    return 'Only the work profile will be erased. Personal apps and data stay.';
  if (activationMode === 'admin')
    return "The employee's own phone will be erased, personal photos and apps included.";
  const personal = activationMode === 'work_profile' ? ', its personal side included' : '';
  return `The whole phone will be erased and reset to factory settings${personal}.`;
}

export function EraseDialog(asking: Asking): ReactElement {
  const { device, sender, change, ask } = asking;
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [alsoLost, setAlsoLost] = useState(false);
  const canMarkLost = !device.lost && !device.retiredAt;

  if (device.eraseScope === 'none') {
    const close = (): void => ask(null);
    return (
      <Dialog
        title="This phone cannot be erased"
        subtitle={device.ownerLabel}
        icon={TrashIcon}
        tone="danger"
        onClose={close}
        actions={<Button kind="outline" label="Close" className="grow" onPress={close} />}
      >
        <Notice
          tone="warning"
          title={WORDING.cannotErase}
          body="To make it erasable, enrol it again with a work profile, or as fully managed."
        />
        <Text>
          Nothing was sent. If the phone is missing, mark it lost and change the passwords of the accounts on
          it.
        </Text>
      </Dialog>
    );
  }

  function erase(): void {
    const send = (): void =>
      sender.send({ type: 'erase', confirmLabel: typed, payload: { eraseScope: device.eraseScope } });
    // Lost goes first, since a phone with an erase takes no lock.
    if (alsoLost && canMarkLost) change.mutate({ name: 'markLost' }, { onSuccess: send });
    else send();
  }

  return (
    <ActionDialog
      asking={asking}
      title="Erase this phone"
      icon={TrashIcon}
      grave
      confirm="Erase"
      ready={labelMatches(typed, device.ownerLabel)}
      onConfirm={erase}
    >
      <View className="gap-2">
        <Fact label="Number" value={formatMsisdn(device.msisdn)} />
        <Fact label="Model" value={device.model} />
        <Fact
          label="Last contact"
          value={device.lastCheckInAt ? formatTimeAndAge(device.lastCheckInAt, now) : 'None since enrolment'}
        />
      </View>
      <Notice
        tone="danger"
        title={whatGoes(device)}
        body="An erase cannot be withdrawn, even while the phone is offline. It waits up to 7 days for the phone."
      />
      <Doubt about="The erase" ability={device.protection.erase} />
      {canMarkLost && (
        <Checkbox
          label="Mark it lost as well"
          detail="Keeps it locked if the erase fails or expires."
          checked={alsoLost}
          onChange={setAlsoLost}
        />
      )}
      <Field
        label="Type the label to confirm"
        hint={device.ownerLabel}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </ActionDialog>
  );
}
