import { getDayNumber, type LocalDate } from '../../domain/calendar';

/** Returns `today`, `tomorrow` or `in 3 days`. */
export function describeDueDate(dueOn: LocalDate, today: LocalDate): string {
  const dayCount = getDayNumber(dueOn) - getDayNumber(today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
