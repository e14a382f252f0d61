const TIME_LIMITS_MS = { mock: 30 * 60_000, exam: 40 * 60_000, challenge: 45_000 };

function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

/** The app's rules, restated without its code: a log of answers and the sessions still open. */
export function createModel() {
  return { answers: [], sessions: {} };
}

export function isTest({ mode }) {
  return mode === 'mock' || mode === 'exam';
}

export function startModelSession(model, id, mode, questionIds, now) {
  model.sessions[id] = {
    id,
    mode,
    questionIds,
    index: 0,
    drafts: {},
    remainingMs: TIME_LIMITS_MS[mode],
    checkedAt: now.epochMs,
  };
}

export function hasAnswer(model, session) {
  return model.answers.some(
    ({ sessionId, questionId }) =>
      sessionId === session.id && questionId === session.questionIds[session.index],
  );
}

/** `outcome` is `correct`, `wrong` or `timeout`. */
export function recordAnswer(model, session, outcome, now) {
  model.answers.push({
    sessionId: session.id,
    questionId: session.questionIds[session.index],
    outcome,
    date: now.date,
  });
  if (session.index === session.questionIds.length - 1) delete model.sessions[session.id];
}

export function moveToNextQuestion(session, now) {
  session.index += 1;
  if (session.mode === 'challenge')
    Object.assign(session, { remainingMs: TIME_LIMITS_MS.challenge, checkedAt: now.epochMs });
}

export function submitModelTest(model, session) {
  for (const questionId of session.questionIds.filter((id) => session.drafts[id])) {
    model.answers.push({ sessionId: session.id, questionId, ...session.drafts[questionId] });
  }
  delete model.sessions[session.id];
}

export function advanceModelClock(model, now) {
  for (const session of Object.values(model.sessions)) {
    if (session.remainingMs === undefined || hasAnswer(model, session)) continue;
    session.remainingMs -= Math.max(0, now.epochMs - session.checkedAt);
    session.checkedAt = now.epochMs;
    if (session.remainingMs > 0) continue;
    if (isTest(session)) submitModelTest(model, session);
    else recordAnswer(model, session, 'timeout', now);
  }
}

function measureRun(dates, date) {
  let start = date;
  while (dates.has(shiftDate(start, -1)) && dates.has(date)) start = shiftDate(start, -1);
  let length = 0;
  while (dates.has(shiftDate(start, length))) length += 1;
  return length;
}

export function summariseModel({ answers }, today) {
  const counted = answers.filter(({ outcome }) => outcome !== 'timeout');
  const dates = new Set(counted.map(({ date }) => date));
  const latestOutcomes = new Map(answers.map(({ questionId, outcome }) => [questionId, outcome]));
  const scores = {};
  for (const { sessionId } of answers.filter(({ outcome }) => outcome === 'correct'))
    scores[sessionId] = (scores[sessionId] ?? 0) + 1;
  return {
    attempts: answers
      .map(({ sessionId, questionId, outcome }) => `${sessionId} ${questionId} ${outcome}`)
      .sort(),
    scores,
    mistakeIds: [...latestOutcomes]
      .filter(([, outcome]) => outcome !== 'correct')
      .map(([id]) => id)
      .sort(),
    answeredTodayCount: counted.filter(({ date }) => date === today).length,
    streak: Math.max(...[-1, 0, 1].map((offset) => measureRun(dates, shiftDate(today, offset)))),
  };
}
