import * as compile from './compile-questions';
import * as schema from './schema';
import type { SectionDefinition } from './section-definitions';
import type { Passage, Question } from '../../src/domain/content';

/** One entry of a question file: a question, or a passage with its questions. */
export interface ParsedItem {
  questions: Question[];
  passage?: Passage;
  /** The word that a word-usage question tests. */
  targetWord?: string;
}

function createPassage({ id, title, body }: Omit<Passage, 'sectionId'>, sectionId: string) {
  return { id, sectionId, title, body: body.replace(/\n+/g, '\n') };
}

function parseCompletion(input: unknown, sectionId: string): Question {
  if (typeof input === 'object' && input !== null && 'blanks' in input) {
    return compile.compileTwoBlank(schema.twoBlankSchema.parse(input), sectionId);
  }
  const stem = 'Which option best completes the sentence?';
  return compile.compileChoice({ ...schema.oneBlankSchema.parse(input), stem }, sectionId);
}

/** Validates `input` against the section's format. Throws a `ZodError` if it is invalid. */
export function parseItem(input: unknown, definition: SectionDefinition): ParsedItem {
  const { id } = definition;
  switch (definition.format) {
    case 'choice':
      return { questions: [compile.compileChoice(schema.choiceSchema.parse(input), id)] };
    case 'analogy':
      return { questions: [compile.compileChoice(schema.analogySchema.parse(input), id)] };
    case 'word_usage': {
      const source = schema.wordUsageSchema.parse(input);
      return { questions: [compile.compileChoice(source, id)], targetWord: source.word };
    }
    case 'completion':
      return { questions: [parseCompletion(input, id)] };
    case 'claims':
      return { questions: [compile.compileClaims(schema.claimsSchema.parse(input), definition)] };
    case 'cause_effect':
      return { questions: [compile.compileCauseEffect(schema.causeEffectSchema.parse(input), id)] };
    case 'classification': {
      const source = schema.classificationSchema.parse(input);
      return { questions: [compile.compileClassification(source, id)] };
    }
    case 'jumble':
      return { questions: [compile.compileJumble(schema.jumbleSchema.parse(input), id)] };
    case 'odd_sentence':
      return { questions: [compile.compileOddSentence(schema.oddSentenceSchema.parse(input), id)] };
    case 'cloze': {
      const source = schema.clozeSchema.parse(input);
      return { questions: compile.compileCloze(source, id), passage: createPassage(source, id) };
    }
    case 'reading': {
      const source = schema.readingSchema.parse(input);
      return { questions: compile.compileReading(source, id), passage: createPassage(source, id) };
    }
  }
}
