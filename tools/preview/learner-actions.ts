import type { PreviewPage } from './preview-page';
import type { Question } from '../../src/domain/content';
import { stripMarkup } from '../../src/domain/markup';
import { getQuestionText } from '../../src/domain/question-text';

const SEARCH_PHRASE_LENGTH = 70;

export async function openSection(preview: PreviewPage, title: string): Promise<void> {
  await preview.tap('Sections');
  await preview.tap(new RegExp(`^${title}, \\d+%`));
}

/** From Home. */
export async function startPractice(preview: PreviewPage, title: string, difficulty = 'Easy') {
  await openSection(preview, title);
  await preview.tap('Practice');
  await preview.tap(new RegExp(`^${difficulty},`), 'radio');
  await preview.tap('Start practice');
}

/** From Search. */
export async function openQuestion(preview: PreviewPage, question: Question): Promise<void> {
  const text =
    question.passageId && question.type === 'single'
      ? question.options.join(' · ')
      : getQuestionText(question);
  await preview.find('searchbox', /Search/).fill(stripMarkup(text).slice(0, SEARCH_PHRASE_LENGTH));
  await preview.page.waitForTimeout(400);
  await preview.tapElement(preview.page.getByRole('button', { name: /^Question, / }).first());
}

/** Chooses the first option of each choice on screen, or moves one sentence of a jumble. */
export async function chooseAnyAnswer(preview: PreviewPage): Promise<void> {
  const moveButton = preview.find('button', 'Move sentence A down');
  const groups = preview.page.getByRole('radiogroup').filter({ visible: true });
  await moveButton.or(groups).first().waitFor();
  if (await moveButton.isVisible()) await moveButton.click();
  for (const group of await groups.all()) await group.getByRole('radio').first().click();
}

export async function checkAnswer(preview: PreviewPage): Promise<void> {
  await preview.tap(/^(Check answer|Lock in answer|Submit)$/);
}

/** Answers every remaining question of a feedback mode, and opens Results. */
export async function finishSet(preview: PreviewPage): Promise<void> {
  for (let isLast = false; !isLast;) {
    await chooseAnyAnswer(preview);
    await checkAnswer(preview);
    isLast = await preview.find('button', 'See results').isVisible();
    await preview.tap(/^(Next|Next round|See results)$/);
  }
}

/** Expects at least one new badge. */
export async function dismissBadges(preview: PreviewPage): Promise<void> {
  const button = preview.find('button', /^(Next badge|See my results)$/);
  await button.waitFor();
  while (await button.isVisible()) await preview.tapElement(button);
}
