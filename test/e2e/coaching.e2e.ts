import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { testInPreview } from './support';
import { createSampleBackup, SAMPLE_HISTORY } from '../../tools/history/sample-backup';

const createHistory = (options = {}) =>
  createSampleBackup({ ...SAMPLE_HISTORY, lastDate: '2027-03-14', ...options });

async function exportBackup(preview) {
  const download = preview.page.waitForEvent('download');
  await preview.tap('Settings');
  await preview.tap(/^Back up progress/);
  const text = await readFile(await (await download).path(), 'utf8');
  await preview.tap('Back');
  return text;
}

testInPreview(
  'a 60-day history gives traps, pace, past tests and Smart practice',
  async (preview) => {
    await preview.restoreBackup(await createHistory());

    await preview.tap('Start');
    await preview.findText(/^Extra .*, where you lose marks, and 2 past mistakes\.$/).waitFor();
    await preview.tap('Close');

    await preview.tap(/^Progress/);
    await preview.findText(/Mock Test pace \(72\)/).waitFor();
    await preview.tap(/^(Mock Test|Exam Mode), \d+ of/);
    await preview.find('heading', /^Score \d+\/(25|50)$/).waitFor();
    await preview.tap('Close');

    await preview.tap('Practise these');
    await preview.findText(/^Each of these sets the trap/).waitFor();
  },
);

testInPreview(
  'a fresh install has Smart practice and a backup, and no traps yet',
  async (preview) => {
    await preview.restoreBackup(await exportBackup(preview));

    await preview.tap(/^Progress/);
    await preview.findText('Sit a Mock Test or an Exam to see your score trend.').waitFor();
    assert.equal(await preview.findText('Traps you fall for').count(), 0);

    await preview.tap('Start a quiz');
    await preview.tap(/^Smart practice/);
    await preview.find('progressbar', 'Question 1 of 10').waitFor();
  },
);

testInPreview('a backup of 50,000 attempts restores with a progress indicator', async (preview) => {
  const text = await createHistory({ dayCount: 700, attemptCount: 50_000 });
  await preview.tap('Settings');
  await preview.pickBackup(text);
  await preview.tap('Replace my progress');

  await preview.find('progressbar', /^[1-8]\d% restored$/).waitFor({ timeout: 300_000 });
  await preview.findText('Your progress has been restored.').waitFor({ timeout: 300_000 });

  await preview.tap('Back');
  const { attempt } = JSON.parse(await exportBackup(preview)).tables;
  assert.ok(attempt.length >= 50_000);
  assert.deepEqual(attempt, JSON.parse(text).tables.attempt);
});
