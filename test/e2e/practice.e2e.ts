import assert from 'node:assert/strict';

import {
  chooseAnswer,
  identifyQuestion,
  readScreenText,
  readSentenceOrder,
  testInPreview,
} from './support';
import { stripMarkup } from '../../src/domain/markup';
import {
  checkAnswer,
  dismissBadges,
  openSection,
  startPractice,
} from '../../tools/preview/learner-actions';

async function answerQuizQuestionWrongly(preview) {
  await openSection(preview, 'Weaken');
  await preview.tap('Quiz');
  await preview.tap('Start quiz');
  const question = await identifyQuestion(preview);
  await chooseAnswer(preview, question, (question.correct + 1) % 4);
  await checkAnswer(preview);
  await preview.page.reload();
  await preview.tap('Review, 1 mistake');
  return question;
}

testInPreview(
  '2. Practice at Easy has 20 easy questions, each with its explanation',
  async (preview) => {
    await startPractice(preview, 'Sentence completion');
    for (let number = 1; number <= 20; number += 1) {
      await preview.find('progressbar', `Question ${number} of 20`).waitFor();
      const question = await identifyQuestion(preview);
      assert.equal(question.difficulty, 'easy');
      await chooseAnswer(preview, question, question.correct);
      await checkAnswer(preview);
      assert.ok((await readScreenText(preview)).includes(stripMarkup(question.explanation)));
      await preview.tap(number < 20 ? 'Next' : 'See results');
    }
    await dismissBadges(preview);
    await preview.find('heading', 'Score 20/20').waitFor();
  },
);

testInPreview(
  '3. a Quiz mistake survives a reload, and a correct Review answer clears it',
  async (preview) => {
    const question = await answerQuizQuestionWrongly(preview);
    await preview.tap('Practice all · 1');
    await chooseAnswer(preview, question, question.correct);
    await checkAnswer(preview);
    await preview.tap('See results');
    await dismissBadges(preview);
    await preview.tap('Done');
    await preview.findText('No mistakes yet — keep practising.').waitFor();
  },
);

testInPreview(
  '7. a jumble with one pair swapped by a drag is wrong, and shows the order',
  async (preview) => {
    await startPractice(preview, 'Para jumbles');
    const question = await identifyQuestion(preview);
    await chooseAnswer(preview, question, question.correct);
    const [first, second] = await preview.page.getByRole('listitem').all();
    await first.scrollIntoViewIfNeeded();

    await preview.drag(first, { x: 0, y: (await second.boundingBox()).height + 10, holdMs: 500 });

    const letters = question.correct.map((index) => 'ABCDE'[index]);
    await preview.find('listitem', new RegExp(`^Sentence ${letters[0]}, position 2`)).waitFor();
    assert.deepEqual(await readSentenceOrder(preview), [
      question.correct[1],
      question.correct[0],
      ...question.correct.slice(2),
    ]);
    await checkAnswer(preview);
    await preview.findText('Not quite').waitFor();
    await preview.findText(`Correct order: ${letters.join(' – ')}`).waitFor();
  },
);

testInPreview('a swipe removes a mistake, and Undo brings it back', async (preview) => {
  await answerQuizQuestionWrongly(preview);
  await preview.drag(preview.find('button', /^Weaken, Wrong once/), { x: -130, y: 0, holdMs: 0 });
  await preview.tapElement(preview.findText('Remove'));
  await preview.findText('No mistakes yet — keep practising.').waitFor();
  await preview.tap('Undo');
  await preview.find('tab', 'My Mistakes · 1').waitFor();
});
