import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { createRandom } from '../../src/domain/random';
import { buildContentDatabase } from '../../tools/content/build-database';
import { drawKeys } from '../../tools/content/draw-keys';
import { listEntries, loadBank } from '../../tools/content/load-bank';
import { getSectionDefinition } from '../../tools/content/section-definitions';
import { findQuestions } from '../support/bank';
import { countBy } from '../support/candidates';
import { copySection } from '../support/content-directory';

function loadFirstQuestion(directory) {
  return loadBank(directory).sections.flatMap(listEntries)[0].question;
}

describe('the schema', () => {
  test('names the file, question ID and field of an error', () => {
    const { directory, editQuestions } = copySection('weaken');
    const [{ id }] = editQuestions(([first]) => (first.distractors[1].distractorType = 'silly'));
    expect(loadBank(directory).schemaErrors).toEqual([
      {
        file: 'sections/weaken/questions-01.yaml',
        message: expect.stringContaining(`${id}: distractors.1.distractorType: `),
      },
    ]);
  });

  test('names the question, not its passage', () => {
    const { directory, editQuestions } = copySection('reading_comprehension');
    const [passage] = editQuestions(([first]) => delete first.questions[2].evidence);
    expect(loadBank(directory).schemaErrors[0].message).toContain(
      `${passage.questions[2].id}: questions.2.evidence: `,
    );
  });

  test('names the line of a YAML syntax error', () => {
    const { directory, questionsPath } = copySection('weaken');
    writeFileSync(questionsPath, '- id: one\n  stem: a: b\n');
    expect(loadBank(directory).schemaErrors[0].message).toMatch(/^line 2: /);
  });
});

describe('the build', () => {
  test('gives the same bytes twice', async () => {
    const { directory } = copySection('para_jumbles');
    const paths = ['first.db', 'second.db'].map((name) => path.join(directory, name));
    for (const outputPath of paths) await buildContentDatabase(loadBank(directory), outputPath);
    expect(readFileSync(paths[0]).equals(readFileSync(paths[1]))).toBe(true);
  });

  test('leaves out a question that was edited after its review', async () => {
    const { directory, editQuestions } = copySection('weaken');
    editQuestions(([first]) => (first.stem += ' Choose one.'));
    const outputPath = path.join(directory, 'content.db');
    await buildContentDatabase(loadBank(directory), outputPath);
    expect(new Sqlite(outputPath).prepare('select count(*) from question').pluck().get()).toBe(179);
  });

  test('refuses a bank with a schema error', async () => {
    const { directory, editQuestions } = copySection('weaken');
    editQuestions(([first]) => delete first.key);
    await expect(
      buildContentDatabase(loadBank(directory), path.join(directory, 'content.db')),
    ).rejects.toThrow(': key: ');
  });

  test('keeps the index of every option when a key is corrected with keyPosition', () => {
    const { directory, editQuestions } = copySection('weaken');
    const before = loadFirstQuestion(directory);
    const [edited] = editQuestions(([first]) => {
      const [newKey] = first.distractors.splice(1, 1);
      first.distractors.unshift({ ...newKey, text: first.key });
      Object.assign(first, { key: newKey.text, keyPosition: 2 });
    });
    const after = loadFirstQuestion(directory);
    expect([after.options, after.options[after.correct]]).toEqual([before.options, edited.key]);
  });

  test('derives the key of a two-claim question from its verdicts', () => {
    const { directory, editQuestions } = copySection('stmt_assumption');
    editQuestions(([first]) => {
      first.claims = [
        { text: 'One.', holds: false, distractorType: 'too_strong', rationale: 'No.' },
        { text: 'Two.', holds: true, rationale: 'Yes.' },
      ];
    });
    const { options, correct, optionNotes } = loadFirstQuestion(directory);
    expect(options[correct]).toBe('Only II');
    expect(optionNotes.map((note) => note?.distractorType)).toEqual([
      'too_strong',
      undefined,
      'too_strong',
      null,
    ]);
  });

  test('starts no jumble solved', () => {
    const jumbles = findQuestions("type = 'order'", 1000);
    expect(jumbles).toHaveLength(180);
    expect(
      jumbles.filter(({ correct }) => correct.every((value, index) => value === index)),
    ).toEqual([]);
  });
});

describe('the key draw', () => {
  const createEntries = (fields) =>
    Array.from({ length: 200 }, (_, index) => ({ id: String(index), ...fields }));

  test('reaches every rival', () => {
    const entries = drawKeys(
      createEntries({ rivals: ['a', 'b', 'c', 'd'] }),
      getSectionDefinition('weaken'),
      createRandom('draw'),
    );
    expect(Math.min(...Object.values(countBy(entries, ({ drawn }) => drawn)))).toBeGreaterThan(30);
  });

  test('never replaces a draw', () => {
    const entries = createEntries({ rivals: ['a', 'b', 'c', 'd'], drawn: 'c' });
    expect(drawKeys(entries, getSectionDefinition('weaken'), createRandom('draw'))).toEqual(
      entries,
    );
  });

  test('deals fixed options equally often', () => {
    const entries = drawKeys(
      createEntries({}),
      getSectionDefinition('cause_effect'),
      createRandom('draw'),
    );
    expect(Object.values(countBy(entries, ({ drawn }) => drawn))).toEqual([40, 40, 40, 40, 40]);
  });
});
