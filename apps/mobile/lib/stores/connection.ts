import { SECOND_MS } from '@fdm/contract';
import { create } from 'zustand';

interface Connection {
  /** Whether our server failed to answer the latest request. What the system says of the network is only a hint. */
  offline: boolean;
  /** How far the server's clock is ahead of this one. */
  skewMs: number;
}

export const useConnection = create<Connection>(() => ({ offline: false, skewMs: 0 }));

/** The `Date` header counts whole seconds and takes time to arrive, so small differences are noise. */
const SKEW_NOISE_MS = 3 * SECOND_MS;

export function noteAnswer(sentAt: number | undefined): void {
  const known = useConnection.getState().skewMs;
  const measured = sentAt === undefined ? known : sentAt - Date.now();
  useConnection.setState({
    offline: false,
    skewMs: Math.abs(measured - known) > SKEW_NOISE_MS ? measured : known,
  });
}

export function noteSilence(): void {
  useConnection.setState({ offline: true });
}
