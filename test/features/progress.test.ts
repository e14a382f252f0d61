import { screen } from '@testing-library/react-native';

import { resetProgress } from '../../src/db/backup';
import { DISTRACTOR_LABELS } from '../../src/domain/distractor-labels';
import { simulateHistory } from '../../tools/history/simulate-history';
import { findQuestions, getWrongAnswer } from '../support/bank';
import { hasControl, hasText, tap } from '../support/learner';
import { launchApp, runFor } from '../support/phone';
import { repeatOutcome, storeSession } from '../support/sessions';

const QUESTIONS = findQuestions("section_id = 'weaken'", 180);

async function openProgress(prepare = async (_) => {}) {
  const phone = await launchApp({ prepare });
  await tap(/^Progress/);
  await runFor(50);
  return phone;
}

test.each([
  ['a fresh install', async () => {}],
  [
    'a reset',
    (database) => storeSession(database, QUESTIONS.slice(0, 5)).then(() => resetProgress(database)),
  ],
  [
    'one wrong answer',
    (database) => storeSession(database, QUESTIONS.slice(0, 1), { outcomes: ['wrong'] }),
  ],
  [
    '60 days',
    (database) =>
      simulateHistory(database, {
        seed: 'test',
        lastDate: '2027-03-15',
        dayCount: 60,
        attemptCount: 700,
      }),
  ],
])('draws every part without NaN after %s', async (_, prepare) => {
  await openProgress(prepare);
  const values = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').flatMap(
    ({ props }) => [
      props.children,
      ...[props.style].flat(Infinity).flatMap((style) => Object.values(style || {})),
    ],
  );
  expect(hasControl('Badges', 'heading')).toBe(true);
  expect(
    values
      .flat()
      .filter((value) => typeof value !== 'object' && /NaN|Infinity/.test(String(value))),
  ).toEqual([]);
});

test('accuracy by section is given as text', async () => {
  await openProgress((database) =>
    storeSession(database, QUESTIONS.slice(0, 4), { outcomes: ['wrong'] }),
  );
  expect(screen.getByLabelText('Weaken, 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paradox, not started')).toBeOnTheScreen();
});

test('a locked badge shows the progress toward it', async () => {
  await openProgress((database) => storeSession(database, QUESTIONS.slice(0, 12)));
  expect(screen.getByLabelText('100 answers, locked, 12 of 100')).toBeOnTheScreen();
  expect(hasText('1 of 8 earned')).toBe(true);
});

test('pace is compared with Mock Test and Exam pace', async () => {
  await openProgress((database) =>
    storeSession(database, QUESTIONS.slice(0, 3), { secondsEach: 58 }),
  );
  expect(hasText('Inside Mock Test pace (72). 10 seconds over Exam pace (48).')).toBe(true);
  expect(screen.getByLabelText('Critical reasoning, 58 s')).toBeOnTheScreen();
});

test('past tests show a trend, and all results can be listed', async () => {
  await openProgress(async (database) => {
    await storeSession(database, QUESTIONS.slice(0, 4), {
      mode: 'mock',
      outcomes: ['wrong'],
      date: '2027-03-13',
    });
    await storeSession(database, QUESTIONS.slice(4, 8), { mode: 'exam', date: '2027-03-14' });
    await storeSession(database, QUESTIONS.slice(8, 10));
  });
  expect(screen.getByLabelText('Test scores, oldest first: 75%, 100%')).toBeOnTheScreen();
  await tap(/^All results/);
  await tap(/^Quiz, 2 of 2/);
  expect(hasControl('Score 2/2', 'heading')).toBe(true);
});

describe('Traps you fall for', () => {
  const getChosenType = (question) => question.optionNotes[getWrongAnswer(question)].distractorType;
  const distractorType = 'wrong_conclusion';
  const storeMistakes = (count) => (database) =>
    storeSession(
      database,
      QUESTIONS.filter((question) => getChosenType(question) === distractorType).slice(0, count),
      { outcomes: repeatOutcome('wrong', count) },
    );

  test('is hidden until there is enough evidence', async () => {
    await openProgress(storeMistakes(2));
    expect(hasText('Traps you fall for')).toBe(false);
  });

  test('names the trap, and Practise these starts unseen questions that contain it', async () => {
    const phone = await openProgress(storeMistakes(8));
    const seenIds = phone.listSessionQuestions().map(({ id }) => id);
    expect([hasText(DISTRACTOR_LABELS[distractorType].title), hasText('8 of 8 times')]).toEqual([
      true,
      true,
    ]);

    await tap('Practise these');

    const questions = phone.listSessionQuestions();
    expect(
      questions.filter((question) => JSON.stringify(question).includes(`"${distractorType}"`)),
    ).toHaveLength(10);
    expect(questions.filter(({ id }) => seenIds.includes(id))).toEqual([]);
  });
});
