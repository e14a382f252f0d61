import * as fc from 'fast-check';

import { createInstant, MINUTE_MS } from '../../src/domain/calendar';
import { advanceCountdown } from '../../src/domain/countdown';
import { createSession, getTimeUsedMs } from '../../src/domain/session';
import { applySessionEvent } from '../../src/domain/session-events';

const KEYS = { first: { correct: 1 }, second: { correct: [0, 2] } };
const START = Date.parse('2027-03-15T23:50:00Z');

/** Applies `steps`, each an event with its offset from the start in milliseconds. */
function play(mode, steps) {
  return steps.reduce(
    (session, [offsetMs, event]) =>
      applySessionEvent(session, event, createInstant(START + offsetMs, 0), KEYS),
    createSession('id', { mode, questionIds: Object.keys(KEYS) }, createInstant(START, 0)),
  );
}

const answerFirst = (answer) => ({ type: 'answered', itemIndex: 0, answer });
const MOVE_TO_SECOND = { type: 'moved', itemIndex: 0, targetIndex: 1 };

test('a countdown never grows, however the clock moves', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e7, max: 1e7 })), (times) => {
      times.reduce(
        (countdown, nowMs) => {
          const next = advanceCountdown(countdown, nowMs);
          expect(next.remainingMs).toBeLessThanOrEqual(countdown.remainingMs);
          expect(next.remainingMs).toBeGreaterThanOrEqual(0);
          return next;
        },
        { remainingMs: 30 * MINUTE_MS, checkedAt: 0 },
      );
    }),
  );
});

test('a second answer to the same item is ignored', () => {
  expect(
    play('quiz', [
      [0, answerFirst(0)],
      [1, answerFirst(1)],
    ]).items[0].attempt.answer,
  ).toBe(0);
});

test('a feedback mode cannot skip an unanswered item', () => {
  expect(play('practice', [[0, MOVE_TO_SECOND]]).currentIndex).toBe(0);
});

test('a test grades nothing before it is submitted', () => {
  expect(play('mock', [[0, answerFirst(1)]]).items[0].attempt).toBeNull();
});

test('a test answer counts for the date on which it was chosen', () => {
  const session = play('mock', [
    [MINUTE_MS, { type: 'drafted', itemIndex: 0, draft: 1 }],
    [20 * MINUTE_MS, { type: 'submitted' }],
  ]);
  expect(session.items[0].attempt.localDate).toBe('2027-03-15');
});

test('one filled blank of two is unanswered, not wrong', () => {
  const session = play('mock', [
    [0, MOVE_TO_SECOND],
    [0, { type: 'drafted', itemIndex: 1, draft: [0, null] }],
    [0, { type: 'submitted' }],
  ]);
  expect(session.items[1].attempt).toBeNull();
});

test('a draft after the deadline is not counted', () => {
  const session = play('mock', [[30 * MINUTE_MS, { type: 'drafted', itemIndex: 0, draft: 1 }]]);
  expect([session.status, session.items[0].attempt]).toEqual(['submitted', null]);
});

test('time used never exceeds the limit', () => {
  expect(getTimeUsedMs(play('exam', [[500 * MINUTE_MS, { type: 'clockChecked' }]]))).toBe(
    40 * MINUTE_MS,
  );
});

test.each([
  [0, 1, 55],
  [12_400, 1, 42],
  [44_999, 1, 10],
  [45_000, 1, 0],
  [1000, 0, 0],
])('a Challenge answer at %i ms of option %i earns %i points', (offsetMs, answer, points) => {
  expect(play('challenge', [[offsetMs, answerFirst(answer)]]).items[0].attempt.points).toBe(points);
});
