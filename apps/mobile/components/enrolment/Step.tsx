import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, Rise, Text } from '@/components/ui';
import { column, Page } from '@/components/ui/Screen';
import type { Icon } from '@/lib/theme/icons';

/** Below this height, at the ordinary text size, the halo shrinks. */
const ROOM_FOR_HALO = 680;

interface HeroProps {
  icon: Icon;
  kicker?: string;
  title: string;
  body: string;
  /** Leaves more room for what follows. */
  compact?: boolean;
}

function Halo({ icon, compact }: Pick<HeroProps, 'icon' | 'compact'>): ReactElement {
  const ring = 'absolute rounded-full bg-brand-tint';
  return (
    <View className={clsx('items-center justify-center', compact ? 'h-28 w-28' : 'h-44 w-44')}>
      <View className={clsx(ring, 'h-full w-full opacity-30')} />
      <View className={clsx(ring, 'h-[80%] w-[80%] opacity-60')} />
      <View className={clsx(ring, 'h-[60%] w-[60%]')} />
      <View className="absolute h-[60%] w-[60%] rounded-full border border-accent opacity-40" />
      <Glyph icon={icon} tone="brand" size={compact ? 30 : 44} />
    </View>
  );
}

export function Hero({ icon, kicker, title, body, compact }: HeroProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Rise>
      <View className="items-center gap-2 pb-2">
        <Halo icon={icon} compact={compact || height < ROOM_FOR_HALO * fontScale} />
        {kicker && (
          <Text variant="badge" tone="brand" className="pt-2 text-center uppercase tracking-[1.5px]">
            {kicker}
          </Text>
        )}
        <Text variant="title" level={1} className="text-center">
          {title}
        </Text>
        <Text tone="quiet" className="text-center">
          {body}
        </Text>
      </View>
    </Rise>
  );
}

export interface Progress {
  /** From 1. */
  step: number;
  steps: number;
}

function Dots({ step, steps }: Progress): ReactElement {
  return (
    <View
      role="img"
      aria-label={`Step ${step} of ${steps}`}
      className="flex-row justify-center gap-1.5 pb-3 pt-2"
    >
      {Array.from({ length: steps }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 rounded-full',
            index + 1 === step ? 'w-6' : 'w-1.5',
            index < step ? 'bg-accent' : 'bg-line',
          )}
        />
      ))}
    </View>
  );
}

interface StepProps extends HeroProps {
  progress?: Progress;
  actions: ReactNode;
  children?: ReactNode;
}

/** One page of the guided set-up. Its text scrolls, and its buttons stay under the thumb. */
export function Step({ progress, actions, children, ...hero }: StepProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <View className={clsx(column('narrow'), 'grow justify-center gap-3 py-4')}>
          <Hero {...hero} />
          <Rise order={2}>{children}</Rise>
        </View>
      </ScrollView>
      <View className={clsx(column('narrow'), 'gap-1 pt-1')} style={{ paddingBottom: bottom + 12 }}>
        {progress && progress.steps > 1 && <Dots {...progress} />}
        {actions}
      </View>
    </Page>
  );
}
