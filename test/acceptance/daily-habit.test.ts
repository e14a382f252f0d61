import { screen } from '@testing-library/react-native';

import { COLOR_SCHEMES } from '../../src/ui/colors';
import { answerDailyQuestion, getControl, hasText, returnHome, tap } from '../support/learner';
import { HOUR, launchApp, runFor } from '../support/phone';

test('8. a reminder set one minute ahead is scheduled, and its tap opens the day’s question', async () => {
  const phone = await launchApp({ time: '2027-03-15T08:00:10+05:30' });
  await tap('Settings');
  await tap('Reminders', 'switch');
  await tap(/^Morning question/);
  await tap('One minute later');
  await tap('Save time');
  expect(phone.fakes.reminders.scheduled).toContainEqual({ slot: 'am', hour: 8, minute: 1 });

  phone.fakes.reminders.tapNotification('am');
  await runFor(100);

  const [pick] = phone.files.query("select question_id from daily_pick where slot = 'am'");
  expect(getControl('Question of the Day', 'heading')).toBeOnTheScreen();
  expect(phone.getCurrentQuestion().id).toBe(pick.question_id);
});

test.each([
  ['Asia/Kolkata', '2027-03-12T09:00:00+05:30'],
  ['America/New_York', '2027-03-12T09:00:00-05:00'],
])('9. three days and a skipped day give streak 0 and best 3 in %s', async (timeZone, time) => {
  const phone = await launchApp({ timeZone, time });
  for (let day = 0; day < 3; day += 1) {
    await answerDailyQuestion(phone);
    await phone.restart({ afterMs: 24 * HOUR });
  }
  expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();

  await phone.restart({ afterMs: 24 * HOUR });

  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
  await tap(/^Progress/);
  expect(hasText('Best streak: 3 days')).toBe(true);
});

test('11. the dark theme applies to every screen and persists after a restart', async () => {
  const { light, dark } = COLOR_SCHEMES;
  const expectDarkScreen = () => {
    const backgrounds = screen.UNSAFE_root.findAll((node) => node.type === 'View').map(
      (node) =>
        [node.props.style].flat(Infinity).findLast((style) => style?.backgroundColor)
          ?.backgroundColor,
    );
    expect(backgrounds).toContain(dark.background);
    expect(backgrounds).not.toContain(light.background);
  };
  const phone = await launchApp();
  await tap('Settings');
  await tap('Dark', 'radio');
  expectDarkScreen();

  await phone.restart();

  expect(phone.fakes.device.systemTheme).toBe('dark');
  for (const name of [
    'Sections',
    /^Question of the Day/,
    /^Mock Test/,
    /^Review/,
    /^Flashcards/,
    /^Progress/,
    'Search',
  ]) {
    await tap(name);
    expectDarkScreen();
    await returnHome();
  }
});
