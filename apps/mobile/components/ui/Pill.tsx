import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme/palette';
import { TINTS } from './Glyph';
import { Text } from './Text';

export function Pill({ label, tone = 'quiet' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={clsx('max-w-full rounded-full px-2.5 py-1', TINTS[tone])}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
