import {
  getAnswerTimes,
  getMistakeTimes,
  listCandidates,
  listIdsWithDistractorType,
} from './candidates';
import type { Database } from './database';
import { listReachableIds, listWithheldIds } from './open-questions';
import { listRecentAnswers, listSectionProgress } from './progress';
import type { Instant } from '../domain/calendar';
import type { Difficulty, DistractorType } from '../domain/content';
import { DISTRACTOR_LABELS } from '../domain/distractor-labels';
import type { Random } from '../domain/random';
import {
  isChallengeCandidate,
  joinPassages,
  selectAtRandom,
  selectUnseenFirst,
  type Candidate,
} from '../domain/selection';
import type { SessionPlan } from '../domain/session';
import {
  PRACTICE_QUESTION_COUNT,
  SMART_QUESTION_COUNT,
  TIMED_MODE_RULES,
  type TestMode,
} from '../domain/session-modes';
import { selectSmartPractice } from '../domain/smart-selection';
import { selectTestQuestions } from '../domain/test-selection';

export type SessionRequest =
  | { kind: 'practice'; sectionId: string; difficulty: Difficulty }
  | { kind: 'quiz'; sectionId: string | undefined; questionCount: number }
  | { kind: 'review'; questionIds: string[]; questionLimit: number }
  | { kind: 'single'; questionId: string }
  | { kind: 'passage'; passageId: string }
  | { kind: 'distractor'; distractorType: DistractorType }
  | { kind: 'smart' | 'challenge' | TestMode };

/** About eight recent answers for each section, from which Smart practice sets its difficulty. */
const SMART_ANSWER_LIMIT = 180;

function getIds(candidates: Candidate[]): string[] {
  return candidates.map(({ id }) => id);
}

export function omitCandidates(candidates: Candidate[], ids: string[]): Candidate[] {
  const omittedIds = new Set(ids);
  return candidates.filter(({ id }) => !omittedIds.has(id));
}

/** Returns the candidates that have one of `ids`, in the order of `ids`. */
function pickCandidates(candidates: Candidate[], ids: string[]): Candidate[] {
  const ranks = new Map(ids.map((id, rank) => [id, rank]));
  const getRank = ({ id }: Candidate) => ranks.get(id) ?? 0;
  return candidates
    .filter(({ id }) => ranks.has(id))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Chooses the questions for `request`. The plan is empty if none is available. */
export async function planSession(
  database: Database,
  request: SessionRequest,
  now: Instant,
  random: Random,
): Promise<SessionPlan> {
  const pool = omitCandidates(await listCandidates(database), await listWithheldIds(database));
  const drawUnseenFirst = async (candidates: Candidate[], count: number) =>
    getIds(selectUnseenFirst(candidates, await getAnswerTimes(database), count, random));

  switch (request.kind) {
    case 'practice': {
      const { sectionId, difficulty } = request;
      const matches = pool.filter((c) => c.sectionId === sectionId && c.difficulty === difficulty);
      const questionIds = await drawUnseenFirst(matches, PRACTICE_QUESTION_COUNT);
      return { mode: 'practice', sectionId, difficulty, questionIds };
    }
    case 'quiz': {
      const { sectionId, questionCount } = request;
      const matches = sectionId ? pool.filter((c) => c.sectionId === sectionId) : pool;
      const questionIds = getIds(selectAtRandom(matches, questionCount, random));
      return { mode: 'quiz', sectionId, questionIds };
    }
    case 'review': {
      const questions = joinPassages(pickCandidates(pool, request.questionIds));
      return { mode: 'review', questionIds: getIds(questions.slice(0, request.questionLimit)) };
    }
    case 'single':
      return { mode: 'single', questionIds: getIds(pickCandidates(pool, [request.questionId])) };
    case 'passage': {
      const questions = joinPassages(pool.filter((c) => c.passageId === request.passageId));
      return { mode: 'quiz', sectionId: questions[0]?.sectionId, questionIds: getIds(questions) };
    }
    case 'distractor': {
      const ids = await listIdsWithDistractorType(database, request.distractorType);
      return {
        mode: 'smart',
        questionIds: await drawUnseenFirst(pickCandidates(pool, ids), SMART_QUESTION_COUNT),
        reason: `Each of these sets the trap “${DISTRACTOR_LABELS[request.distractorType].title}”.`,
      };
    }
    case 'smart': {
      const history = {
        sections: await listSectionProgress(database),
        recentAnswers: await listRecentAnswers(database, now.date, SMART_ANSWER_LIMIT),
        answerTimes: await getAnswerTimes(database),
        mistakeTimes: await getMistakeTimes(database),
      };
      const { questions, reason } = selectSmartPractice(pool, history, now.epochMs, random);
      return { mode: 'smart', questionIds: getIds(questions), reason };
    }
    case 'challenge': {
      const { questionCount } = TIMED_MODE_RULES.challenge;
      const questionIds = await drawUnseenFirst(pool.filter(isChallengeCandidate), questionCount);
      return { mode: 'challenge', questionIds };
    }
    case 'mock':
    case 'exam': {
      const reachableIds = await listReachableIds(database, now.date);
      // Reachable questions count as just answered, so they are drawn only as a last resort and
      // the section sizes that apportion the test stay unchanged.
      const answerTimes = await getAnswerTimes(database);
      for (const { position } of pickCandidates(pool, reachableIds))
        answerTimes[position] = Number.MAX_SAFE_INTEGER;
      const questions = selectTestQuestions(request.kind, pool, answerTimes, random);
      return { mode: request.kind, questionIds: getIds(questions) };
    }
  }
}
