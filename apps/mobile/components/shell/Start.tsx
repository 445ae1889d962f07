import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useEnrolled } from '@/lib/hooks/use-phone';
import { useSession } from '@/lib/stores/session';

export function Start(): ReactElement | null {
  const user = useSession((session) => session.user);
  const enrolled = useEnrolled();
  if (user?.role === 'fleet_manager') return <Redirect href="/fleet" />;
  if (enrolled === undefined) return null;
  if (enrolled) return <Redirect href="/status" />;
  return <Redirect href={user ? '/enrol' : '/sign-in'} />;
}
