import { ApiError, enrolRequest, type ErrorCode } from '@fdm/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Card, Divider, FormField, Item, Notice, Rise, Screen } from '@/components/ui';
import { call } from '@/lib/api/call';
import { MODE_LABELS } from '@/lib/constants/devices';
import { MODE_MEANINGS } from '@/lib/constants/policy';
import { useHasWorkCopy, usePhone } from '@/lib/hooks/use-phone';
import { signOut, useSession } from '@/lib/stores/session';
import { confirmByTouch } from '@/lib/utils/haptics';
import { Powers } from './Powers';
import { ToStatus } from './ToStatus';
import { OpenWorkCopy, WorkProfileOffer } from './WorkProfileOffer';

const enrolForm = enrolRequest.pick({ msisdn: true, code: true });

const NEXT_STEPS: Partial<Record<ErrorCode, string>> = {
  line_not_registered: 'Check the number first. It must be the one that your company registered.',
  line_bound: 'Your fleet manager must retire the other phone first, and then give you a new code.',
  code_expired: 'A code works once, for 24 hours. Ask your fleet manager for a new one.',
};

function EnrolForm(): ReactElement {
  const { agent, status } = usePhone();
  // The code that set-up passed in was spent by the first enrolment.
  const { msisdn = '', code = '' } = status.enrolment
    ? { msisdn: status.enrolment.msisdn }
    : status.phone.provisioned;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(enrolForm),
    defaultValues: { msisdn, code },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (form: { msisdn: string; code: string }) =>
      agent.enrol(form, (body) => call('enrol', { body })),
    onSuccess: confirmByTouch,
  });
  const submit = handleSubmit((form) => isPending || mutate(form));

  return (
    <>
      <FormField
        control={control}
        name="msisdn"
        label="Mobile number"
        hint="This phone's number, with its country code"
        placeholder="+44 7400 123456"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('code')}
      />
      <FormField
        control={control}
        name="code"
        label="Enrolment code"
        hint="6 digits, from your fleet manager"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {error && (
        <Notice
          urgent
          tone="danger"
          title={error.message}
          body={error instanceof ApiError ? NEXT_STEPS[error.code] : null}
        />
      )}
      <Button label="Enrol this phone" busy={isPending} onPress={submit} />
    </>
  );
}

function Steps({ signedIn }: { signedIn: boolean }): ReactElement {
  const { phone } = usePhone().status;
  const { icon, summary } = MODE_MEANINGS[phone.mode];
  return (
    <>
      <Rise>
        {signedIn ? (
          <EnrolForm />
        ) : (
          <Notice
            title="Sign in first"
            body="Enrolling needs your company account and a code from your fleet manager."
          >
            <Button label="Sign in" onPress={() => router.push('/sign-in')} />
          </Notice>
        )}
      </Rise>
      <Rise order={1}>
        <WorkProfileOffer />
        <Card title="Activation mode">
          <Item icon={icon} title={MODE_LABELS[phone.mode]} detail={summary} />
          <Divider />
          <Powers phone={phone} />
        </Card>
      </Rise>
    </>
  );
}

export function EnrolScreen(): ReactElement {
  const { enrolment } = usePhone().status;
  const user = useSession((session) => session.user);
  const hasWorkCopy = useHasWorkCopy();
  if (enrolment?.standing === 'managed' || enrolment?.standing === 'held') return <ToStatus />;

  return (
    <Screen
      width="narrow"
      title="Enrolment"
      subtitle={`Add this phone to ${user?.companyName ?? 'your company'}`}
      back={enrolment ? '/status' : undefined}
    >
      {hasWorkCopy ? <OpenWorkCopy /> : <Steps signedIn={user !== null} />}
      {user && <Button kind="plain" label={`Not ${user.displayName}? Sign out`} onPress={signOut} />}
    </Screen>
  );
}
