import { useEffect, useState } from 'react';

/** `hasElapsed` becomes true `timeoutMs` after mounting; `restart` then starts another period. */
export default function useTimeout(timeoutMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (hasElapsed) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [hasElapsed, timeoutMs]);

  return { hasElapsed, restart: () => setHasElapsed(false) };
}
