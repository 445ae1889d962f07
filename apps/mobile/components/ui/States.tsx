import { WORDING } from '@fdm/contract';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { isNotAvailable, NoAnswerError } from '@/lib/api/errors';
import {
  ArrowClockwiseIcon,
  CloudSlashIcon,
  ProhibitIcon,
  WarningCircleIcon,
  type Icon,
} from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/palette';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Glyph';
import { Text } from './Text';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ gap: 10, opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={pulse}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center">
          <View className="h-10 w-10 rounded-[10px] bg-quiet-tint" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-1/2 rounded-full bg-quiet-tint" />
            <View className="h-3 w-3/4 rounded-full bg-quiet-tint" />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

interface EmptyProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  /** What to do next. */
  body: string;
  children?: ReactNode;
}

export function Empty({ icon, tone = 'quiet', title, body, children }: EmptyProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-3 py-6">
        <IconTile icon={icon} tone={tone} large />
        <View className="max-w-sm gap-1">
          <Text variant="strong" className="text-center">
            {title}
          </Text>
          <Text variant="small" tone="quiet" className="text-center">
            {body}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

/** Stands in for data that has not come: a skeleton while it may, and then the reason. */
export function Missing({
  query: { error, isFetching, refetch },
}: {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
}): ReactElement {
  if (!error) return <Skeleton />;
  if (isNotAvailable(error))
    return (
      <Empty
        icon={ProhibitIcon}
        title={WORDING.notAvailable}
        body="It does not exist, or your account cannot see it. Go back and choose from the list."
      />
    );
  const offline = error instanceof NoAnswerError;
  return (
    <Empty
      icon={offline ? CloudSlashIcon : WarningCircleIcon}
      tone={offline ? 'warning' : 'danger'}
      title={offline ? 'No saved copy to show' : 'This could not be loaded'}
      body={error.message}
    >
      <Button
        kind="outline"
        icon={ArrowClockwiseIcon}
        label="Try again"
        busy={isFetching}
        onPress={() => refetch()}
      />
    </Empty>
  );
}
