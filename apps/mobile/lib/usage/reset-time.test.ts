import { formatTimeUntilReset, getNextResetTime } from "./reset-time";

test.each([
  ["standard time", "2027-01-08T22:00:00Z", "2027-01-09T05:00:00Z"],
  [
    "an Eastern evening that is the next day in UTC",
    "2027-01-09T04:59:00Z",
    "2027-01-09T05:00:00Z",
  ],
  ["the reset itself", "2027-01-09T05:00:00Z", "2027-01-10T05:00:00Z"],
  ["the 25-hour day", "2026-11-01T04:30:00Z", "2026-11-02T05:00:00Z"],
  ["the 23-hour day", "2027-03-14T05:30:00Z", "2027-03-15T04:00:00Z"],
])("finds the next Eastern midnight from %s", (_, now, expected) => {
  expect(getNextResetTime(new Date(now))).toEqual(new Date(expected));
});

test.each([
  ["2027-01-08T22:00:00Z", "7h"],
  ["2027-01-09T04:00:00Z", "1h"],
  ["2027-01-09T04:35:00Z", "25m"],
  ["2027-01-09T04:59:50Z", "1m"],
])("formats the time from %s until the reset as %s", (now, expected) => {
  expect(formatTimeUntilReset(new Date(now))).toBe(expected);
});
