import type { EnrolmentStatus } from '@fdm/agent';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Failure, Item, Notice } from '@/components/ui';
import { askable, LOCATION_RIGHTS, RIGHTS } from '@/lib/constants/rights';
import { useOpenSettings, usePhone } from '@/lib/hooks/use-phone';
import {
  BellRingingIcon,
  CloudSlashIcon,
  DownloadSimpleIcon,
  GearSixIcon,
  WarningIcon,
} from '@/lib/theme/icons';
import { formatTime } from '@/lib/utils/format';
import { stateNotice } from './standing';

function Ringing(): ReactElement {
  const { agent } = usePhone();
  const stop = useMutation({ mutationFn: () => agent.stopRinging() });
  return (
    <Notice urgent icon={BellRingingIcon} title="Your fleet manager is ringing this phone">
      <Button label="Stop ringing" busy={stop.isPending} onPress={() => stop.mutate()} />
      <Failure error={stop.error} />
    </Notice>
  );
}

function LocationBanner(): ReactElement | null {
  const right = usePhone().status.phone.missingRights.find((missing) => LOCATION_RIGHTS.includes(missing));
  const settings = useOpenSettings();
  if (!right) return null;
  return (
    <Notice
      tone="warning"
      title="Location off — device cannot be found if lost"
      body={RIGHTS[right].inSettings}
    >
      <Button
        kind="outline"
        icon={GearSixIcon}
        label="Open Settings"
        onPress={() => settings.mutate(right)}
      />
      <Failure error={settings.error} />
    </Notice>
  );
}

/** What needs reading before anything else on Status, most pressing first. */
export function Alerts({ enrolment }: { enrolment: EnrolmentStatus }): ReactElement {
  const { now } = usePhone().status;
  const { standing, offlineSince, ringingUntil, updateNeeded, platformRelease } = enrolment;
  const state = stateNotice(enrolment);
  return (
    <>
      {ringingUntil !== null && <Ringing />}
      {state && <Notice tone={state.tone} icon={state.icon} title={state.label} body={state.detail} />}
      {offlineSince !== null && standing !== 'no_credential' && (
        <Notice
          tone="warning"
          icon={CloudSlashIcon}
          title={`Offline since ${formatTime(offlineSince, now)}`}
          body="These are the last known values. Your check-in is queued, and is sent when the phone reconnects."
        />
      )}
      {standing === 'managed' && <LocationBanner />}
      {standing === 'managed' && updateNeeded && (
        <Notice
          icon={DownloadSimpleIcon}
          title="Update the app"
          body={`Your company is on platform release ${platformRelease}, which is newer than this app supports. Update it where you installed it, or ask your fleet manager.`}
        />
      )}
    </>
  );
}

export function MissingRights(): ReactElement | null {
  const rights = askable(usePhone().status.phone.missingRights);
  if (rights.length === 0) return null;
  return (
    <Card title="Needs your attention" icon={WarningIcon}>
      {rights.map((right) => (
        <Item
          key={right}
          icon={RIGHTS[right].icon}
          tone="warning"
          title={RIGHTS[right].title}
          detail={RIGHTS[right].without}
          onPress={() => router.push({ pathname: '/allow', params: { right } })}
        />
      ))}
    </Card>
  );
}
