import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** What is typed in a search box, and `q`, which follows it once the typing pauses. */
export function useSearch(initial = ''): {
  q: string | undefined;
  box: { value: string; onChange: (value: string) => void };
} {
  const [value, onChange] = useState(initial);
  const [q, setQ] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { q: q || undefined, box: { value, onChange } };
}
