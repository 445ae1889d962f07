import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { usePhoneState } from '@/lib/hooks/use-phone';
import { toStatus } from './ToStatus';
import { WorkProfileOffer } from './WorkProfileOffer';

/** What a phone adds under the sign-in form. */
export function SignInExtras(): ReactElement | null {
  const status = usePhoneState((link) => link.phone?.status);
  if (!status) return null;
  return status.enrolment ? (
    <Button kind="plain" label="Back to Status" onPress={toStatus} />
  ) : (
    <WorkProfileOffer />
  );
}
