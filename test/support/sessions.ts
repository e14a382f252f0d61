import { getWrongAnswer } from './bank';
import { saveSession } from '../../src/db/save-session';
import { createInstant } from '../../src/domain/calendar';
import { createSession } from '../../src/domain/session';
import { applySessionEvent } from '../../src/domain/session-events';
import { isTestMode } from '../../src/domain/session-modes';

let sessionCount = 0;

/** Stores a finished session over `questions`. `outcomes` defaults to all correct; `skip` leaves a test item blank. */
export async function storeSession(
  database,
  questions,
  { outcomes = [], mode = 'quiz', date = '2027-03-15', secondsEach = 30 } = {},
) {
  const keys = Object.fromEntries(questions.map((question) => [question.id, question]));
  let now = createInstant(Date.parse(date) + ++sessionCount, 0);
  let session = createSession(
    `stored-${sessionCount}`,
    { mode, questionIds: Object.keys(keys) },
    now,
  );
  const sendEvent = (event) => (session = applySessionEvent(session, event, now, keys));
  sendEvent({ type: 'shown' });
  for (const [itemIndex, question] of questions.entries()) {
    const answer = outcomes[itemIndex] === 'wrong' ? getWrongAnswer(question) : question.correct;
    now = createInstant(now.epochMs + secondsEach * 1000, 0);
    if (outcomes[itemIndex] !== 'skip') {
      sendEvent(
        isTestMode(mode)
          ? { type: 'drafted', itemIndex, draft: answer }
          : { type: 'answered', itemIndex, answer },
      );
    }
    sendEvent({ type: 'moved', itemIndex, targetIndex: itemIndex + 1 });
  }
  sendEvent({ type: 'submitted' });
  await saveSession(database, null, session, date);
  return session;
}

/** Stores a session that has just started, so that a test can resume it on chosen questions. */
export async function storeUnfinishedSession(database, questions, mode = 'quiz') {
  const now = createInstant(Date.now(), 330);
  const plan = { mode, questionIds: questions.map(({ id }) => id) };
  const session = createSession(`stored-${++sessionCount}`, plan, now);
  await saveSession(database, null, session, now.date);
  return session;
}

export function repeatOutcome(outcome, count) {
  return Array(count).fill(outcome);
}
