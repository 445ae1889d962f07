import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Icon } from '@/lib/theme/icons';
import { Glyph } from './Glyph';
import { Text } from './Text';

export const CARD_FACE = 'rounded-xl border border-line bg-card';

interface Props {
  title?: string;
  icon?: Icon;
  /** Sits at the right of the title. */
  aside?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, icon, aside, className, children }: Props): ReactElement {
  return (
    <View
      {...(title && { role: 'region', 'aria-label': title })}
      className={clsx(CARD_FACE, 'gap-3 p-4', className)}
    >
      {title && (
        <View className="flex-row items-center gap-2">
          {icon && <Glyph icon={icon} />}
          <Text variant="strong" level={2} className="flex-1">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}
