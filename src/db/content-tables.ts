import type {
  DeckId,
  Difficulty,
  Passage,
  Question,
  Section,
  WorkedExample,
} from '../domain/content';
import type { SearchKind } from '../domain/search';

/** The tables of the read-only content file. Names are snake_case in SQLite. */
export interface ContentTables {
  section: Section & { questionCount: number };
  workedExample: Omit<WorkedExample, 'steps'> & { steps: string };
  passage: Passage;
  question: QuestionRow;
  flashcard: { id: string; deck: DeckId; front: string; back: string; example: string };
  /** The normalised text, in a table of its own so that a search scans nothing else. */
  searchEntry: { position: number; id: string; kind: SearchKind; searchText: string };
  searchDocument: { position: number; sectionId: string; title: string | null; text: string };
  contentMetadata: { version: string };
}

/** Array fields hold JSON. */
export interface QuestionRow {
  id: string;
  position: number;
  sectionId: string;
  passageId: string | null;
  difficulty: Difficulty;
  skill: string;
  type: Question['type'];
  wordCount: number;
  optionTypes: string;
  preview: string;
  stimulus: string;
  statements: string;
  stem: string;
  options: string;
  blankOptions: string | null;
  correct: string;
  explanation: string;
  /** Option notes, blank notes or links, according to `type`. */
  notes: string;
  evidence: string | null;
  blankIndex: number | null;
}
