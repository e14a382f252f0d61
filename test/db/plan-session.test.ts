import { resolveDailyPicks, saveDailyPicks } from '../../src/db/daily';
import { planSession } from '../../src/db/plan-session';
import { createInstant } from '../../src/domain/calendar';
import { DIFFICULTIES } from '../../src/domain/content';
import { createRandom } from '../../src/domain/random';
import { findQuestions, getQuestion, queryContent } from '../support/bank';
import { openTestDatabase, TODAY } from '../support/database';
import { storeSession, storeUnfinishedSession } from '../support/sessions';

const NOW = createInstant(Date.parse(TODAY), 0);

async function planQuestions(database, request, seed = 'plan') {
  return (await planSession(database, request, NOW, createRandom(seed))).questionIds.map(
    getQuestion,
  );
}

test.each(queryContent('select id from section').map(({ id }) => id))(
  '%s gives three Practice sets of 20 at each difficulty before a repeat',
  async (sectionId) => {
    const { database } = await openTestDatabase();
    for (const difficulty of DIFFICULTIES) {
      const seenIds = new Set();
      for (let setIndex = 0; setIndex < 3; setIndex += 1) {
        const questions = await planQuestions(database, {
          kind: 'practice',
          sectionId,
          difficulty,
        });
        expect(questions.map((question) => question.difficulty)).toEqual(
          Array(20).fill(difficulty),
        );
        await storeSession(database, questions);
        for (const { id } of questions) seenIds.add(id);
      }
      expect(seenIds.size).toBe(60);
    }
  },
);

test('no session can draw a question of the running test', async () => {
  const { database } = await openTestDatabase();
  const [free, ...withheld] = findQuestions("section_id = 'weaken' and difficulty = 'easy'", 60);
  await storeUnfinishedSession(database, withheld, 'exam');
  expect(
    await planQuestions(database, { kind: 'practice', sectionId: 'weaken', difficulty: 'easy' }),
  ).toEqual([free]);
});

test('a new test avoids the questions of an unfinished set', async () => {
  const { database } = await openTestDatabase();
  const questions = await planQuestions(database, { kind: 'exam' });
  await storeUnfinishedSession(database, questions);
  const nextIds = (await planQuestions(database, { kind: 'exam' })).map(({ id }) => id);
  expect(questions.filter(({ id }) => nextIds.includes(id))).toEqual([]);
});

test('a daily pick stays the same after more questions have been seen', async () => {
  const { database } = await openTestDatabase();
  const { picks, newPicks } = await resolveDailyPicks(database, TODAY, ['am']);
  await saveDailyPicks(database, newPicks);
  await storeSession(database, [getQuestion(picks[0].questionId)]);
  expect(await resolveDailyPicks(database, TODAY, ['am'])).toEqual({ picks, newPicks: [] });
});
