import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the current time as a Date, updated each minute and on a return to the foreground. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const intervalId = setInterval(updateTime, MINUTE_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, []);

  return now;
}
