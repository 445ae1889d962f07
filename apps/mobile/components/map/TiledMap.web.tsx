import { useEffect, useState, type ReactElement } from 'react';
import { useClientConfig } from '@/lib/hooks/use-client-config';
import type { TiledMapProps } from './geometry';

export function useHasMapsKey(): boolean {
  return Boolean(useClientConfig().data?.webMapsKey);
}

/** Fetches the map's code only now, so that a console without a key never loads it. */
export function TiledMap(props: TiledMapProps): ReactElement | null {
  const apiKey = useClientConfig().data?.webMapsKey;
  const [code, setCode] = useState<typeof import('./BrowserMap')>();
  const { onFailed } = props;
  useEffect(() => void import('./BrowserMap').then(setCode, onFailed), [onFailed]);
  return code && apiKey ? <code.BrowserMap {...props} apiKey={apiKey} /> : null;
}
