import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, Rise, Screen, Text } from '@/components/ui';
import type { Icon } from '@/lib/theme/icons';

interface HeroProps {
  icon: Icon;
  kicker?: string;
  title: string;
  body: string;
  /** Leaves room for what follows on a short screen. */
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
  return (
    <Rise>
      <View className="items-center gap-2 pb-2">
        <Halo icon={icon} compact={compact} />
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
    <View role="img" aria-label={`Step ${step} of ${steps}`} className="flex-row justify-center gap-1.5 py-2">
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

/** One page of the guided set-up: what it is about in the middle, and its buttons under the thumb. */
export function Step({ progress, actions, children, ...hero }: StepProps): ReactElement {
  return (
    <Screen width="narrow">
      <View className="grow justify-center gap-3">
        <Hero {...hero} />
        <Rise order={2}>{children}</Rise>
      </View>
      <View className="gap-2">
        {progress && progress.steps > 1 && <Dots {...progress} />}
        {actions}
      </View>
    </Screen>
  );
}
