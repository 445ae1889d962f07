import { SECOND_MS } from '@fdm/contract';
import { useEffect, useState } from 'react';
import { useConnection } from '@/lib/stores/connection';

const TICK_MS = 10 * SECOND_MS;

/** The server's time, as last heard, so that a wrong clock here cannot make an old position look fresh. */
export function useNow(): number {
  const skewMs = useConnection((connection) => connection.skewMs);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now + skewMs;
}
