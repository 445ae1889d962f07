import { SECOND_MS } from '@fdm/contract';
import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '@/lib/api/cache';
import { request } from '@/lib/api/request';
import { useConnection } from '@/lib/stores/connection';

const RETRY_EVERY_MS = 5 * SECOND_MS;

/** Asks for what is on screen rather than for `/health`, which can answer while the rest is too slow. */
export function reachServer(): void {
  if (!focusManager.isFocused()) return;
  if (queryClient.getQueryCache().findAll({ type: 'active' }).length > 0)
    void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  else request('health', {}).catch(() => undefined);
}

/** Notices a lost or restored connection, and stops polling while the app is in the background. */
export function useReconnection(): void {
  const offline = useConnection((connection) => connection.offline);

  useEffect(() => {
    let connected = true;
    const network = addNetworkStateListener(({ isConnected = true }) => {
      // Android also reports every change of signal quality.
      if (isConnected !== connected) reachServer();
      connected = isConnected;
    });
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      network.remove();
      foreground.remove();
    };
  }, []);

  useEffect(() => {
    if (!offline) return;
    const timer = setInterval(reachServer, RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [offline]);
}
