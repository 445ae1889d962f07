import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Icon } from '@/lib/theme/icons';
import { usePalette } from '@/lib/theme/use-palette';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  primary: { face: 'bg-brand-fill', tone: 'white' },
  danger: { face: 'bg-danger-fill', tone: 'white' },
  outline: { face: 'border border-line bg-card', tone: 'ink' },
  caution: { face: 'border border-line bg-card', tone: 'danger' },
  plain: { face: '', tone: 'brand' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  /** Shows the icon alone, in a square. The label stays for screen readers. */
  iconOnly?: boolean;
  /** Puts the icon above the label, for a grid of actions. */
  stacked?: boolean;
  /** Shows a spinner and ignores presses, without giving up the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** Classes that place the button, like `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  iconOnly = false,
  stacked = false,
  busy = false,
  disabled,
  className,
}: Props): ReactElement {
  const { face, tone } = KINDS[kind];
  const palette = usePalette();
  const iconSize = iconOnly || stacked ? 20 : 18;
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      frame={className}
      className={clsx(
        'items-center rounded-xl',
        stacked ? 'gap-1 px-1 py-2.5' : ['flex-row justify-center gap-2', iconOnly ? 'w-12' : 'px-3 py-2'],
        face,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} size={iconSize} />
      ) : (
        icon && (
          <Glyph icon={icon} tone={tone} size={iconSize} weight={tone === 'white' ? 'bold' : 'regular'} />
        )
      )}
      {!iconOnly && (
        <Text variant={stacked ? 'label' : 'strong'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      )}
    </Tap>
  );
}
