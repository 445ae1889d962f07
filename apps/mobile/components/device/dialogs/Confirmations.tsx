import { formatMsisdn, type Device } from '@fdm/contract';
import type { ReactElement } from 'react';
import { Button, Notice, Text } from '@/components/ui';
import { ArchiveIcon, CheckCircleIcon, LockOpenIcon, TrashIcon } from '@/lib/theme/icons';
import { isErasable } from '@/lib/utils/command-words';
import { isErasing } from '@/lib/utils/device-words';
import { sentences } from '@/lib/utils/format';
import { ActionDialog, type Asking } from './ActionDialog';

export function UnlockDialog(asking: Asking): ReactElement {
  return (
    <ActionDialog
      asking={asking}
      title="Unlock"
      icon={LockOpenIcon}
      confirm="Unlock"
      onConfirm={() => asking.sender.send({ type: 'unlock' })}
    >
      <Text>
        This removes our overlay and message. It does not remove or bypass the PIN of the phone itself.
      </Text>
      {asking.device.lost && (
        <Notice
          tone="warning"
          title="This phone is still marked lost"
          body="If it is back in the right hands, use Mark found instead."
        />
      )}
    </ActionDialog>
  );
}

function whatFoundDoes({ erase, retiredAt, lost }: Device): string {
  if (erase?.status === 'started') return 'This ends lost mode. It cannot undo the erase.';
  if (retiredAt)
    return 'This releases the phone: when it next checks in, it lifts its lock and restrictions. It can then no longer be erased from here.';
  return `This ${lost ? 'ends lost mode' : 'clears the warning about its erase'} and sends an unlock. A lock that is still waiting is withdrawn.`;
}

export function FoundDialog(asking: Asking): ReactElement {
  const { device, change, finish } = asking;
  return (
    <ActionDialog
      asking={asking}
      title="Mark found"
      icon={CheckCircleIcon}
      confirm="Mark found"
      onConfirm={() => change.mutate({ name: 'markFound' }, { onSuccess: finish })}
    >
      <Text>{whatFoundDoes(device)} Do it only when you know who has the phone.</Text>
    </ActionDialog>
  );
}

export function RetireDialog(asking: Asking): ReactElement {
  const { device, change, ask, finish } = asking;
  const erased = device.erase?.status === 'started';
  const erasable = isErasable(device);
  const held = !erased && (device.lost || device.erase !== null);
  return (
    <ActionDialog
      asking={asking}
      title="Retire this phone"
      icon={ArchiveIcon}
      grave
      confirm="Retire"
      onConfirm={() => change.mutate({ name: 'retire' }, { onSuccess: finish })}
    >
      <Text>
        This frees {formatMsisdn(device.msisdn)} for another phone, and leaves the history read-only. It
        cannot be undone.
      </Text>
      {!erased && (
        <Text>
          {held
            ? sentences(
                'This phone is not released: it keeps any lock until you mark it found',
                erasable && 'It can still collect an erase',
                'You will get no new locations from it',
              )
            : 'When it next checks in, the phone stops reporting and lifts any lock and restrictions. Nothing on it is erased, and you can no longer find, lock or erase it. If it is missing, mark it lost first.'}
        </Text>
      )}
      {held && !isErasing(device) && (
        <Notice
          tone="danger"
          title="This phone is missing, and no erase is on its way"
          body={
            erasable
              ? 'Retiring it erases nothing.'
              : 'It cannot be erased from here. Change the passwords of the accounts on it.'
          }
        >
          {erasable && (
            <Button kind="caution" icon={TrashIcon} label="Erase first" onPress={() => ask('erase')} />
          )}
        </Notice>
      )}
    </ActionDialog>
  );
}
