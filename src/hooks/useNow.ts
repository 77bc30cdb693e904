import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import type { Timestamp } from '../rules';

const POLL_INTERVAL_MS = 1000;

function getMinuteIndex(time: Timestamp): number {
  return Math.floor(time / millisecondsInMinute);
}

/** The current time. It updates when the minute changes, including after the app was suspended. */
export function useNow(): Timestamp {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    function updateNow(): void {
      if (getMinuteIndex(getNow()) !== getMinuteIndex(now)) setNow(getNow());
    }
    const timer = setInterval(updateNow, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getNow, now]);

  return now;
}
