import { DEVICE_STATES } from '@fdm/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import type { Reply } from '@/lib/api/request';
import { STATE_LOOKS } from '@/lib/constants/devices';
import type { FleetFilter } from '@/lib/hooks/use-devices';
import { formatNumber } from '@/lib/utils/format';

/** A mouse cannot swipe, so where there is room the pills wrap instead of scrolling. */
const ROOM_TO_WRAP = 600;

interface Props {
  figures: Reply<'listDevices'> | undefined;
  value: FleetFilter;
  onChange: (filter: FleetFilter) => void;
}

export function Filters({ figures, value, onChange }: Props): ReactElement {
  const wrap = useWindowDimensions().width >= ROOM_TO_WRAP;
  const options = [
    { filter: 'all' as const, label: 'All', count: figures?.total },
    { filter: 'attention' as const, label: 'Needs attention', count: figures?.attentionCount },
    ...DEVICE_STATES.map((state) => ({
      filter: state,
      label: STATE_LOOKS[state].label,
      count: figures?.counts?.[state],
    })),
  ];
  const pills = (
    <View
      role="radiogroup"
      aria-label="Filter"
      className={clsx('flex-row gap-x-2', wrap ? 'flex-wrap' : 'px-4')}
    >
      {options.map(({ filter, label, count }) => {
        const chosen = filter === value;
        const alarming = filter === 'attention' && Boolean(count);
        return (
          <Tap
            key={filter}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(filter)}
            className="justify-center"
          >
            <View
              className={clsx(
                'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3',
                chosen ? 'border-accent bg-brand-tint' : 'border-line bg-card',
              )}
            >
              <Text variant="label" tone={chosen ? 'brand' : 'ink'}>
                {label}
              </Text>
              {typeof count === 'number' && (
                <View className={clsx('rounded-full px-1.5', alarming ? 'bg-warning-tint' : 'bg-quiet-tint')}>
                  <Text variant="badge" tone={alarming ? 'warning' : 'quiet'}>
                    {formatNumber(count)}
                  </Text>
                </View>
              )}
            </View>
          </Tap>
        );
      })}
    </View>
  );
  return (
    <View className={clsx('-my-1.5', !wrap && '-mx-4')}>
      {wrap ? (
        pills
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {pills}
        </ScrollView>
      )}
    </View>
  );
}
