import { sql } from 'kysely';

import type { Database } from './database';
import { getAnswerTotals, listActiveRuns } from './progress';
import { BADGE_IDS, BADGE_RULES, type BadgeId, type BadgeMetric } from '../domain/badges';
import type { LocalDate } from '../domain/calendar';
import { ONE_QUESTION_MODES } from '../domain/session-modes';
import { getBestStreak } from '../domain/streak';

const METRIC_QUERIES: Record<BadgeMetric, (database: Database) => Promise<number>> = {
  bestStreak: async (database) => getBestStreak(await listActiveRuns(database)),
  answerCount: async (database) => (await getAnswerTotals(database)).answerCount,
  finishedSessionCount: async (database) => {
    const { count } = await database
      .selectFrom('session')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('status', '=', 'submitted')
      .where('mode', 'not in', ONE_QUESTION_MODES)
      .where('answeredCount', '>', 0)
      .executeTakeFirstOrThrow();
    return count;
  },
  attemptedSectionCount: async (database) => {
    const attemptedQuestions = sql<boolean>`exists (
      select 1 from question join question_progress on question_id = question.id
      where section_id = section.id
    )`;
    const rows = await database
      .selectFrom('section')
      .select('id')
      .where(attemptedQuestions)
      .execute();
    return rows.length;
  },
  bestMockPercentage: async (database) => {
    const { percentage } = await database
      .selectFrom('session')
      .select(sql<number>`coalesce(max(round(100.0 * score / question_count)), 0)`.as('percentage'))
      .where('status', '=', 'submitted')
      .where('mode', '=', 'mock')
      .executeTakeFirstOrThrow();
    return percentage;
  },
};

/** Lists the earned badges in the order of `BADGE_IDS`, easiest first. */
export async function listEarnedBadges(database: Database) {
  const badges = await database.selectFrom('badge').selectAll().execute();
  return BADGE_IDS.flatMap((badgeId) => badges.filter(({ id }) => id === badgeId));
}

/** Returns each badge that is not yet earned, with the current value of its metric. */
export async function listLockedBadges(database: Database) {
  const earnedIds = (await listEarnedBadges(database)).map(({ id }) => id);
  const values = new Map<BadgeMetric, number>();
  const lockedBadges: { id: BadgeId; value: number }[] = [];
  for (const id of BADGE_IDS.filter((badgeId) => !earnedIds.includes(badgeId))) {
    const { metric } = BADGE_RULES[id];
    const value = values.get(metric) ?? (await METRIC_QUERIES[metric](database));
    values.set(metric, value);
    lockedBadges.push({ id, value });
  }
  return lockedBadges;
}

export async function unlockBadges(database: Database, today: LocalDate): Promise<void> {
  for (const { id, value } of await listLockedBadges(database)) {
    if (value < BADGE_RULES[id].target) continue;
    await database.insertInto('badge').values({ id, unlockedOn: today, isSeen: 0 }).execute();
  }
}

export async function markBadgeSeen(database: Database, id: BadgeId): Promise<void> {
  await database.updateTable('badge').set({ isSeen: 1 }).where('id', '=', id).execute();
}
