import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Icon } from '@/lib/theme/icons';
import type { Colour, Tone } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/use-palette';

export const TINTS: Record<Tone, string> = {
  quiet: 'bg-quiet-tint',
  brand: 'bg-brand-tint',
  good: 'bg-good-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
};

interface GlyphProps {
  icon: Icon;
  tone?: Colour;
  size?: number;
  weight?: 'regular' | 'bold' | 'fill';
}

/** An icon in a colour of the theme. Screen readers skip it, so words must say the same. */
export function Glyph({ icon: Shape, tone = 'quiet', size = 18, weight }: GlyphProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape color={palette[tone]} size={size} weight={weight} />
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'brand',
  large = false,
}: {
  icon: Icon;
  tone?: Tone;
  large?: boolean;
}): ReactElement {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        large ? 'h-14 w-14 rounded-2xl' : 'h-10 w-10 rounded-[10px]',
        TINTS[tone],
      )}
    >
      <Glyph icon={icon} tone={tone} size={large ? 28 : 20} />
    </View>
  );
}
