import type { DailySlot } from './daily';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const DAILY_GOALS = [5, 10, 20, 30] as const;
export const SPEECH_RATE_RANGE = { minimum: 0.5, maximum: 1.5, step: 0.1 };

/** A time of day as `HH:MM`, on the 24-hour clock. */
export type ClockTime = string;

export interface Settings {
  theme: ThemeSetting;
  dailyGoal: number;
  amTime: ClockTime;
  pmTime: ClockTime;
  remindersOn: boolean;
  speechRate: number;
  onboarded: boolean;
  hasSeenStrikeHint: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  dailyGoal: 10,
  amTime: '08:00',
  pmTime: '19:00',
  remindersOn: false,
  speechRate: 1,
  onboarded: false,
  hasSeenStrikeHint: false,
};

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface Reminder extends TimeOfDay {
  slot: DailySlot;
}

export function parseClockTime(time: ClockTime): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function createClockTime({ hour, minute }: TimeOfDay): ClockTime {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

export function listReminders({ remindersOn, amTime, pmTime }: Settings): Reminder[] {
  if (!remindersOn) return [];
  return [
    { slot: 'am', ...parseClockTime(amTime) },
    { slot: 'pm', ...parseClockTime(pmTime) },
  ];
}
