import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createBackup, restoreBackup } from '../../src/db/backup';
import { parseBackup } from '../../src/db/backup-format';
import { listQuestions } from '../../src/db/content';
import { migrateDatabase, MIGRATIONS } from '../../src/db/migrations';
import { MAIN_FILE_NAME } from '../../src/db/open-database';
import { getHomeOverview, getProgressOverview } from '../../src/db/overviews';
import { findSession, listPastSessions } from '../../src/db/sessions';
import { getSettings } from '../../src/db/settings';
import { findQuestions } from '../support/bank';
import { openTestDatabase, TODAY } from '../support/database';
import { repeatOutcome, storeSession, storeUnfinishedSession } from '../support/sessions';
import { CONTENT_PATH, TestDatabaseFiles } from '../support/test-database-files';

const QUESTIONS = findQuestions("section_id = 'weaken'", 120);

async function updateContent(files, sql) {
  files.closeConnections();
  files.updateContent(sql);
  return (await openTestDatabase(files)).database;
}

describe('a content update', () => {
  test('that corrects one key and retires one of 7 mistakes keeps 120 attempts and 6 mistakes', async () => {
    const { database, files } = await openTestDatabase();
    await storeSession(database, QUESTIONS, { outcomes: repeatOutcome('wrong', 7) });
    const corrected = { id: QUESTIONS[50].id, correct: (QUESTIONS[50].correct + 1) % 4 };

    const updated = await updateContent(
      files,
      `delete from question where id = '${QUESTIONS[0].id}'; update question set correct = '${corrected.correct}' where id = '${corrected.id}'`,
    );

    expect((await getProgressOverview(updated, TODAY)).totals.answerCount).toBe(120);
    expect((await getHomeOverview(updated, TODAY)).mistakeCount).toBe(6);
    expect(await listQuestions(updated, [corrected.id])).toMatchObject([corrected]);
  });

  test('deletes the older copy', async () => {
    const { files } = await openTestDatabase();
    const oldFileName = `content-${files.contentVersion}.db`;
    expect(files.hasFile(oldFileName)).toBe(true);
    await updateContent(files, 'select 1');
    expect(files.hasFile(oldFileName)).toBe(false);
  });

  test('removes a retired question from an unfinished session', async () => {
    const { database, files } = await openTestDatabase();
    const { id } = await storeUnfinishedSession(database, QUESTIONS.slice(0, 2));
    const updated = await updateContent(
      files,
      `delete from question where id = '${QUESTIONS[0].id}'`,
    );
    expect((await findSession(updated, id)).items.map(({ questionId }) => questionId)).toEqual([
      QUESTIONS[1].id,
    ]);
  });

  test('keeps the current question of a test, and leaves no gap in its positions', async () => {
    const { database, files } = await openTestDatabase();
    const { id } = await storeUnfinishedSession(database, QUESTIONS.slice(0, 5), 'mock');
    files.query('update session set current_index = 3');

    const updated = await updateContent(
      files,
      `delete from question where id in ('${QUESTIONS[0].id}', '${QUESTIONS[1].id}')`,
    );

    const { items, currentIndex } = await findSession(updated, id);
    expect(items[currentIndex].questionId).toBe(QUESTIONS[3].id);
    expect(
      files
        .query('select position from session_question order by 1')
        .map(({ position }) => position),
    ).toEqual([0, 1, 2]);
  });

  test('abandons an unfinished session that has no question left', async () => {
    const { database, files } = await openTestDatabase();
    await storeUnfinishedSession(database, QUESTIONS.slice(0, 1));
    const updated = await updateContent(
      files,
      `delete from question where id = '${QUESTIONS[0].id}'`,
    );
    expect((await getHomeOverview(updated, TODAY)).unfinishedSessions).toEqual([]);
  });
});

const { size: CONTENT_SIZE } = statSync(CONTENT_PATH);

test.each([0, 100, 0.5 * CONTENT_SIZE, CONTENT_SIZE - 4096, CONTENT_SIZE - 10])(
  'a content copy cut off at byte %i is replaced at the next launch',
  async (size) => {
    const files = new TestDatabaseFiles();
    const copyPath = files.getPath(`content-${files.contentVersion}.db`);
    writeFileSync(copyPath, readFileSync(CONTENT_PATH).subarray(0, size));
    await openTestDatabase(files);
    expect(statSync(copyPath).size).toBe(CONTENT_SIZE);
  },
);

describe('a migration', () => {
  test('applies only the missing step, and keeps the data', async () => {
    const { database, files } = await openTestDatabase();
    await storeSession(database, QUESTIONS.slice(0, 2));
    await migrateDatabase(database, [...MIGRATIONS, ['alter table attempt add column note text']]);
    expect(files.query('select note from attempt')).toEqual([{ note: null }, { note: null }]);
  });

  test('that fails part-way leaves the version and the schema as they were', async () => {
    const { database, files } = await openTestDatabase();
    await expect(
      migrateDatabase(database, [...MIGRATIONS, ['create table extra (id)', 'not sql']]),
    ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(files.query('pragma user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
    expect(files.query("select name from sqlite_schema where name = 'extra'")).toEqual([]);
  });
});

describe('the files of format version 1', () => {
  const getFixturePath = (fileName) => path.resolve(__dirname, '../fixtures', fileName);
  const { backup } = parseBackup(readFileSync(getFixturePath('backup-v1.json'), 'utf8'));

  async function expectFixtureProgress(database) {
    expect((await createBackup(database, backup.exportedOn)).tables).toMatchObject(backup.tables);
    expect(await getProgressOverview(database, TODAY)).toMatchObject({
      streak: 8,
      totals: { answerCount: 145 },
    });
    for (const { id, questionCount } of await listPastSessions(database, {
      isTestsOnly: false,
      limit: 100,
    })) {
      expect((await findSession(database, id)).items).toHaveLength(questionCount);
    }
  }

  test('the database opens whole', async () => {
    const files = new TestDatabaseFiles();
    copyFileSync(getFixturePath('progress-v1.db'), files.getPath(MAIN_FILE_NAME));
    const { database } = await openTestDatabase(files);
    await expectFixtureProgress(database);
    expect(await getSettings(database)).toMatchObject({
      theme: 'dark',
      dailyGoal: 20,
      onboarded: true,
    });
  });

  test('the backup restores whole', async () => {
    const { database } = await openTestDatabase();
    await restoreBackup(database, backup, () => {});
    await expectFixtureProgress(database);
  });
});
