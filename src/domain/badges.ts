export const BADGE_IDS = [
  'first-session',
  'streak-7',
  'answers-100',
  'answers-500',
  'all-sections',
  'mock-90',
  'streak-30',
  'answers-1000',
] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

export type BadgeMetric =
  | 'finishedSessionCount'
  | 'bestStreak'
  | 'answerCount'
  | 'attemptedSectionCount'
  | 'bestMockPercentage';

/** A badge is earned when `metric` reaches `target`, and is never taken away. */
export interface BadgeRule {
  metric: BadgeMetric;
  target: number;
  title: string;
  message: string;
}

export const BADGE_RULES: Record<BadgeId, BadgeRule> = {
  'first-session': {
    metric: 'finishedSessionCount',
    target: 1,
    title: 'First session',
    message: 'You finished your first set. A few questions a day is all it takes from here.',
  },
  'streak-7': {
    metric: 'bestStreak',
    target: 7,
    title: '7-day streak',
    message: 'A full week without missing a day. The next streak badge is at 30.',
  },
  'answers-100': {
    metric: 'answerCount',
    target: 100,
    title: '100 answers',
    message: 'A hundred answers in. The next badge is at 500.',
  },
  'answers-500': {
    metric: 'answerCount',
    target: 500,
    title: '500 answers',
    message: 'That is ten full exams’ worth of practice. The next badge is at 1,000.',
  },
  'all-sections': {
    metric: 'attemptedSectionCount',
    target: 22,
    title: 'Every section',
    message: 'You have tried all 22 question types. Progress shows which need the most work.',
  },
  'mock-90': {
    metric: 'bestMockPercentage',
    target: 90,
    title: '90% in a Mock',
    message: 'Nine in ten correct, against the clock. Try the faster pace of Exam Mode.',
  },
  'streak-30': {
    metric: 'bestStreak',
    target: 30,
    title: '30-day streak',
    message: 'Thirty days in a row. Practice is now a habit.',
  },
  'answers-1000': {
    metric: 'answerCount',
    target: 1000,
    title: '1,000 answers',
    message: 'A thousand answers. Few question patterns can surprise you now.',
  },
};
