import type { Generated } from 'kysely';

import type { BadgeId } from '../domain/badges';
import type { LocalDate } from '../domain/calendar';
import type { Difficulty } from '../domain/content';
import type { DailySlot } from '../domain/daily';
import type { SessionStatus } from '../domain/session';
import type { SessionMode } from '../domain/session-modes';

/** SQLite has no boolean, and the driver would bind one as text. */
export type Bit = 0 | 1;

export function toBit(value: boolean): Bit {
  return value ? 1 : 0;
}

/** The tables of the learner's file. Names are snake_case in SQLite; `…At` is epoch milliseconds. */
export interface UserTables {
  session: {
    id: string;
    mode: SessionMode;
    sectionId: string | null;
    difficulty: Difficulty | null;
    dailySlot: DailySlot | null;
    reason: string | null;
    status: SessionStatus;
    startedAt: number;
    startedDate: LocalDate;
    endedAt: number | null;
    currentIndex: number;
    remainingMs: number | null;
    checkedAt: number | null;
    questionCount: number;
    answeredCount: number;
    score: number;
    points: number;
    timeUsedMs: number;
  };
  sessionQuestion: {
    sessionId: string;
    questionId: string;
    position: number;
    draft: string | null;
    draftedAt: number | null;
    draftedDate: LocalDate | null;
    struckOptions: string;
    isMarked: Bit;
    timeMs: number;
  };
  attempt: {
    id: Generated<number>;
    sessionId: string;
    questionId: string;
    answer: string | null;
    isCorrect: Bit;
    points: number;
    timeMs: number;
    answeredAt: number;
    localDate: LocalDate;
  };
  dayStat: { date: LocalDate; answeredCount: number; correctCount: number; timeMs: number };
  activeRun: { firstDate: LocalDate; lastDate: LocalDate };
  questionProgress: { questionId: string; isFirstCorrect: Bit; lastAnsweredAt: number };
  mistake: { questionId: string; wrongCount: number; lastWrongAt: number; isResolved: Bit };
  bookmark: { questionId: string; createdAt: number };
  cardProgress: { cardId: string; box: number; dueOn: LocalDate };
  dailyPick: { date: LocalDate; slot: DailySlot; questionId: string };
  badge: { id: BadgeId; unlockedOn: LocalDate; isSeen: Bit };
  setting: { key: string; value: string };
  installedContent: { fileName: string };
}
