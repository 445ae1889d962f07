import type { PhoneStatus } from '@fdm/agent';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, Glyph, Text } from '@/components/ui';
import { companyPowers } from '@/lib/constants/policy';
import { CheckIcon, XIcon, type Icon } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/palette';

interface PointsProps {
  title: string;
  points: readonly string[];
  icon: Icon;
  tone?: Tone;
}

export function Points({ title, points, icon, tone }: PointsProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="label" tone="quiet">
        {title}
      </Text>
      {points.map((point) => (
        <View key={point} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Glyph icon={icon} tone={tone} size={16} weight="bold" />
          </View>
          <Text variant="small" className="flex-1">
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Powers({ phone }: { phone: PhoneStatus }): ReactElement {
  const { can, cannot } = companyPowers(phone);
  return (
    <>
      <Points title="Your fleet manager can" points={can} icon={CheckIcon} tone="brand" />
      <Divider />
      <Points title="They cannot" points={cannot} icon={XIcon} />
    </>
  );
}
