import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PillTabs, type Tab } from '@/components/ui';
import { useGuideDue, usePhone } from '@/lib/hooks/use-phone';
import { EyeIcon, GearSixIcon, ShieldCheckIcon } from '@/lib/theme/icons';

const TABS: readonly Tab[] = [
  { name: 'status', label: 'Status', icon: ShieldCheckIcon },
  { name: 'privacy', label: 'Privacy', icon: EyeIcon },
  { name: 'account', label: 'Settings', icon: GearSixIcon },
];

export function PhoneTabs(): ReactElement {
  const { enrolment } = usePhone().status;
  const guideDue = useGuideDue();
  if (!enrolment) return <Redirect href="/enrol" />;
  return guideDue ? <Redirect href="/set-up" /> : <PillTabs tabs={TABS} />;
}
