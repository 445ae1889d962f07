import type { EnrolmentStatus } from '@fdm/agent';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components/ui';
import type { Look } from '@/lib/constants/devices';
import { ClockIcon, CloudArrowUpIcon, MapPinIcon, TagIcon } from '@/lib/theme/icons';
import { formatAgo, formatCount, formatTime } from '@/lib/utils/format';

interface Reading {
  value: string;
  note: string;
}

function Figure({ label, icon, tone, value, note }: Look & Reading): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}, ${note}`} className="grow basis-32">
      <Card className="grow">
        <IconTile icon={icon} tone={tone} />
        <View>
          <Text variant="caption" tone="quiet">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" tone="quiet">
            {note}
          </Text>
        </View>
      </Card>
    </View>
  );
}

function waiting({ queuedFixes, queuedCheckIns }: EnrolmentStatus): Reading {
  const checkIns = formatCount(queuedCheckIns, 'check-in');
  if (queuedFixes > 0)
    return {
      value: formatCount(queuedFixes, 'location'),
      note: queuedCheckIns > 0 ? `and ${checkIns}` : 'Kept on this phone',
    };
  return queuedCheckIns > 0
    ? { value: checkIns, note: 'Kept on this phone' }
    : { value: 'Nothing', note: 'All sent' };
}

export function Figures({ enrolment, now }: { enrolment: EnrolmentStatus; now: number }): ReactElement {
  const { lastCheckInAt, lastFixAt, platformRelease, updateNeeded } = enrolment;
  const moment = (time: number | null): Reading =>
    time === null
      ? { value: 'None yet', note: 'Since enrolment' }
      : { value: formatTime(time, now), note: formatAgo(time, now) };
  const release: Reading = platformRelease
    ? { value: platformRelease, note: updateNeeded ? 'Newer than this app' : 'Supported' }
    : { value: 'Not known', note: 'Until a check-in' };

  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="grow basis-72 flex-row flex-wrap gap-3">
        <Figure label="Last check-in" icon={ClockIcon} tone="info" {...moment(lastCheckInAt)} />
        <Figure label="Last location fix" icon={MapPinIcon} tone="brand" {...moment(lastFixAt)} />
      </View>
      <View className="grow basis-72 flex-row flex-wrap gap-3">
        <Figure
          label="Platform release"
          icon={TagIcon}
          tone={updateNeeded ? 'warning' : 'good'}
          {...release}
        />
        <Figure label="Waiting to send" icon={CloudArrowUpIcon} tone="quiet" {...waiting(enrolment)} />
      </View>
    </View>
  );
}
