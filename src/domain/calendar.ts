/** A calendar date as `YYYY-MM-DD`, in the zone that the device had at the time. */
export type LocalDate = string;

/** A point in time together with the device's local date and hour at that point. */
export interface Instant {
  epochMs: number;
  date: LocalDate;
  hour: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function createInstant(epochMs: number, utcOffsetMinutes: number): Instant {
  const shifted = new Date(epochMs + utcOffsetMinutes * MINUTE_MS);
  return { epochMs, date: shifted.toISOString().slice(0, 10), hour: shifted.getUTCHours() };
}

/** Returns the number of days since 1970-01-01. Date-only strings parse as UTC, without DST. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return createInstant(Date.parse(date) + dayCount * DAY_MS, 0).date;
}

/** Returns `dayCount` consecutive dates that end with `lastDate`. */
export function listDatesUpTo(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}
