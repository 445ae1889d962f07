import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePhone } from '@/lib/hooks/use-phone';
import { RightStep } from './RightStep';
import { toStatus, ToStatus } from './ToStatus';

/** Mends one missing right, from Status. */
export function AllowScreen(): ReactElement {
  const params = useLocalSearchParams<{ right: string }>();
  const { phone, enrolment } = usePhone().status;
  const right = phone.missingRights.find((missing) => missing === params.right);
  return right && enrolment?.standing === 'managed' ? (
    <RightStep right={right} onSkip={toStatus} />
  ) : (
    <ToStatus />
  );
}
