import type { SectionGroup } from '../../src/domain/content';

export type SourceFormat =
  | 'choice'
  | 'claims'
  | 'cause_effect'
  | 'classification'
  | 'jumble'
  | 'odd_sentence'
  | 'completion'
  | 'cloze'
  | 'reading'
  | 'analogy'
  | 'word_usage';

export interface ClaimWording {
  stem: string;
  holds: string;
  fails: string;
}

export interface SectionDefinition {
  id: string;
  group: SectionGroup;
  title: string;
  format: SourceFormat;
  /** Inclusive word limits of the stimulus, or of each sentence in a format made of sentences. */
  wordRange: readonly [number, number];
  claimWording?: ClaimWording;
}

export const QUESTIONS_PER_DIFFICULTY = 60;

// prettier-ignore
export const SECTION_DEFINITIONS: readonly SectionDefinition[] = [
  { id: 'assumptions', group: 'critical', title: 'Assumptions', format: 'choice', wordRange: [40, 100] },
  { id: 'inferences', group: 'critical', title: 'Inferences', format: 'choice', wordRange: [40, 100] },
  { id: 'strengthen', group: 'critical', title: 'Strengthen', format: 'choice', wordRange: [40, 100] },
  { id: 'weaken', group: 'critical', title: 'Weaken', format: 'choice', wordRange: [40, 100] },
  { id: 'argument_conclusion', group: 'critical', title: 'Argument conclusion', format: 'choice', wordRange: [45, 100] },
  { id: 'flaw', group: 'critical', title: 'Flaw in reasoning', format: 'choice', wordRange: [40, 100] },
  { id: 'paradox', group: 'critical', title: 'Paradox', format: 'choice', wordRange: [40, 100] },
  {
    id: 'stmt_assumption', group: 'statement', title: 'Statement and assumption', format: 'claims', wordRange: [15, 50],
    claimWording: { stem: 'Which of the assumptions is implicit?', holds: 'Implicit', fails: 'Not implicit' },
  },
  {
    id: 'stmt_argument', group: 'statement', title: 'Statement and argument', format: 'claims', wordRange: [10, 40],
    claimWording: { stem: 'Which of the arguments is strong?', holds: 'Strong', fails: 'Weak' },
  },
  {
    id: 'stmt_conclusion', group: 'statement', title: 'Statement and conclusion', format: 'claims', wordRange: [15, 60],
    claimWording: { stem: 'Which of the conclusions follows?', holds: 'Follows', fails: 'Does not follow' },
  },
  {
    id: 'course_of_action', group: 'statement', title: 'Course of action', format: 'claims', wordRange: [20, 60],
    claimWording: { stem: 'Which of the courses of action follows?', holds: 'Follows', fails: 'Does not follow' },
  },
  { id: 'cause_effect', group: 'statement', title: 'Cause and effect', format: 'cause_effect', wordRange: [25, 60] },
  { id: 'fact_inference_judgement', group: 'statement', title: 'Fact, inference, judgement', format: 'classification', wordRange: [12, 35] },
  { id: 'para_jumbles', group: 'sentences_reading', title: 'Para jumbles', format: 'jumble', wordRange: [12, 35] },
  { id: 'para_completion', group: 'sentences_reading', title: 'Para completion', format: 'choice', wordRange: [60, 130] },
  { id: 'para_summary', group: 'sentences_reading', title: 'Para summary', format: 'choice', wordRange: [80, 150] },
  { id: 'odd_sentence', group: 'sentences_reading', title: 'Odd sentence out', format: 'odd_sentence', wordRange: [12, 35] },
  { id: 'sentence_completion', group: 'sentences_reading', title: 'Sentence completion', format: 'completion', wordRange: [15, 45] },
  { id: 'cloze', group: 'sentences_reading', title: 'Cloze passages', format: 'cloze', wordRange: [120, 220] },
  { id: 'reading_comprehension', group: 'sentences_reading', title: 'Reading comprehension', format: 'reading', wordRange: [200, 480] },
  { id: 'analogies', group: 'words', title: 'Verbal analogies', format: 'analogy', wordRange: [2, 10] },
  { id: 'word_usage', group: 'words', title: 'Word usage', format: 'word_usage', wordRange: [6, 18] },
];

export function getSectionDefinition(sectionId: string): SectionDefinition {
  const definition = SECTION_DEFINITIONS.find(({ id }) => id === sectionId);
  if (!definition) {
    const validIds = SECTION_DEFINITIONS.map(({ id }) => id).join(', ');
    throw new Error(`unknown sectionId "${sectionId}"; expected one of: ${validIds}`);
  }
  return definition;
}

export function hasFixedOptions({ format }: SectionDefinition): boolean {
  return format === 'claims' || format === 'cause_effect';
}

export const CLAIM_OPTIONS = [
  { text: 'Only I', accepts: [true, false] },
  { text: 'Only II', accepts: [false, true] },
  { text: 'Both I and II', accepts: [true, true] },
  { text: 'Neither I nor II', accepts: [false, false] },
] as const;

export const CAUSE_EFFECT_OPTIONS = [
  { relation: 'first_causes_second', text: 'I is the cause and II is its effect' },
  { relation: 'second_causes_first', text: 'II is the cause and I is its effect' },
  { relation: 'independent_causes', text: 'Both are independent causes' },
  { relation: 'independent_effects', text: 'Both are effects of independent causes' },
  { relation: 'common_cause', text: 'Both are effects of a common cause' },
] as const;

export const READING_SKILLS = [
  'main_idea',
  'detail',
  'inference',
  'vocabulary_in_context',
  'tone',
] as const;
