export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const SECTION_GROUPS = ['critical', 'statement', 'sentences_reading', 'words'] as const;
export type SectionGroup = (typeof SECTION_GROUPS)[number];

export const DECK_IDS = [
  'tone',
  'signal',
  'reasoning_terms',
  'relationships',
  'qualifiers',
] as const;
export type DeckId = (typeof DECK_IDS)[number];

export const DISTRACTOR_TYPES = [
  'out_of_scope',
  'wrong_conclusion',
  'already_ruled_out',
  'too_strong',
  'not_required',
  'no_real_reason',
  'too_narrow',
  'opposite',
  'reversed_logic',
  'restatement',
  'unsupported',
  'distortion',
  'wrong_comparison',
  'missed_signal',
  'wrong_relationship',
  'wrong_sense',
] as const;
export type DistractorType = (typeof DISTRACTOR_TYPES)[number];

export interface Section {
  id: string;
  group: SectionGroup;
  title: string;
  strategyNote: string;
  /** The judging convention shown with every question of a statement section. */
  directions: string | null;
  order: number;
}

export interface WorkedExample {
  id: string;
  sectionId: string;
  level: Difficulty;
  problem: string;
  prompt: string;
  steps: { heading: string; text: string }[];
}

export interface Passage {
  id: string;
  sectionId: string;
  title: string;
  /** Paragraphs separated by one newline. */
  body: string;
}

export interface Flashcard {
  id: string;
  deck: DeckId;
  front: string;
  back: string;
  example: string;
}

/** Why one wrong option fails. `distractorType` is null if the option contains no false claim. */
export interface OptionNote {
  rationale: string;
  distractorType: DistractorType | null;
}

/** A labelled line below the stimulus. `verdict` and `rationale` are shown after answering. */
export interface Statement {
  label: string;
  text: string;
  verdict: string | null;
  rationale: string | null;
}

interface QuestionBase {
  id: string;
  sectionId: string;
  passageId: string | null;
  difficulty: Difficulty;
  skill: string;
  stimulus: string;
  stem: string;
  explanation: string;
}

export interface SingleQuestion extends QuestionBase {
  type: 'single';
  statements: Statement[];
  options: string[];
  /** Parallel to `options`; null at the index of the key. */
  optionNotes: (OptionNote | null)[];
  correct: number;
  /** The passage quotation that supports the key of a reading question. */
  evidence: string | null;
  /** The zero-based index of the passage blank that a cloze question fills. */
  blankIndex: number | null;
}

export interface OrderQuestion extends QuestionBase {
  type: 'order';
  /** The sentences in their initial order, with linking phrases marked as highlights. */
  options: string[];
  /** Indexes into `options`, in paragraph order. */
  correct: number[];
  /** `links[n]` explains why sentence `correct[n + 1]` follows sentence `correct[n]`. */
  links: string[];
}

export interface TwoBlankQuestion extends QuestionBase {
  type: 'two_blank';
  blankOptions: string[][];
  /** Parallel to `blankOptions`; null at the index of each key. */
  blankNotes: (OptionNote | null)[][];
  correct: number[];
}

export type Question = SingleQuestion | OrderQuestion | TwoBlankQuestion;

export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}
