import type { FixUpload } from '@fdm/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Card, Divider, Fact, Notice, Pill, Rise, Screen, Text } from '@/components/ui';
import { DATA_TYPES, isCollected } from '@/lib/constants/privacy';
import { usePhone } from '@/lib/hooks/use-phone';
import { ArrowClockwiseIcon, CrosshairIcon, GlobeIcon, ShieldCheckIcon, TrashIcon } from '@/lib/theme/icons';
import { formatCoordinates, formatDistance, formatTimeAndAge } from '@/lib/utils/format';
import { ACCESS_LOG_KEY, AccessLog } from './AccessLog';

function LastPosition({ fix, now }: { fix: FixUpload | null; now: number }): ReactElement {
  return (
    <Card title="Last position sent" icon={CrosshairIcon}>
      {fix ? (
        <>
          <Fact label="Coordinates" value={formatCoordinates(fix)} />
          <Fact
            label="Accuracy"
            value={fix.accuracyM > 0 ? `Within ${formatDistance(fix.accuracyM)}` : 'Not known'}
          />
          <Fact label="Taken" value={formatTimeAndAge(fix.takenAt, now)} />
        </>
      ) : (
        <Text variant="small">No position has been sent from this phone.</Text>
      )}
    </Card>
  );
}

export function PrivacyScreen(): ReactElement | null {
  const { enrolment, phone, now } = usePhone().status;
  const queries = useQueryClient();
  if (!enrolment) return null;
  const refresh = (): Promise<void> => queries.refetchQueries({ queryKey: ACCESS_LOG_KEY });
  const released = enrolment.standing === 'released';

  return (
    <Screen
      title="Privacy details"
      subtitle="What is collected, and who sees it"
      action={<Button kind="outline" iconOnly icon={ArrowClockwiseIcon} label="Refresh" onPress={refresh} />}
      onRefresh={refresh}
    >
      <Rise>
        <Notice
          tone="brand"
          icon={ShieldCheckIcon}
          title={released ? 'Nothing more is collected' : 'For your company only'}
          body="Your data is encrypted in transit and is not shared with third parties. The operator of the service holds the database."
        />
        {DATA_TYPES.map((type) => {
          const collected = isCollected(type, phone.mode);
          return (
            <Card
              key={type.name}
              title={type.name}
              icon={type.icon}
              aside={!collected && <Pill label="Not collected" />}
            >
              <Text variant="small" tone="quiet">
                {type.detail}
              </Text>
              {collected && (
                <>
                  <Divider />
                  <Fact label="Who sees it" value="Your fleet managers" />
                  <Fact label="Kept" value={type.kept} />
                </>
              )}
            </Card>
          );
        })}
      </Rise>
      <Rise order={1}>
        {!released && <LastPosition fix={enrolment.lastSentFix} now={now} />}
        <AccessLog enrolment={enrolment} />
        <Card title="Deleting your data" icon={TrashIcon}>
          <Text variant="small" tone="quiet">
            You cannot delete collected data yourself. Deletion is requested through your fleet manager: once
            this phone is retired, its locations and app list can be removed. The record of commands stays.
          </Text>
        </Card>
        <Card title="What passes through Expo and Google" icon={GlobeIcon}>
          <Text variant="small" tone="quiet">
            If your company uses push, a signal to wake this phone passes through Expo and Google. It names
            the phone by a token, and holds no command, message or location.
          </Text>
          <Text variant="small" tone="quiet">
            If your company uses Google Maps, Google sees which area a fleet manager’s map shows, but not
            whose phone it is. Android itself may use Google’s location service to find its position.
          </Text>
        </Card>
      </Rise>
    </Screen>
  );
}
