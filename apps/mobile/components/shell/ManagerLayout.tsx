import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PillTabs, type Tab } from '@/components/ui';
import { useReconnection } from '@/lib/hooks/use-reconnection';
import { ClockCounterClockwiseIcon, DeviceMobileIcon, GearSixIcon, SimCardIcon } from '@/lib/theme/icons';

const TABS: Tab[] = [
  { name: 'fleet', label: 'Fleet', icon: DeviceMobileIcon },
  { name: 'lines', label: 'Lines', icon: SimCardIcon },
  { name: 'activity', label: 'Activity', icon: ClockCounterClockwiseIcon },
  { name: 'settings', label: 'Settings', icon: GearSixIcon },
];

export function ManagerTabs(): ReactElement {
  return <PillTabs tabs={TABS} />;
}

/** Details stack above the tabs, since three tabs lead to them and Back must return to the one that did. */
export function ManagerLayout(): ReactElement {
  useReconnection();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
