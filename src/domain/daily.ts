import type { LocalDate } from './calendar';
import { createRandom } from './random';
import type { AnswerTimes, Candidate } from './selection';

export const DAILY_SLOTS = ['am', 'pm'] as const;
export type DailySlot = (typeof DAILY_SLOTS)[number];

export const DAILY_TITLES: Record<DailySlot, string> = {
  am: 'Question of the Day',
  pm: 'Evening question',
};

export const EVENING_START_HOUR = 17;

export function getOpenSlot(hour: number): DailySlot {
  return hour >= EVENING_START_HOUR ? 'pm' : 'am';
}

export function listOpenSlots(hour: number): DailySlot[] {
  return getOpenSlot(hour) === 'pm' ? ['am', 'pm'] : ['am'];
}

/** Picks by a hash of `date` and `slot`: an unseen question if there is one, never a passage. */
export function selectDailyQuestion(
  candidates: Candidate[],
  answerTimes: AnswerTimes,
  date: LocalDate,
  slot: DailySlot,
): Candidate | undefined {
  const eligible = candidates.filter(({ passageId }) => passageId === null);
  const unseen = eligible.filter(({ position }) => answerTimes[position] === undefined);
  const pool = unseen.length > 0 ? unseen : eligible;
  return pool[Math.floor(createRandom(`${date}/${slot}`)() * pool.length)];
}

export function getDailySessionId(date: LocalDate, slot: DailySlot, questionId: string): string {
  return `${date}/${slot}/${questionId}`;
}
