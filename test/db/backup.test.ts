import * as fc from 'fast-check';

import { createBackup, resetProgress, restoreBackup } from '../../src/db/backup';
import { parseBackup } from '../../src/db/backup-format';
import { resolveDailyPicks, saveDailyPicks } from '../../src/db/daily';
import { getCoachingOverview, getHomeOverview } from '../../src/db/overviews';
import { getReviewOverview } from '../../src/db/review';
import { simulateHistory } from '../../tools/history/simulate-history';
import { findQuestions } from '../support/bank';
import { dumpProgress, openTestDatabase, TODAY } from '../support/database';
import { storeSession, storeUnfinishedSession } from '../support/sessions';

const QUESTIONS = findQuestions("section_id = 'weaken'", 3);
const ignoreProgress = () => {};

async function createSmallBackup() {
  const opened = await openTestDatabase();
  await storeSession(opened.database, QUESTIONS, { outcomes: ['wrong'] });
  return { ...opened, backup: await createBackup(opened.database, TODAY) };
}

test('export, Reset and restore give back identical progress', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string(),
      fc.integer({ min: 1, max: 8 }),
      fc.nat(150),
      async (seed, dayCount, attemptCount) => {
        const { database, files } = await openTestDatabase();
        await simulateHistory(database, { seed, lastDate: TODAY, dayCount, attemptCount });
        await storeUnfinishedSession(database, QUESTIONS, 'mock');
        await saveDailyPicks(
          database,
          (await resolveDailyPicks(database, TODAY, ['am', 'pm'])).newPicks,
        );
        const progress = dumpProgress(files);

        const text = JSON.stringify(await createBackup(database, TODAY));
        await resetProgress(database);
        expect(Object.values(dumpProgress(files)).flat()).toEqual([]);
        await restoreBackup(database, parseBackup(text).backup, ignoreProgress);

        expect(dumpProgress(files)).toEqual(progress);
      },
    ),
    { numRuns: 12 },
  );
});

test.each([
  ['indentation', (backup) => JSON.stringify(backup, null, '\t')],
  ['CRLF line ends', (backup) => `${JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')}\r\n`],
  ['a byte-order mark', (backup) => `\uFEFF${JSON.stringify(backup)}`],
])('a file re-saved with %s reads the same', async (_, resave) => {
  const { backup } = await createSmallBackup();
  expect(parseBackup(resave(backup))).toEqual({ backup });
});

test('a file cut off anywhere after its format name is reported as truncated', async () => {
  const text = JSON.stringify((await createSmallBackup()).backup);
  fc.assert(
    fc.property(fc.integer({ min: 50, max: text.length - 1 }), (length) => {
      expect(parseBackup(text.slice(0, length))).toEqual({ problem: { cause: 'truncated' } });
    }),
  );
});

test('any other JSON is reported as foreign', () => {
  fc.assert(
    fc.property(fc.json(), (text) =>
      expect(parseBackup(text)).toEqual({ problem: { cause: 'foreign' } }),
    ),
  );
});

test.each([
  ['a repeated attempt', ({ attempt }) => attempt.push(attempt[0]), 'tables.attempt'],
  [
    'an attempt without its session',
    ({ attempt }) => (attempt[1].sessionId = 'missing'),
    'tables.attempt.1.sessionId',
  ],
  [
    'an answer that is not an index',
    ({ attempt }) => (attempt[0].answer = '{'),
    'tables.attempt.0.answer',
  ],
  [
    'an impossible date',
    ({ attempt }) => (attempt[0].localDate = '2027-02-30'),
    'tables.attempt.0.localDate',
  ],
  ['a missing table', (tables) => delete tables.badge, 'tables.badge'],
])('%s is refused with its field', async (_, damage, fieldPath) => {
  const { backup } = await createSmallBackup();
  damage(backup.tables);
  expect(parseBackup(JSON.stringify(backup))).toEqual({ problem: { cause: 'invalid', fieldPath } });
});

test('a restore that fails part-way leaves the present progress whole', async () => {
  const { database, files, backup } = await createSmallBackup();
  await storeSession(database, QUESTIONS);
  const progress = dumpProgress(files);
  files.failNext(/insert into "mistake"/);
  await expect(restoreBackup(database, backup, ignoreProgress)).rejects.toThrow('injected');
  expect(dumpProgress(files)).toEqual(progress);
});

test('records of a retired question are kept and do no harm', async () => {
  const { database, backup } = await createSmallBackup();
  const text = JSON.stringify(backup).replaceAll(QUESTIONS[0].id, 'q_weaken_9999');

  await restoreBackup(database, parseBackup(text).backup, ignoreProgress);

  expect(await getHomeOverview(database, TODAY)).toMatchObject({
    answeredTodayCount: 3,
    mistakeCount: 0,
  });
  expect(
    (await getReviewOverview(database, { kind: 'mistakes', sectionId: null, limit: 10 })).entries,
  ).toEqual([]);
  expect((await getCoachingOverview(database, TODAY)).meanSeconds).toBe(30);
});

test('progress is reported in rising steps up to 1', async () => {
  const { database, backup } = await createSmallBackup();
  const shares = [];
  await restoreBackup(database, backup, (share) => shares.push(share));
  expect(shares.length).toBeGreaterThan(2);
  expect(shares).toEqual([...shares.slice(0, -1).sort(), 1]);
});
