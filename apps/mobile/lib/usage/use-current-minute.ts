import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

/** Returns the current time, updated at the start of each minute. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
