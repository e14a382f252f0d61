import { screen } from '@testing-library/react-native';

import { BACKUP_SIZE_LIMIT_BYTES } from '../../src/domain/backup-limit';
import { findQuestions } from '../support/bank';
import {
  answerQuestion,
  getControl,
  hasControl,
  hasText,
  returnHome,
  startQuiz,
  startTimedMode,
  tap,
} from '../support/learner';
import { launchApp } from '../support/phone';
import { storeSession } from '../support/sessions';

const QUESTIONS = findQuestions("section_id = 'weaken'", 4);

async function openSettings(settings = {}) {
  const phone = await launchApp({
    settings,
    prepare: (database) => storeSession(database, QUESTIONS, { outcomes: ['wrong'] }),
  });
  await tap('Settings');
  return phone;
}

async function resetProgress() {
  await tap(/^Reset progress, /);
  await tap('Reset progress');
}

describe('reminders', () => {
  test('five launches and three changes leave two triggers at the last times', async () => {
    const phone = await openSettings({ remindersOn: true });
    for (let launch = 0; launch < 4; launch += 1) await phone.restart();
    await tap('Settings');
    for (let change = 0; change < 3; change += 1) {
      await tap(/^Morning question/);
      await tap('One hour later');
      await tap('Save time');
    }
    expect(phone.fakes.reminders.scheduled).toEqual([
      { slot: 'am', hour: 11, minute: 0 },
      { slot: 'pm', hour: 19, minute: 0 },
    ]);
  });

  test('a return to the foreground leaves the scheduled reminders alone', async () => {
    const phone = await openSettings({ remindersOn: true });
    const { scheduled } = phone.fakes.reminders;
    await phone.stayInBackground(5000);
    expect(phone.fakes.reminders.scheduled).toBe(scheduled);
  });

  test('switched off, none is scheduled', async () => {
    const phone = await openSettings({ remindersOn: true });
    await tap('Reminders', 'switch');
    expect(phone.fakes.reminders.scheduled).toEqual([]);
  });

  test('a refused permission schedules nothing and shows the notice', async () => {
    const { fakes } = await openSettings();
    fakes.reminders.isPermitted = false;
    await tap('Reminders', 'switch');
    expect(hasText('Notifications are off in system settings.')).toBe(true);
    expect(fakes.reminders.scheduled).toEqual([]);
  });

  test('a permission granted in system settings is noticed on return', async () => {
    const phone = await openSettings();
    phone.fakes.reminders.isPermitted = false;
    await tap('Reminders', 'switch');
    await tap('Open system settings');

    phone.fakes.reminders.isPermitted = true;
    await phone.stayInBackground(5000);

    expect(hasText('Notifications are off in system settings.')).toBe(false);
    expect(phone.fakes.reminders.scheduled).toHaveLength(2);
  });

  test('an evening time before 17:00 says when the question opens', async () => {
    await openSettings({ remindersOn: true, pmTime: '16:30' });
    expect(hasText('The evening question opens at 5 pm.')).toBe(true);
  });
});

test('the speech rate stops at 1.5, and the sample uses it', async () => {
  const { fakes } = await openSettings({ speechRate: 1.4 });
  await tap('Faster');
  await tap('Listen');
  expect(getControl('Faster')).toBeDisabled();
  expect(fakes.speaker.utterances[0].rate).toBe(1.5);
});

test('About gives the version and says how the questions were made', async () => {
  await openSettings();
  await tap(/^About, Version \d+\.\d+\.\d+$/);
  expect(hasText(/written for this app by an AI model/)).toBe(true);
});

describe('Reset progress', () => {
  test('does nothing unless it is confirmed', async () => {
    const phone = await openSettings();
    await tap(/^Reset progress, /);
    await tap('Keep my progress');
    expect(phone.files.countRows('attempt')).toBe(4);
  });

  test('clears progress and keeps the settings', async () => {
    await openSettings({ dailyGoal: 20 });
    await resetProgress();
    await tap('Back');
    expect(screen.getByLabelText('0 of 20 questions today')).toBeOnTheScreen();
    expect(hasControl('Review, No mistakes yet')).toBe(true);
  });

  test('drops writes that were waiting for a retry', async () => {
    const phone = await launchApp();
    await startQuiz('Weaken');
    phone.files.failNext(/insert into "attempt"/, Infinity);
    await answerQuestion(phone);
    await returnHome();
    await tap('Settings');

    await resetProgress();

    expect([hasControl('Retry'), phone.files.countRows('session')]).toEqual([false, 0]);
  });

  test('ends a running test', async () => {
    const phone = await launchApp();
    await startTimedMode('Mock Test');
    await tap('Close');
    await tap('Leave for now');
    await tap('Settings');
    await resetProgress();
    await phone.moveClock(60 * 60 * 1000);
    expect(phone.files.countRows('session')).toBe(0);
  });

  test('that fails changes nothing and says so', async () => {
    const phone = await openSettings();
    phone.files.failNext(/delete from "session"$/);
    await resetProgress();
    expect(hasText('Couldn’t reset your progress. Nothing was changed.')).toBe(true);
    expect(phone.files.countRows('attempt')).toBe(4);
  });
});

describe('backup', () => {
  test('is shared as one dated JSON file', async () => {
    const { fakes } = await openSettings();
    await tap(/^Back up progress/);
    expect(fakes.backupFiles.sharedFiles.map(({ fileName }) => fileName)).toEqual([
      'verbal-reasoning-backup-2027-03-15.json',
    ]);
  });

  test('shows what it holds and replaces, and then restores it', async () => {
    await openSettings();
    await tap(/^Back up progress/);
    await resetProgress();

    await tap(/^Restore from a backup/);
    expect(screen.getByLabelText('Answers: 0 on this phone, 4 in the backup')).toBeOnTheScreen();
    await tap('Replace my progress');

    await tap('Back');
    expect(hasControl('Review, 1 mistake')).toBe(true);
  });

  test.each([
    ['empty', () => ({ text: '' }), /^The file is empty/],
    ['truncated', (text) => ({ text: text.slice(0, -40) }), /cut short/],
    ['foreign', () => ({ text: '{"name":"notes"}' }), /^This is not a backup/],
    ['newer', (text) => ({ text: text.replace('"version":1', '"version":2') }), /newer version/],
    [
      'oversized',
      (text) => ({ text, byteCount: BACKUP_SIZE_LIMIT_BYTES + 1 }),
      /larger than 64 MB/,
    ],
    [
      'invalid',
      (text) => ({ text: text.replace('"wrongCount":1', '"wrongCount":-1') }),
      /tables\.mistake\.0\.wrongCount/,
    ],
  ])(
    'that is %s is refused with its cause, and changes nothing',
    async (_, createFile, message) => {
      const { fakes, files } = await openSettings();
      await tap(/^Back up progress/);
      fakes.backupFiles.fileToPick = createFile(fakes.backupFiles.sharedFiles[0].text);

      await tap(/^Restore from a backup/);

      expect(hasText(message)).toBe(true);
      expect(files.countRows('attempt')).toBe(4);
    },
  );

  test('a cancelled picker shows nothing', async () => {
    await openSettings();
    await tap(/^Restore from a backup/);
    expect(hasControl('Dismiss')).toBe(false);
  });
});
