import * as fc from 'fast-check';

import { listEarnedBadges } from '../../src/db/badges';
import { getHomeOverview, getProgressOverview } from '../../src/db/overviews';
import { saveSession } from '../../src/db/save-session';
import { findSession } from '../../src/db/sessions';
import { addDays } from '../../src/domain/calendar';
import { findQuestions, queryContent } from '../support/bank';
import { dumpProgress, openTestDatabase, TODAY } from '../support/database';
import { repeatOutcome, storeSession } from '../support/sessions';

const QUESTIONS = findQuestions("section_id = 'weaken'", 100);
const ONE = QUESTIONS.slice(0, 1);

const listBadgeIds = async (database) => (await listEarnedBadges(database)).map(({ id }) => id);

test('a stored session reads back unchanged', async () => {
  const { database } = await openTestDatabase();
  const session = await storeSession(database, QUESTIONS.slice(0, 3), {
    mode: 'mock',
    outcomes: ['wrong', 'skip'],
  });
  expect(await findSession(database, session.id)).toEqual(session);
});

test('saving the same session again changes nothing', async () => {
  const { database, files } = await openTestDatabase();
  const session = await storeSession(database, QUESTIONS.slice(0, 3), { outcomes: ['wrong'] });
  const progress = dumpProgress(files);
  await saveSession(database, null, session, TODAY);
  expect(dumpProgress(files)).toEqual(progress);
});

test('a failure in the last statement leaves no part of the answer behind', async () => {
  const { database, files } = await openTestDatabase();
  files.failNext(/insert into "badge"/);
  await expect(storeSession(database, ONE, { outcomes: ['wrong'] })).rejects.toThrow('injected');
  expect(Object.values(dumpProgress(files)).flat()).toEqual([]);
});

test('wrong answers are counted, and one correct answer in another mode resolves the mistake', async () => {
  const { database, files } = await openTestDatabase();
  await storeSession(database, ONE, { outcomes: ['wrong'] });
  await storeSession(database, ONE, { outcomes: ['wrong'] });
  await storeSession(database, ONE, { mode: 'exam' });
  expect(files.query('select wrong_count, is_resolved from mistake')).toEqual([
    { wrong_count: 2, is_resolved: 1 },
  ]);
});

test('a retry counts toward the goal, and not toward accuracy', async () => {
  const { database } = await openTestDatabase();
  await storeSession(database, ONE, { outcomes: ['wrong'] });
  await storeSession(database, ONE);
  const { answeredTodayCount, sections } = await getHomeOverview(database, TODAY);
  expect(answeredTodayCount).toBe(2);
  expect(sections.find(({ id }) => id === 'weaken')).toMatchObject({
    attemptedCount: 1,
    correctCount: 0,
  });
});

test('an unanswered test item adds no mistake, answer or badge', async () => {
  const { database, files } = await openTestDatabase();
  await storeSession(database, ONE, { mode: 'mock', outcomes: ['skip'] });
  expect(
    ['mistake', 'day_stat', 'question_progress', 'badge'].map((name) => files.countRows(name)),
  ).toEqual([0, 0, 0, 0]);
});

test('the best streak is the longest run of dates, in whatever order they are stored', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(12), { maxLength: 15 }), async (offsets) => {
      const { database } = await openTestDatabase();
      for (const offset of offsets)
        await storeSession(database, ONE, { date: addDays(TODAY, -offset) });
      const calendar = Array.from({ length: 13 }, (_, offset) =>
        offsets.includes(offset) ? 'x' : ' ',
      ).join('');
      const { bestStreak } = await getProgressOverview(database, TODAY);
      expect(bestStreak).toBe(Math.max(...calendar.split(' ').map(({ length }) => length)));
    }),
    { numRuns: 20 },
  );
});

describe('badges', () => {
  test.each([
    ['answers-100', 100],
    ['answers-500', 500],
    ['answers-1000', 1000],
  ])('%s is earned at exactly %i answers', async (id, target) => {
    const { database } = await openTestDatabase();
    for (let count = 100; count < target; count += 100) await storeSession(database, QUESTIONS);
    await storeSession(database, QUESTIONS.slice(1));
    expect(await listBadgeIds(database)).not.toContain(id);
    await storeSession(database, ONE);
    expect(await listBadgeIds(database)).toContain(id);
  });

  test.each([
    ['streak-7', 7],
    ['streak-30', 30],
  ])('%s is earned on day %i', async (id, dayCount) => {
    const { database } = await openTestDatabase();
    for (let day = 1; day <= dayCount; day += 1) {
      await storeSession(database, ONE, { date: addDays(TODAY, day) });
      expect((await listBadgeIds(database)).includes(id)).toBe(day === dayCount);
    }
  });

  test.each([
    ['mock', 2, true],
    ['mock', 3, false],
    ['exam', 0, false],
  ])('a %s with %i of 25 wrong earns mock-90: %s', async (mode, wrongCount, isEarned) => {
    const { database } = await openTestDatabase();
    await storeSession(database, QUESTIONS.slice(0, 25), {
      mode,
      outcomes: repeatOutcome('wrong', wrongCount),
    });
    expect((await listBadgeIds(database)).includes('mock-90')).toBe(isEarned);
  });

  test('all-sections is earned with the last section', async () => {
    const { database } = await openTestDatabase();
    const [last, ...others] = queryContent('select id from section').flatMap(({ id }) =>
      findQuestions(`section_id = '${id}'`),
    );
    await storeSession(database, others);
    expect(await listBadgeIds(database)).not.toContain('all-sections');
    await storeSession(database, [last]);
    expect(await listBadgeIds(database)).toContain('all-sections');
  });
});
