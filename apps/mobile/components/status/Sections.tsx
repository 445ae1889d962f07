import type { EnrolmentStatus, PhoneStatus } from '@fdm/agent';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Points, Powers } from '@/components/enrolment/Powers';
import { Button, Card, Divider, Item, Text } from '@/components/ui';
import { MODE_LABELS } from '@/lib/constants/devices';
import { LOCATION_POLICIES, MODE_MEANINGS, RESTRICTIONS } from '@/lib/constants/policy';
import { DATA_TYPES, isCollected } from '@/lib/constants/privacy';
import { ChatTextIcon, EyeIcon, LockIcon, ShieldCheckIcon } from '@/lib/theme/icons';
import { formatTime } from '@/lib/utils/format';

export function Messages({
  messages,
  now,
}: Pick<EnrolmentStatus, 'messages'> & { now: number }): ReactElement | null {
  if (messages.length === 0) return null;
  return (
    <Card title="Messages" icon={ChatTextIcon}>
      {messages.map(({ id, text, from, at }) => (
        <View key={id} className="gap-1 rounded-xl bg-quiet-tint p-3">
          <Text selectable>{text}</Text>
          <Text variant="caption" tone="quiet">
            {from} · {formatTime(at, now)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** Where the user's choice makes the usual summary of location untrue. */
const LOCATION_LIMITS: Partial<Record<PhoneStatus['location'], string>> = {
  denied: 'Not while location is off',
  switched_off: 'Not while location is off',
  while_in_use: 'Only while this app is open',
};

export function Collected({
  phone: { mode, location },
  lost,
}: {
  phone: PhoneStatus;
  lost: boolean;
}): ReactElement {
  return (
    <Card title="What is collected" icon={EyeIcon}>
      {DATA_TYPES.filter((type) => isCollected(type, mode)).map(({ name, icon, summary }) => {
        const limit = name === 'Location' ? LOCATION_LIMITS[location] : undefined;
        const usual =
          name === 'Location' && lost ? 'About every 2 minutes, while it is marked lost' : summary;
        return (
          <Item
            key={name}
            icon={icon}
            tone={limit ? 'quiet' : 'brand'}
            title={name}
            detail={limit ?? usual}
          />
        );
      })}
      <Button kind="outline" label="Privacy details" onPress={() => router.navigate('/privacy')} />
    </Card>
  );
}

export function Policy({ phone }: { phone: PhoneStatus }): ReactElement {
  const restrictions = phone.enforced.flatMap((control) => RESTRICTIONS[control] ?? []);
  return (
    <Card title="Company policy" icon={ShieldCheckIcon}>
      <Item
        icon={MODE_MEANINGS[phone.mode].icon}
        title={MODE_LABELS[phone.mode]}
        detail={MODE_MEANINGS[phone.mode].summary}
      />
      <Text variant="small">{LOCATION_POLICIES[phone.location]}</Text>
      {restrictions.length > 0 && (
        <Points title="Set by your company" points={restrictions} icon={LockIcon} />
      )}
      {phone.refused.length > 0 && (
        <Text variant="small" tone="warning">
          Android refused part of the policy. This is reported to your fleet manager.
        </Text>
      )}
      <Divider />
      <Powers phone={phone} />
    </Card>
  );
}
