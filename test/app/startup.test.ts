import { readFileSync, writeFileSync } from 'node:fs';

import { MAIN_FILE_NAME } from '../../src/db/open-database';
import { findQuestions } from '../support/bank';
import { hasControl, hasText, tap } from '../support/learner';
import { launchApp, Phone } from '../support/phone';
import { storeSession } from '../support/sessions';

async function launchWithDamagedFile(damage) {
  const phone = await launchApp();
  await phone.kill();
  const filePath = phone.files.getPath(MAIN_FILE_NAME);
  damage(phone, filePath);
  const bytes = readFileSync(filePath);
  await phone.launch();
  return { phone, isFileUnchanged: () => readFileSync(filePath).equals(bytes) };
}

const makeUnreadable = (_, filePath) => writeFileSync(filePath, 'not a database '.repeat(500));
const makeNewer = (phone) => phone.files.query('pragma user_version = 99');

test.each([
  ['unreadable', makeUnreadable, 'Your progress can’t be opened'],
  ['newer', makeNewer, 'Your progress needs a newer app'],
])(
  'a database that is %s is explained, left untouched, and offers a way on',
  async (_, damage, title) => {
    const { isFileUnchanged } = await launchWithDamagedFile(damage);
    expect(hasText(title)).toBe(true);

    await tap('Carry on separately');
    await tap('Skip');

    expect(hasControl('Sections')).toBe(true);
    expect(isFileUnchanged()).toBe(true);
  },
);

test('after carrying on from an unreadable file, later launches go straight to Home', async () => {
  const { phone } = await launchWithDamagedFile(makeUnreadable);
  await tap('Carry on separately');
  await tap('Skip');
  await phone.restart();
  expect(hasControl('Sections')).toBe(true);
});

test('a failed content copy is explained, and Try again recovers', async () => {
  const phone = new Phone();
  phone.files.interruptedCopySize = 100_000;
  await phone.launch();
  expect(hasText('The questions couldn’t be set up')).toBe(true);
  await tap('Try again');
  expect(hasControl('Skip')).toBe(true);
});

test('an error while rendering offers a restart that keeps the progress', async () => {
  const phone = await launchApp({
    prepare: (database) => storeSession(database, findQuestions("section_id = 'weaken'", 2)),
  });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(phone.fakes.device, 'appVersion', {
    get: () => {
      throw new Error('injected render failure');
    },
  });
  await tap('Settings');
  expect(hasText('Something went wrong')).toBe(true);

  await tap('Restart');

  expect(hasControl('Progress, 100% correct')).toBe(true);
  consoleError.mockRestore();
});

test('the splash screen stays until the stored theme is known', async () => {
  const phone = new Phone();
  let themeAtHide;
  phone.fakes.device.hideSplashScreen = () => (themeAtHide = phone.fakes.device.systemTheme);
  await phone.prepareData((database) =>
    database.insertInto('setting').values({ key: 'theme', value: '"dark"' }).execute(),
  );
  await phone.launch();
  expect(themeAtHide).toBe('dark');
});

test('start-up reads no question text beyond the daily card', async () => {
  const phone = await launchApp({
    prepare: (database) => storeSession(database, findQuestions("section_id = 'weaken'", 5)),
  });
  await phone.kill();
  phone.files.executedStatements = [];

  await phone.launch();

  const textPattern =
    /select \* from "(question|passage)"|"(preview|stimulus|stem|explanation|search_text)"/;
  expect(phone.files.executedStatements.filter((sql) => textPattern.test(sql))).toEqual([
    'select "section_id", "preview" from "question" where "id" = ?',
  ]);
});
