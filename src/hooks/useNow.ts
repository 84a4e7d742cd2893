import { useEffect, useState } from 'react';
import { getLocalDate } from '@/utils/dates';
import { useServices } from './useServices';

const MS_PER_MINUTE = 60_000;

/** The current time, updated on each full minute and on return to the foreground. */
export function useNow(): Date {
  const { appLifecycle } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setTimeout(updateNow, MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE));
    const unsubscribe = appLifecycle.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, now]);

  return now;
}

export function useToday(): string {
  return getLocalDate(useNow());
}
