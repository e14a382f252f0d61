import { screen } from '@testing-library/react-native';

import { findQuestions } from '../support/bank';
import {
  answerDailyQuestion,
  answerQuestion,
  getContentText,
  hasControl,
  hasText,
  tap,
} from '../support/learner';
import { HOUR, launchApp, MINUTE, Phone, runFor, SECOND } from '../support/phone';
import { repeatOutcome, storeSession } from '../support/sessions';

const TEN_QUESTIONS = findQuestions("section_id = 'weaken'", 10);
const ZONES = [
  ['Asia/Kolkata', '+05:30'],
  ['America/New_York', '-04:00'],
];

describe('onboarding', () => {
  test('Skip means goal 10, no reminders and no permission prompt', async () => {
    const phone = new Phone();
    await phone.launch();
    await tap(/^30 questions/, 'radio');
    await tap('Skip');
    expect(screen.getByLabelText('0 of 10 questions today')).toBeOnTheScreen();
    expect(phone.fakes.reminders).toMatchObject({ promptCount: 0, scheduled: [] });
  });

  test('the chosen goal and reminders apply, and it does not return', async () => {
    const phone = new Phone();
    await phone.launch();
    await tap(/^20 questions/, 'radio');
    await tap('Continue');
    await tap('Turn on reminders');
    await phone.restart();

    expect(screen.getByLabelText('0 of 20 questions today')).toBeOnTheScreen();
    expect(phone.fakes.reminders.promptCount).toBe(1);
    expect(phone.fakes.reminders.scheduled).toEqual([
      { slot: 'am', hour: 8, minute: 0 },
      { slot: 'pm', hour: 19, minute: 0 },
    ]);
  });
});

describe.each(ZONES)('days in %s', (timeZone, offset) => {
  const launchAt = (time, prepare = async (_) => {}) =>
    launchApp({ timeZone, time: `2027-03-15T${time}${offset}`, prepare });
  const meetGoal = (database) => storeSession(database, TEN_QUESTIONS);

  test('10/10 at 23:55 is 0/10 on return at 07:00', async () => {
    const phone = await launchAt('23:55', meetGoal);
    expect(screen.getByLabelText('10 of 10 questions today, goal met')).toBeOnTheScreen();
    await phone.stayInBackground(7 * HOUR + 5 * MINUTE);
    expect(screen.getByLabelText('0 of 10 questions today')).toBeOnTheScreen();
    expect(hasControl(/^Question of the Day, /)).toBe(true);
  });

  test('Home turns to the new day at midnight without a tap', async () => {
    await launchAt('23:59:50', meetGoal);
    await runFor(20 * SECOND);
    await runFor(50);
    expect(screen.getByLabelText('0 of 10 questions today')).toBeOnTheScreen();
    expect(hasControl(/^Question of the Day, /)).toBe(true);
  });

  test('a different evening question appears at 17:00 without a tap', async () => {
    const phone = await launchAt('16:59:50');
    await runFor(20 * SECOND);
    await runFor(50);
    expect(hasControl(/^Evening question, /)).toBe(true);
    expect(phone.files.query('select distinct question_id from daily_pick')).toHaveLength(2);
  });

  test('Monday to Wednesday gives 3 on Thursday at 22:00, then 0 on Friday', async () => {
    const phone = await launchApp({
      timeZone,
      time: `2027-03-18T22:00${offset}`,
      prepare: async (database) => {
        for (const date of ['2027-03-15', '2027-03-16', '2027-03-17'])
          await storeSession(database, [TEN_QUESTIONS[0]], { date });
      },
    });
    expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
    await phone.stayInBackground(3 * HOUR);
    expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
  });
});

test('answers across the end of daylight saving in New York give a streak of 3 and 30 dates', async () => {
  const phone = await launchApp({
    timeZone: 'America/New_York',
    time: '2026-10-31T12:00:00-04:00',
  });
  await answerDailyQuestion(phone);
  for (const time of [
    '2026-11-01T01:30:00-04:00',
    '2026-11-01T01:30:00-05:00',
    '2026-11-02T09:00:00-05:00',
  ]) {
    await phone.stayInBackground(Date.parse(time) - Date.now());
    await tap('Start');
    await answerQuestion(phone);
    await tap('Close');
    await tap(/^Unfinished/);
    await tap(/^Discard/);
  }
  await tap(/^Progress/);
  expect(screen.getByLabelText('3 day streak. Best streak: 3 days')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Answers each day. 31 Oct: 1, 1 Nov: 2, 2 Nov: 1'),
  ).toBeOnTheScreen();
  expect([hasText('Last 30 days'), hasText('4 Oct')]).toEqual([true, true]);
});

test('a streak of 3 survives a move from Kolkata to Dubai that turns the date back', async () => {
  const phone = await launchApp({ time: '2027-06-09T09:00:00+05:30' });
  await answerDailyQuestion(phone);
  for (const time of ['2027-06-10T09:00:00+05:30', '2027-06-11T00:30:00+05:30']) {
    await phone.stayInBackground(Date.parse(time) - Date.now());
    await answerDailyQuestion(phone);
  }
  expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();

  phone.clock.timeZone = 'Asia/Dubai';
  await phone.stayInBackground(SECOND);

  expect(hasControl(/^Evening question, /)).toBe(true);
  expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
});

describe('the daily question', () => {
  test('opens read-only once it is answered', async () => {
    const phone = await launchApp();
    await answerDailyQuestion(phone, 'wrong');
    await phone.restart();
    await tap(/^Question of the Day, Not quite/);
    expect(getContentText(phone.getCurrentQuestion().explanation)).toBeOnTheScreen();
    expect(hasControl(/^(Check answer|Choose an answer|Submit)$/)).toBe(false);
  });

  test('of the morning stays reachable in the evening until it is answered', async () => {
    const phone = await launchApp({ time: '2027-03-15T22:00:00+05:30' });
    await tap(/^This morning’s question/);
    await answerQuestion(phone);
    await tap('Done');
    expect(hasControl(/^This morning’s question/)).toBe(false);
  });
});

describe('the weakest section', () => {
  test('needs 10 attempted questions', async () => {
    await launchApp({ prepare: (database) => storeSession(database, TEN_QUESTIONS.slice(1)) });
    expect(hasText('Answer 10 questions in a section to see this.')).toBe(true);
  });

  test('leads to its Practice sheet', async () => {
    await launchApp({
      prepare: (database) =>
        storeSession(database, TEN_QUESTIONS, { outcomes: repeatOutcome('wrong', 6) }),
    });
    expect(hasText('Weaken · 40% correct')).toBe(true);
    await tap('Practise Weaken');
    expect(hasControl('Start practice')).toBe(true);
  });
});

describe('the action bar', () => {
  test('offers a first method on the first day', async () => {
    await launchApp();
    await tap('Start');
    expect(hasControl('Assumptions', 'heading')).toBe(true);
  });

  test('starts Smart practice in one tap while the goal is open, and says why', async () => {
    await launchApp({
      prepare: (database) =>
        storeSession(database, TEN_QUESTIONS, {
          outcomes: repeatOutcome('wrong', 8),
          date: '2027-03-10',
        }),
    });
    await tap('Start');
    expect(hasText('Extra Weaken, where you lose marks, and 2 past mistakes.')).toBe(true);
    expect(hasControl('Question 1 of 10', 'progressbar')).toBe(true);
  });

  test('offers the mistakes once the goal is met', async () => {
    await launchApp({
      prepare: (database) => storeSession(database, TEN_QUESTIONS, { outcomes: ['wrong'] }),
    });
    expect(hasText('1 waiting for another try')).toBe(true);
  });
});

test('Smart practice works on a fresh install', async () => {
  await launchApp();
  await tap('Sections');
  await tap('Mixed quiz');
  await tap(/^Smart practice/);
  expect(hasText('A spread of sections, to find where you lose marks.')).toBe(true);
  expect(hasControl('Question 1 of 10', 'progressbar')).toBe(true);
});

test('a badge earned on the daily question is presented on Home', async () => {
  const phone = await launchApp({
    prepare: async (database) => {
      for (let day = 9; day < 15; day += 1) {
        await storeSession(database, [TEN_QUESTIONS[0]], {
          mode: 'single',
          date: `2027-03-${String(day).padStart(2, '0')}`,
        });
      }
    },
  });
  await answerDailyQuestion(phone);
  expect(hasControl('7-day streak', 'heading')).toBe(true);
});
