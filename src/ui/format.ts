import type { LocalDate } from '../domain/calendar';
import type { Difficulty } from '../domain/content';
import { getWholeSeconds } from '../domain/countdown';
import { parseClockTime, type ClockTime } from '../domain/settings';

export const DIFFICULTY_TITLES: Record<Difficulty, string> = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

const NUMBER_FORMAT = new Intl.NumberFormat('en-IN');

const DATE_FORMATS = {
  short: new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' }),
  long: new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' }),
  full: new Intl.DateTimeFormat('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }),
  weekday: new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' }),
};

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns `1 question` or `2 questions`, for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(date: LocalDate, style: keyof typeof DATE_FORMATS = 'short'): string {
  return DATE_FORMATS[style].format(Date.parse(date));
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `4:05`. */
export function formatMinutes(durationMs: number): string {
  const seconds = getWholeSeconds(durationMs);
  return `${Math.floor(seconds / 60)}:${padToTwoDigits(seconds % 60)}`;
}

/** Returns `04:05`. */
export function formatCountdown(durationMs: number): string {
  return formatMinutes(durationMs).padStart(5, '0');
}

/** Returns `38 seconds`, `1 min 12 sec` or `30 min`. */
export function formatDuration(durationMs: number): string {
  const seconds = getWholeSeconds(durationMs);
  if (seconds < 60) return formatCount(seconds, 'second');
  const minutes = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} sec`;
}

/** Returns `7:00 pm`. */
export function formatClockTime(time: ClockTime): string {
  const { hour, minute } = parseClockTime(time);
  return `${hour % 12 || 12}:${padToTwoDigits(minute)} ${hour < 12 ? 'am' : 'pm'}`;
}
