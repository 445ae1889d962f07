import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CaretRightIcon, type Icon } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/palette';
import { Glyph, IconTile } from './Glyph';
import { Tap } from './Tap';
import { Text } from './Text';

/** A quiet label with its value at the right. */
export function Fact({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactElement {
  return (
    <View className="flex-row items-start gap-4">
      <Text variant="small" tone="quiet" className="max-w-[60%]">
        {label}
      </Text>
      <Text variant="label" tone={tone} selectable className="min-w-0 flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

interface ItemProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  detail?: string | null;
  /** Sits at the right, like a pill. */
  aside?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** An icon tile beside a title and its detail. With `onPress` it is a button, and shows a caret. */
export function Item({
  icon,
  tone,
  title,
  detail,
  aside,
  children,
  onPress,
  disabled,
}: ItemProps): ReactElement {
  const content = (
    <>
      <View className="self-start py-0.5">
        <IconTile icon={icon} tone={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="max-w-full">
            {title}
          </Text>
          {aside}
        </View>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View className="flex-row items-center gap-3">{content}</View>;
  return (
    <Tap onPress={onPress} disabled={disabled} className="flex-row items-center gap-3">
      {content}
      <Glyph icon={CaretRightIcon} size={16} />
    </Tap>
  );
}
