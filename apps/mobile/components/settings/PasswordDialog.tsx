import { MIN_PASSWORD_CHARS } from '@fdm/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Dialog, Failure, FormField, Text } from '@/components/ui';
import { call } from '@/lib/api/call';
import type { Input } from '@/lib/api/request';
import { KeyIcon } from '@/lib/theme/icons';
import { passwordForm } from '@/lib/validations/password';

export function PasswordDialog({
  onClose,
  onChanged,
}: {
  onClose: () => void;
  onChanged: () => void;
}): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordForm),
    defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
  });
  const change = useMutation({
    mutationFn: (input: Input<'changePassword'>) => call('changePassword', input),
    onSuccess: onChanged,
    gcTime: 0,
  });
  const submit = handleSubmit(
    ({ currentPassword, newPassword }) =>
      change.isPending || change.mutate({ body: { currentPassword, newPassword } }),
  );
  const secret = {
    control,
    secureTextEntry: true,
    autoCapitalize: 'none',
    onSubmitEditing: () => submit(),
  } as const;

  return (
    <Dialog
      title="Change password"
      icon={KeyIcon}
      onClose={onClose}
      actions={
        <>
          <Button kind="outline" label="Cancel" className="grow" onPress={onClose} />
          <Button label="Change password" className="grow" busy={change.isPending} onPress={submit} />
        </>
      }
    >
      <Text variant="small" tone="quiet">
        You stay signed in here, and are signed out everywhere else.
      </Text>
      <FormField
        {...secret}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <FormField
        {...secret}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_CHARS} characters`}
        autoComplete="new-password"
      />
      <FormField {...secret} name="repeated" label="Repeat the new password" autoComplete="new-password" />
      <Failure error={change.error} />
    </Dialog>
  );
}
