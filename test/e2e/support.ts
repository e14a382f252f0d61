import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { decodeQuestion } from '../../src/db/question-rows';
import { stripMarkup } from '../../src/domain/markup';
import { openNodeDatabase } from '../../tools/history/node-database';
import { launchPreview } from '../../tools/preview/preview-browser';

export const START_TIME = '2027-03-15T09:00:00+05:30';

let browser;
let questions;

before(async () => {
  const database = await openNodeDatabase();
  questions = (await database.selectFrom('question').selectAll().execute()).map(decodeQuestion);
  browser = await launchPreview();
});
after(() => browser.close());

/** Runs `play` on a fresh install, then checks that nothing failed and no request left the app. */
export function testInPreview(name, play, options = {}) {
  test(name, async (context) => {
    const preview = await browser.openPage({ time: START_TIME, ...options });
    context.after(() => preview.close());
    await preview.tap('Skip');

    await play(preview);

    assert.deepEqual(preview.errors, []);
    assert.ok(preview.requestUrls.some((url) => url.startsWith(browser.origin)));
    const isLocal = (url) => url.startsWith('data:') || new URL(url).origin === browser.origin;
    assert.deepEqual(
      preview.requestUrls.filter((url) => !isLocal(url)),
      [],
    );
  });
}

export async function readScreenText(preview) {
  return (await preview.page.locator('body').innerText()).replace(/\s+/g, ' ');
}

/** Identifies the question on screen from its visible text. */
export async function identifyQuestion(preview) {
  await preview.find('button', /^(Bookmark|Remove bookmark)$/).waitFor();
  const text = await readScreenText(preview);
  const isShown = (part) => text.includes(stripMarkup(part).replace(/\s+/g, ' ').trim());
  const matches = questions.filter((question) =>
    [
      ...question.stimulus.split('_____'),
      ...(question.statements ?? []).map((statement) => statement.text),
      question.stem,
      ...(question.type === 'two_blank'
        ? question.blankOptions.flat()
        : question.options.map((option) => option.replace(/^[FIJ]{4}$/, ''))),
    ].every(isShown),
  );
  assert.equal(matches.length, 1, `expected one question to match the screen: ${text}`);
  return matches[0];
}

export async function readSentenceOrder(preview) {
  const labels = await preview.page
    .getByRole('listitem')
    .evaluateAll((items) => items.map((item) => item.ariaLabel));
  return labels.map((label) => label.charCodeAt('Sentence '.length) - 65);
}

export async function chooseAnswer(preview, question, answer) {
  if (question.type !== 'order') {
    for (const [groupIndex, optionIndex] of [answer].flat().entries()) {
      await preview.page
        .getByRole('radiogroup')
        .nth(groupIndex)
        .getByRole('radio')
        .nth(optionIndex)
        .click();
    }
    return;
  }
  for (const [position, sentenceIndex] of answer.entries()) {
    while ((await readSentenceOrder(preview)).indexOf(sentenceIndex) > position) {
      await preview.tap(`Move sentence ${'ABCDE'[sentenceIndex]} up`);
    }
  }
}
