import type { Question } from './content';

/** An option index, a sentence order, or one option index for each blank. */
export type Answer = number | number[];

/** An answer in progress: an unfilled blank is null. */
export type Draft = number | (number | null)[];

export function isCompleteAnswer(draft: Draft | null): draft is Answer {
  return draft !== null && ![draft].flat().includes(null);
}

/** An order or a pair of blanks is correct only if every index matches. */
export function gradeAnswer(question: Pick<Question, 'correct'>, answer: Answer): boolean {
  return [question.correct].flat().join() === [answer].flat().join();
}

/** Returns the indexes of the `links` whose two sentences are not adjacent in `order`. */
export function findBrokenLinks(correctOrder: number[], order: number[]): number[] {
  return correctOrder
    .slice(0, -1)
    .flatMap((sentenceIndex, linkIndex) =>
      order[order.indexOf(sentenceIndex) + 1] === correctOrder[linkIndex + 1] ? [] : linkIndex,
    );
}
