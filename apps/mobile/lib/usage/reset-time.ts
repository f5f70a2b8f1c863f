import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { addDays } from "date-fns/addDays";
import { minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { startOfDay } from "date-fns/startOfDay";

const RESET_TIME_ZONE = "America/New_York";

/** Returns the first 00:00 US Eastern after `now`. */
export function getNextResetTime(now: Date): Date {
  const easternNow = toZonedTime(now, RESET_TIME_ZONE);
  return fromZonedTime(startOfDay(addDays(easternNow, 1)), RESET_TIME_ZONE);
}

/** Formats the time until the daily limits reset: "7h", or "25m" in the last hour. */
export function formatTimeUntilReset(now: Date): string {
  const minuteCount = differenceInMinutes(getNextResetTime(now), now, { roundingMethod: "ceil" });
  return minuteCount < minutesInHour
    ? `${minuteCount}m`
    : `${Math.round(minuteCount / minutesInHour)}h`;
}
