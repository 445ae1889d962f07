import { REQUEST_TIMEOUT_MS } from '@fdm/contract';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { Drawing } from './Drawing';
import type { Scene } from './geometry';
import { TiledMap, useHasMapsKey } from './TiledMap';

/** Our drawing at once, and Google's map over it if there is a key and the tiles arrive in time. */
export function TrailMap({ height, ...scene }: Scene & { height: number }): ReactElement {
  const hasKey = useHasMapsKey();
  const [tiles, setTiles] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const onLoaded = useCallback(() => setTiles((was) => (was === 'loading' ? 'loaded' : was)), []);
  const onFailed = useCallback(() => setTiles('failed'), []);

  // Android's map has no error event: a wrong key or no network just leaves it blank.
  useEffect(() => {
    if (!hasKey || tiles !== 'loading') return;
    const timer = setTimeout(onFailed, REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasKey, tiles, onFailed]);

  return (
    <>
      <View className="overflow-hidden rounded-[10px] border border-line" style={{ height }}>
        {hasKey && tiles !== 'failed' && <TiledMap {...scene} onLoaded={onLoaded} onFailed={onFailed} />}
        {tiles !== 'loaded' && (
          <View className="absolute inset-0 bg-page">
            <Drawing {...scene} height={height} />
          </View>
        )}
      </View>
      {tiles === 'failed' && (
        <Text variant="caption" tone="quiet">
          The map could not be loaded, so this is a drawing to scale.
        </Text>
      )}
    </>
  );
}
