import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {SECOND} from '@skyperch/domain/time';
import {useEffect, useState} from 'react';

/** The present instant, renewed often enough for ages that are shown in minutes. */
export function useNow(): number {
  const {clock} = useRuntime();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 10 * SECOND);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
