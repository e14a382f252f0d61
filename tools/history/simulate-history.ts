import { getSessionContent, listSections } from '../../src/db/content';
import type { Database } from '../../src/db/database';
import { listScheduledCards, saveCardProgress } from '../../src/db/flashcards';
import { planSession, type SessionRequest } from '../../src/db/plan-session';
import { saveBookmark } from '../../src/db/review';
import { saveSession } from '../../src/db/save-session';
import type { Answer } from '../../src/domain/answer';
import { addDays, createInstant, SECOND_MS, type LocalDate } from '../../src/domain/calendar';
import { createRange, getItemAt } from '../../src/domain/collections';
import { DIFFICULTIES, type Question } from '../../src/domain/content';
import { scheduleCard } from '../../src/domain/flashcards';
import { listOptionGroups } from '../../src/domain/question-text';
import { createRandom, shuffleItems, type Random } from '../../src/domain/random';
import { createSession } from '../../src/domain/session';
import { applySessionEvent, type SessionEvent } from '../../src/domain/session-events';
import { isTestMode } from '../../src/domain/session-modes';

export interface HistoryOptions {
  seed: string;
  lastDate: LocalDate;
  dayCount: number;
  /** The history stops at the first whole session that reaches this count. */
  attemptCount: number;
}

const REST_DAY_SHARE = 0.1;
const RECENT_UNBROKEN_DAY_COUNT = 12;
const STUDIED_CARD_COUNT = 120;

function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return getItemAt(items, Math.floor(random() * items.length));
}

export function createWrongAnswer(question: Question, random: Random): Answer {
  if (question.type === 'order') return [...question.correct].reverse();
  const wrongOptions = listOptionGroups(question).map((options, groupIndex) =>
    pickItem(
      createRange(options.length).filter(
        (index) => index !== [question.correct].flat()[groupIndex],
      ),
      random,
    ),
  );
  return question.type === 'single' ? getItemAt(wrongOptions, 0) : wrongOptions;
}

function chooseRequest(sectionIds: string[], random: Random): SessionRequest {
  const roll = random();
  if (roll < 0.12) return { kind: 'mock' };
  if (roll < 0.15) return { kind: 'exam' };
  if (roll < 0.2) return { kind: 'challenge' };
  if (roll < 0.6) return { kind: 'quiz', sectionId: undefined, questionCount: 10 };
  return {
    kind: 'practice',
    sectionId: pickItem(sectionIds, random),
    difficulty: pickItem(DIFFICULTIES, random),
  };
}

/** Plays and stores one session on `date`, and returns its number of attempts. */
async function playSession(
  database: Database,
  id: string,
  request: SessionRequest,
  date: LocalDate,
  random: Random,
) {
  let now = createInstant(Date.parse(date), 0);
  const plan = await planSession(database, request, now, random);
  if (plan.questionIds.length === 0) return 0;
  const { questions } = await getSessionContent(database, plan.questionIds);
  let session = createSession(id, plan, now);
  const sendEvent = (event: SessionEvent) => {
    session = applySessionEvent(session, event, now, questions);
  };

  sendEvent({ type: 'shown' });
  for (const [itemIndex, questionId] of plan.questionIds.entries()) {
    const question = questions[questionId] as Question;
    const sectionAccuracy = 0.45 + 0.45 * createRandom(question.sectionId)();
    const answer =
      random() < sectionAccuracy ? question.correct : createWrongAnswer(question, random);
    const maxSeconds = plan.mode === 'challenge' || plan.mode === 'exam' ? 28 : 85;
    now = createInstant(now.epochMs + Math.round((15 + random() * maxSeconds) * SECOND_MS), 0);
    sendEvent(
      isTestMode(plan.mode)
        ? { type: 'drafted', itemIndex, draft: answer }
        : { type: 'answered', itemIndex, answer },
    );
    sendEvent({ type: 'moved', itemIndex, targetIndex: itemIndex + 1 });
  }
  sendEvent({ type: 'submitted' });
  await saveSession(database, null, session, date);
  if (random() < 0.15) await saveBookmark(database, getItemAt(plan.questionIds, 0), now.epochMs);
  return session.items.filter(({ attempt }) => attempt).length;
}

/** Fills `database` with the history of a simulated learner, through the app's own rules. */
export async function simulateHistory(database: Database, options: HistoryOptions): Promise<void> {
  const { seed, lastDate, dayCount, attemptCount } = options;
  const random = createRandom(seed);
  const sectionIds = (await listSections(database)).map(({ id }) => id);
  let storedCount = 0;
  let sessionCount = 0;
  for (const dayIndex of createRange(dayCount)) {
    const daysLeft = dayCount - 1 - dayIndex;
    if (daysLeft > RECENT_UNBROKEN_DAY_COUNT && random() < REST_DAY_SHARE) continue;
    const date = addDays(lastDate, -daysLeft);
    do {
      storedCount += await playSession(
        database,
        `${seed}-${sessionCount++}`,
        chooseRequest(sectionIds, random),
        date,
        random,
      );
    } while (storedCount < (attemptCount * (dayIndex + 1)) / dayCount);
  }

  const cards = shuffleItems(await listScheduledCards(database), random).slice(
    0,
    STUDIED_CARD_COUNT,
  );
  for (const { id } of cards) {
    const studiedOn = addDays(lastDate, -Math.floor(random() * 3));
    await saveCardProgress(
      database,
      id,
      scheduleCard({ box: Math.floor(random() * 4), dueOn: studiedOn }, 'know', studiedOn),
    );
  }
  await database.updateTable('badge').set({ isSeen: 1 }).execute();
}
