import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

/** Counts down by the clock, because timers pause while the member is in their mail app. */
export function useCountdown(initialSeconds: number) {
  const [nowMs, setNowMs] = useState(Date.now);
  const [deadlineMs, setDeadlineMs] = useState(nowMs + initialSeconds * SECOND_MS);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(seconds: number) {
    const startMs = Date.now();
    setNowMs(startMs);
    setDeadlineMs(startMs + seconds * SECOND_MS);
  }

  return { remainingSeconds, restartCountdown };
}
