import { useEffect, useState } from 'react';

/** Returns the seconds since `isRunning` became true. It ignores server times, which this phone's clock may not match. */
export default function useElapsedSec(isRunning) {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (!isRunning) return undefined;
    const startedAt = Date.now();
    const timer = setInterval(() => setElapsedSec(Math.round((Date.now() - startedAt) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return elapsedSec;
}
