import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CheckCircleIcon, InfoIcon, WarningCircleIcon, WarningIcon, type Icon } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/palette';
import { Glyph, TINTS } from './Glyph';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, Icon>> = {
  good: CheckCircleIcon,
  warning: WarningIcon,
  danger: WarningCircleIcon,
};

interface Props {
  tone?: Tone;
  icon?: Icon;
  title: string;
  body?: string | null;
  /** Read out as soon as it appears. */
  urgent?: boolean;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, body, urgent, children }: Props): ReactElement {
  return (
    <View
      {...(urgent && { role: 'alert', 'aria-live': 'assertive' })}
      className={clsx('gap-3 rounded-xl p-3.5', TINTS[tone])}
    >
      <View className="flex-row gap-2.5">
        <Glyph icon={icon ?? ICONS[tone] ?? InfoIcon} tone={tone} weight="fill" />
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {body ? <Text variant="small">{body}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Why a form or an action failed, or nothing. */
export function Failure({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice urgent tone="danger" title={error.message} />;
}
