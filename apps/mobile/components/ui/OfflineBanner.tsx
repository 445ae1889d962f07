import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NoAnswerError } from '@/lib/api/errors';
import { useNow } from '@/lib/hooks/use-now';
import { useOffline } from '@/lib/hooks/use-offline';
import { useConnection } from '@/lib/stores/connection';
import { CloudSlashIcon } from '@/lib/theme/icons';
import { formatTime } from '@/lib/utils/format';
import { Glyph } from './Glyph';
import { Text } from './Text';

export function OfflineBanner({
  query,
}: {
  query: { error: Error | null; dataUpdatedAt: number };
}): ReactElement | null {
  const { offline, skewMs } = useConnection();
  const now = useNow();
  if (!useOffline(query)) return null;
  const silent = offline || query.error instanceof NoAnswerError;
  const saved = query.dataUpdatedAt
    ? ` Showing data from ${formatTime(query.dataUpdatedAt + skewMs, now)}.`
    : '';
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-2.5"
    >
      <Glyph icon={CloudSlashIcon} tone="warning" weight="bold" />
      <Text variant="label" tone="warning" className="shrink">
        {silent ? 'Offline.' : 'The server reports a fault.'}
        {saved} Actions are off until {silent ? 'the server answers' : 'it recovers'}.
      </Text>
    </View>
  );
}
