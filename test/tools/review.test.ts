import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listEntries } from '../../tools/content/load-bank';
import { loadSection } from '../../tools/content/review/batch-files';
import { exportBatch, importVerdicts, revealKeys } from '../../tools/content/review/blind-review';
import { exportOptionsOnly, scoreOptionsOnly } from '../../tools/content/review/options-only';
import { formatKey } from '../../tools/content/review/sheets';
import { isAccepted } from '../../tools/content/review/verdicts';
import { copySection } from '../support/content-directory';

/** Exports one edited, and so unreviewed, hard question. */
function exportOneQuestion() {
  const { directory, editQuestions } = copySection('weaken');
  editQuestions(([first]) =>
    Object.assign(first, { stem: 'Which weakens it?', difficulty: 'hard' }),
  );
  const batch = path.join(directory, 'batch');
  exportBatch(directory, 'weaken', batch);
  const [{ question }] = listEntries(loadSection(directory, 'weaken'));
  const writeLine = (fileName, text) =>
    writeFileSync(path.join(batch, fileName), text && `${question.id.slice(-4)} ${text}\n`);
  const isQuestionAccepted = () => {
    const section = loadSection(directory, 'weaken');
    return isAccepted(listEntries(section)[0], section.verdicts);
  };
  return {
    directory,
    batch,
    question,
    key: formatKey(question),
    editQuestions,
    writeLine,
    isQuestionAccepted,
  };
}

test('the export holds the question without its key, explanation or difficulty', () => {
  const { batch, question } = exportOneQuestion();
  const options = question.options.map((option, index) => `${'ABCD'[index]}. ${option}`);
  expect(readFileSync(path.join(batch, 'questions.txt'), 'utf8').trim().split(/\n+/)).toEqual([
    'SECTION: Weaken',
    `#${question.id.slice(-4)}`,
    question.stimulus,
    question.stem,
    ...options,
  ]);
});

test('keys are not revealed until every question is answered', () => {
  const { directory, batch, writeLine } = exportOneQuestion();
  writeLine('answers.txt', '');
  expect(() => revealKeys(directory, batch)).toThrow('expected "<letters> <easy|medium|hard>');
});

test.each([
  ['the key and a near rating', (key) => `${key} medium`, '', true],
  ['another answer', (key) => `${key === 'A' ? 'B' : 'A'} hard`, '', false],
  ['a second defensible answer', (key) => `${key} hard another option holds`, '', false],
  ['a rating two levels away', (key) => `${key} easy`, '', false],
  ['a flag', (key) => `${key} hard`, 'the explanation is circular', false],
])('a verdict with %s accepts the question: %#', (_, createAnswer, flag, isExpected) => {
  const { directory, batch, key, writeLine, isQuestionAccepted } = exportOneQuestion();
  writeLine('answers.txt', createAnswer(key));
  revealKeys(directory, batch);
  writeLine('flags.txt', flag);
  importVerdicts(directory, batch);
  expect(isQuestionAccepted()).toBe(isExpected);
});

test('an answer changed after the reveal is not imported', () => {
  const { directory, batch, key, writeLine, isQuestionAccepted } = exportOneQuestion();
  writeLine('answers.txt', `${key === 'A' ? 'B' : 'A'} hard`);
  revealKeys(directory, batch);
  writeLine('answers.txt', `${key} hard`);
  writeLine('flags.txt', '');
  importVerdicts(directory, batch);
  expect(isQuestionAccepted()).toBe(false);
});

test('a question edited after the export gets no verdict', () => {
  const { directory, batch, key, writeLine, editQuestions, isQuestionAccepted } =
    exportOneQuestion();
  writeLine('answers.txt', `${key} hard`);
  revealKeys(directory, batch);
  writeLine('flags.txt', '');
  editQuestions(([first]) => (first.explanation += ' More.'));
  expect(importVerdicts(directory, batch)).toContain('1 skipped');
  expect(isQuestionAccepted()).toBe(false);
});

test('the options-only check hides the stimuli of 30 questions and scores the guesses', () => {
  const { directory } = copySection('weaken');
  const batch = path.join(directory, 'batch');
  exportOptionsOnly(directory, 'weaken', batch);
  const sheet = readFileSync(path.join(batch, 'questions.txt'), 'utf8');
  const sample = listEntries(loadSection(directory, 'weaken'))
    .map(({ question }) => question)
    .filter(({ id }) => sheet.includes(`#${id.slice(-4)}`));
  writeFileSync(
    path.join(batch, 'answers.txt'),
    sample
      .map((question, index) => `${question.id.slice(-4)} ${index < 7 ? formatKey(question) : 'E'}`)
      .join('\n'),
  );

  expect(sample.filter(({ stimulus }) => sheet.includes(stimulus))).toEqual([]);
  expect(scoreOptionsOnly(directory, batch)).toContain('7 of 30');
});
