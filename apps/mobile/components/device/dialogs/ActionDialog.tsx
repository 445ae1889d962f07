import type { Ability, Device } from '@fdm/contract';
import type { ReactElement, ReactNode } from 'react';
import { Button, Dialog, Failure, Notice } from '@/components/ui';
import { isOutcomeUnknown } from '@/lib/api/errors';
import type { Sender } from '@/lib/hooks/use-commands';
import type { useDeviceChange } from '@/lib/hooks/use-devices';
import type { Icon } from '@/lib/theme/icons';

export type Question = 'lock' | 'unlock' | 'message' | 'erase' | 'lost' | 'found' | 'retire';

/** What each dialog of Device detail is given. */
export interface Asking {
  device: Device;
  offline: boolean;
  sender: Sender;
  change: ReturnType<typeof useDeviceChange>;
  /** Messages that were typed but not sent, so that closing a dialog loses nothing. */
  drafts: Map<Question, string>;
  /** Opens another dialog in place of this one, or none. */
  ask: (question: Question | null) => void;
  finish: () => void;
}

/** Silence is not a refusal: the request may have been carried out, and only its reply lost. */
export function SendFailure({ error }: { error: Error | null }): ReactElement | null {
  if (!isOutcomeUnknown(error)) return <Failure error={error} />;
  return (
    <Notice
      urgent
      tone="warning"
      title="No confirmation: this may or may not have been sent"
      body="If it was, it shows here once the server answers. Trying again is safe: it will not be done twice."
    />
  );
}

/** Warns before sending what the phone's last report says would not work. */
export function Doubt({ about, ability }: { about: string; ability: Ability }): ReactElement | null {
  if (ability.ok || !ability.reason) return null;
  return <Notice tone="warning" title={ability.reason} body={`${about} may not work.`} />;
}

interface Props {
  asking: Asking;
  title: string;
  icon: Icon;
  grave?: boolean;
  confirm: string;
  ready?: boolean;
  onConfirm: () => void;
  children: ReactNode;
}

export function ActionDialog({
  asking,
  title,
  icon,
  grave,
  confirm,
  ready = true,
  onConfirm,
  children,
}: Props): ReactElement {
  const { device, sender, change, offline, ask } = asking;
  const busy = sender.pending !== undefined || change.isPending;
  const error = sender.error ?? change.error;
  // Closing cannot call back a request that has left, so it waits for the outcome.
  const close = (): void => void (busy || ask(null));
  return (
    <Dialog
      title={title}
      subtitle={device.ownerLabel}
      icon={icon}
      tone={grave ? 'danger' : 'brand'}
      onClose={close}
      actions={
        <>
          <Button
            kind="outline"
            label={error ? 'Close' : 'Cancel'}
            className="grow"
            disabled={busy}
            onPress={close}
          />
          <Button
            kind={grave ? 'danger' : 'primary'}
            label={confirm}
            className="grow"
            disabled={!ready || offline}
            busy={busy}
            onPress={onConfirm}
          />
        </>
      }
    >
      {children}
      <SendFailure error={error} />
      {offline && !error && (
        <Notice tone="warning" title="Offline" body="Nothing can be sent until the server answers." />
      )}
    </Dialog>
  );
}
