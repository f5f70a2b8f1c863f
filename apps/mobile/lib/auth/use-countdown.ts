import { millisecondsInSecond } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState } from "react";

interface Countdown {
  remainingSeconds: number;
  restart: (durationSeconds: number) => void;
}

/** Counts down by the clock, because timers pause while the user is in their mail app. */
export function useCountdown(initialDurationSeconds: number): Countdown {
  const [durationSeconds, setDurationSeconds] = useState(initialDurationSeconds);
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSeconds(differenceInSeconds(Date.now(), startTime)),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  function restart(nextDurationSeconds: number) {
    setDurationSeconds(nextDurationSeconds);
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(durationSeconds - elapsedSeconds, 0), restart };
}
