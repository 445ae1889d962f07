import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { usePhone } from '@/lib/hooks/use-phone';
import { RightStep } from './RightStep';

const leave = (): void => (router.canGoBack() ? router.back() : router.replace('/status'));

/** Mends one missing right, from Status. */
export function AllowScreen(): ReactElement | null {
  const params = useLocalSearchParams<{ right: string }>();
  const right = usePhone().status.phone.missingRights.find((missing) => missing === params.right);
  useEffect(() => {
    if (!right) leave();
  }, [right]);
  return right ? <RightStep right={right} onSkip={leave} /> : null;
}
