import * as fc from 'fast-check';

import { findBrokenLinks, gradeAnswer, isCompleteAnswer } from '../../src/domain/answer';

const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });

test('an order is correct only if the whole sequence matches', () => {
  fc.assert(
    fc.property(order, order, (correct, answer) => {
      expect(gradeAnswer({ correct }, answer)).toBe(
        correct.every((value, index) => value === answer[index]),
      );
      expect(gradeAnswer({ correct }, [...correct])).toBe(true);
    }),
  );
});

test('every wrong order breaks a link, and the correct one breaks none', () => {
  fc.assert(
    fc.property(order, order, (correct, answer) => {
      expect(findBrokenLinks(correct, answer).length === 0).toBe(gradeAnswer({ correct }, answer));
    }),
  );
});

test.each([
  [[1, 2], true],
  [[1, 0], false],
  [[2, 1], false],
])('the blanks %j against the key [1,2] grade as %s', (answer, isCorrect) => {
  expect(gradeAnswer({ correct: [1, 2] }, answer)).toBe(isCorrect);
});

test.each([
  [0, true],
  [[0, 0], true],
  [[0, null], false],
  [null, false],
])('the draft %j is complete: %s', (draft, isComplete) => {
  expect(isCompleteAnswer(draft)).toBe(isComplete);
});
