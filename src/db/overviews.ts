import { listEarnedBadges, listLockedBadges } from './badges';
import type { Database } from './database';
import { countDueCards } from './flashcards';
import {
  getAnswerTotals,
  listActiveRuns,
  listDayStats,
  listRecentAnswers,
  listSectionProgress,
  RECENT_DAY_COUNT,
} from './progress';
import { countReviewEntries } from './review';
import { listPastSessions, listUnfinishedSessions } from './sessions';
import { addDays, listDatesUpTo, type LocalDate } from '../domain/calendar';
import { getMeanSeconds, rankDistractorTypes } from '../domain/coaching';
import { sumBy } from '../domain/collections';
import { SECTION_GROUPS } from '../domain/content';
import { getBestStreak, getCurrentStreak } from '../domain/streak';

const TREND_TEST_COUNT = 12;
const COACHING_ANSWER_LIMIT = 500;

export async function getStreak(database: Database, today: LocalDate): Promise<number> {
  return getCurrentStreak(await listActiveRuns(database, addDays(today, -1)), today);
}

export async function getHomeOverview(database: Database, today: LocalDate) {
  const [todayStat] = await listDayStats(database, today, today);
  return {
    answeredTodayCount: todayStat?.answeredCount ?? 0,
    streak: await getStreak(database, today),
    sections: await listSectionProgress(database),
    mistakeCount: sumBy(await countReviewEntries(database, 'mistakes'), ({ count }) => count),
    dueCardCount: await countDueCards(database, today),
    unfinishedSessions: await listUnfinishedSessions(database),
  };
}

export type HomeOverview = Awaited<ReturnType<typeof getHomeOverview>>;

export async function getProgressOverview(database: Database, today: LocalDate) {
  const runs = await listActiveRuns(database);
  const dayStats = await listDayStats(database, addDays(today, 1 - RECENT_DAY_COUNT), today);
  return {
    streak: getCurrentStreak(runs, today),
    bestStreak: getBestStreak(runs),
    totals: await getAnswerTotals(database),
    days: listDatesUpTo(today, RECENT_DAY_COUNT).map((date) => ({
      date,
      answeredCount: dayStats.find((stat) => stat.date === date)?.answeredCount ?? 0,
    })),
    sections: await listSectionProgress(database),
    earnedBadges: await listEarnedBadges(database),
    lockedBadges: await listLockedBadges(database),
  };
}

export type ProgressOverview = Awaited<ReturnType<typeof getProgressOverview>>;

export async function getCoachingOverview(database: Database, today: LocalDate) {
  const answers = await listRecentAnswers(database, today, COACHING_ANSWER_LIMIT);
  return {
    recentTests: await listPastSessions(database, { isTestsOnly: true, limit: TREND_TEST_COUNT }),
    distractorStats: rankDistractorTypes(answers),
    meanSeconds: getMeanSeconds(answers),
    groupPaces: SECTION_GROUPS.map((group) => ({
      group,
      meanSeconds: getMeanSeconds(answers.filter((answer) => answer.group === group)),
    })),
  };
}

export type CoachingOverview = Awaited<ReturnType<typeof getCoachingOverview>>;
