import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckIcon, type Icon } from '@/lib/theme/icons';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: Icon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs change what is shown below them; otherwise it is a choice of one setting. */
  tabs?: boolean;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs = false,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-xl border border-line bg-quiet-tint px-1"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'ink' : 'quiet';
        return (
          <Tap
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            frame="shrink grow"
            className="py-1"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-lg border px-2',
                chosen ? 'border-line bg-card' : 'border-transparent',
              )}
            >
              {option.icon && <Glyph icon={option.icon} tone={tone} size={16} />}
              <Text variant="label" tone={tone} className="shrink text-center">
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, detail, checked, onChange }: CheckboxProps): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="flex-row items-center gap-3"
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-md border-[1.5px]',
          checked ? 'border-brand-fill bg-brand-fill' : 'border-quiet',
        )}
      >
        {checked && <Glyph icon={CheckIcon} tone="white" size={16} weight="bold" />}
      </View>
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
    </Tap>
  );
}
