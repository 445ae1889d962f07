import { useMutation } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { linkPhone, usePhoneState } from '@/lib/hooks/use-phone';
import { useSession } from '@/lib/stores/session';
import { ArrowClockwiseIcon, WarningCircleIcon } from '@/lib/theme/icons';
import { BrowserNotice } from './BrowserNotice';

function Unreadable(): ReactElement {
  const retry = useMutation({ mutationFn: linkPhone });
  return (
    <Screen width="narrow" centred>
      <Empty
        icon={WarningCircleIcon}
        tone="danger"
        title="This phone's status could not be read"
        body="Nothing was changed. If trying again does not help, restart the phone, then contact your fleet manager."
      >
        <Button
          icon={ArrowClockwiseIcon}
          label="Try again"
          busy={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </Empty>
    </Screen>
  );
}

/** The employee's screens, which need a phone to stand on. */
export function DeviceLayout(): ReactElement {
  const state = usePhoneState((link) => link.state);
  const manager = useSession((session) => session.user?.role === 'fleet_manager');
  if (manager) return <Redirect href="/fleet" />;
  if (state === 'absent') return <BrowserNotice />;
  if (state !== 'ready') return <Unreadable />;
  return <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />;
}
