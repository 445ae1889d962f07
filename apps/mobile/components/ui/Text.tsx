import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/lib/theme/palette';

const VARIANTS = {
  wordmark: 'font-wordmark text-[26px] leading-[32px]',
  title: 'font-semibold text-[22px] leading-[28px]',
  heading: 'font-semibold text-[17px] leading-[24px]',
  strong: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[22px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  small: 'font-regular text-[13px] leading-[19px]',
  badge: 'font-medium text-[12px] leading-[16px]',
  caption: 'font-regular text-[12px] leading-[17px]',
  figure: 'font-wordmark text-[44px] leading-[54px] tracking-[4px]',
};

const TONES = {
  ink: 'text-ink',
  white: 'text-white',
  quiet: 'text-quiet',
  brand: 'text-brand',
  good: 'text-good',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone | 'ink' | 'white';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', level, className, ...props }: Props): ReactElement {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      // A browser would otherwise push a right-to-left name to the far edge of its row.
      className={clsx(
        VARIANTS[variant],
        TONES[tone],
        !/\btext-(center|right)/.test(className ?? '') && 'web:text-left',
        className,
      )}
    />
  );
}
