import { useMemo, useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const CHECK_INTERVAL_MS = 5_000;

function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute() {
  return Math.floor(Date.now() / MINUTE_MS);
}

/** The current time to the minute. The caller re-renders when the minute changes. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribe, getCurrentMinute);
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
