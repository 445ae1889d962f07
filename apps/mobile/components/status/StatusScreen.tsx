import type { EnrolmentStatus } from '@fdm/agent';
import { formatMsisdn } from '@fdm/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, IconTile, Rise, Screen, Text } from '@/components/ui';
import { usePhone } from '@/lib/hooks/use-phone';
import { ArrowClockwiseIcon } from '@/lib/theme/icons';
import { formatTime } from '@/lib/utils/format';
import { Alerts, MissingRights } from './Alerts';
import { Figures } from './Figures';
import { Collected, Messages, Policy } from './Sections';
import { verdictOf } from './standing';

function Standing({ enrolment }: { enrolment: EnrolmentStatus }): ReactElement {
  const { agent, status } = usePhone();
  const { label, icon, tone, detail } = verdictOf(enrolment, status);
  const checkIn = useMutation({ mutationFn: () => agent.wake('manual') });
  const { standing, offlineSince, lastCheckInAt } = enrolment;
  const cutOff = standing === 'released' || standing === 'no_credential';

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="self-start">
          <IconTile icon={icon} tone={tone} large />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="heading" level={2} tone={tone === 'quiet' ? 'ink' : tone}>
            {label}
          </Text>
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        </View>
      </View>
      {cutOff ? (
        <Button kind="outline" label="Enrol again" onPress={() => router.push('/enrol')} />
      ) : (
        <Button
          icon={ArrowClockwiseIcon}
          label="Check in now"
          busy={checkIn.isPending}
          onPress={() => checkIn.mutate()}
        />
      )}
      {checkIn.isSuccess && !cutOff && (
        <Text variant="caption" tone="quiet" aria-live="polite" className="text-center">
          {offlineSince === null && lastCheckInAt !== null
            ? `Checked in at ${formatTime(lastCheckInAt, status.now)}`
            : 'Check-in queued'}
        </Text>
      )}
    </Card>
  );
}

export function StatusScreen(): ReactElement | null {
  const { agent, status } = usePhone();
  const { enrolment, phone, now } = status;
  if (!enrolment) return null;
  const managed = enrolment.standing === 'managed';
  const released = enrolment.standing === 'released';

  return (
    <Screen
      title="Status"
      // The mark keeps a right-to-left label from turning the number round.
      subtitle={`\u200e${enrolment.ownerLabel}\n${formatMsisdn(enrolment.msisdn)}`}
      onRefresh={() => agent.wake('manual')}
    >
      <Rise>
        {!released && <Alerts enrolment={enrolment} />}
        <Standing enrolment={enrolment} />
        {managed && <MissingRights />}
        <Messages messages={enrolment.messages} now={now} />
      </Rise>
      {!released && (
        <Rise order={1}>
          <Figures enrolment={enrolment} now={now} />
        </Rise>
      )}
      {managed && (
        <Rise order={2}>
          <Collected phone={phone} lost={enrolment.state === 'lost'} />
          <Policy phone={phone} />
        </Rise>
      )}
    </Screen>
  );
}
