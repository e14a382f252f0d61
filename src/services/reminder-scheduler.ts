import type { DailySlot } from '../domain/daily';
import type { Reminder } from '../domain/settings';

export interface ReminderScheduler {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Cancels every scheduled reminder, then schedules `reminders` to repeat daily. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (slot: DailySlot) => void) => () => void;
}
