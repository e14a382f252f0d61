import { api } from './api';
import { selectRunningTest, sessionChanged, sessionLoaded } from './sessions-slice';
import type { AppThunk } from './store';
import { toastShown } from './toast-slice';
import { enqueueWrite } from './writes';
import { getSessionContent } from '../db/content';
import { planSession, type SessionRequest } from '../db/plan-session';
import { saveSession } from '../db/save-session';
import { findSession } from '../db/sessions';
import { getDailySessionId, listOpenSlots, type DailySlot } from '../domain/daily';
import { createSession, hasTestExpired, type SessionPlan } from '../domain/session';
import { applySessionEvent, type SessionEvent } from '../domain/session-events';

/** Applies `event` in memory at once, then queues the write of whatever changed. */
export function sendSessionEvent(sessionId: string, event: SessionEvent): AppThunk {
  return (dispatch, getState, { services }) => {
    const { sessions, toast } = getState();
    const previous = sessions.byId[sessionId];
    if (!previous) return;
    const now = services.clock.getNow();
    const session = applySessionEvent(previous, event, now, sessions.questions);
    if (session === previous) return;
    dispatch(sessionChanged(session));

    const hasEnded = session.status !== previous.status;
    if (hasEnded && hasTestExpired(session))
      dispatch(toastShown({ kind: 'test_expired', sessionId }));
    const isOnlyTick = event.type === 'clockChecked' && session.items === previous.items;
    // The next write carries the countdown, so ticks need not pile up behind a failed write.
    if (isOnlyTick && toast.hasUnsavedWrites) return;
    dispatch(
      enqueueWrite((database) => saveSession(database, previous, session, now.date), {
        invalidates: !isOnlyTick && session.visibleSince === null,
      }),
    );
  };
}

/** Brings a stored session into memory and up to date with the clock. False if it does not exist. */
export function loadSession(sessionId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database }) => {
    if (getState().sessions.byId[sessionId]) return true;
    const session = await findSession(database, sessionId);
    if (!session) return false;
    const questionIds = session.items.map(({ questionId }) => questionId);
    dispatch(sessionLoaded({ session, ...(await getSessionContent(database, questionIds)) }));
    dispatch(sendSessionEvent(sessionId, { type: 'clockChecked' }));
    return true;
  };
}

function openPlan(sessionId: string, plan: SessionPlan): AppThunk<Promise<void>> {
  return async (dispatch, _, { database, services }) => {
    const content = await getSessionContent(database, plan.questionIds);
    const now = services.clock.getNow();
    const session = createSession(sessionId, plan, now);
    dispatch(sessionLoaded({ session, ...content }));
    dispatch(
      enqueueWrite((target) => saveSession(target, null, session, now.date), {
        invalidates: false,
      }),
    );
  };
}

/**
 * Starts a session and returns its ID, or null if no question is available. A request for a test
 * returns the running test if there is one.
 */
export function startSession(request: SessionRequest): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { database, services, writeQueue }) => {
    const runningTest = selectRunningTest(getState());
    if (runningTest && (request.kind === 'mock' || request.kind === 'exam')) return runningTest.id;
    await writeQueue.waitUntilIdle();
    const plan = await planSession(database, request, services.clock.getNow(), services.random);
    if (plan.questionIds.length === 0) return null;
    const sessionId = services.createId();
    await dispatch(openPlan(sessionId, plan));
    return sessionId;
  };
}

/**
 * Returns the session of today's question for `requestedSlot`, or of the morning one if that slot
 * is not open yet. The session is read-only once it is answered.
 */
export function openDailySession(requestedSlot: DailySlot): AppThunk<Promise<string | null>> {
  return async (dispatch, _, { services }) => {
    const { date, hour } = services.clock.getNow();
    const slots = listOpenSlots(hour);
    const slot = slots.includes(requestedSlot) ? requestedSlot : 'am';
    const cards = await dispatch(
      api.endpoints.listDailyCards.initiate({ date, slots }, { subscribe: false }),
    ).unwrap();
    const card = cards.find((candidate) => candidate.slot === slot);
    if (!card) return null;
    const sessionId = getDailySessionId(date, slot, card.questionId);
    if (!(await dispatch(loadSession(sessionId)))) {
      const plan = { mode: 'daily' as const, dailySlot: slot, questionIds: [card.questionId] };
      await dispatch(openPlan(sessionId, plan));
    }
    return sessionId;
  };
}

export function resumeSession(sessionId: string): AppThunk<Promise<string | null>> {
  return async (dispatch) => ((await dispatch(loadSession(sessionId))) ? sessionId : null);
}

export function discardSession(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(loadSession(sessionId));
    dispatch(sendSessionEvent(sessionId, { type: 'discarded' }));
  };
}
