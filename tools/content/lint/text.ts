import type { Question } from '../../../src/domain/content';
import { stripMarkup } from '../../../src/domain/markup';
import { listOptionGroups } from '../../../src/domain/question-text';
import { listEntries, type BankSection } from '../load-bank';

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+(?:’\p{L}+)?/gu) ?? [];
}

export function collectNgrams(text: string, size: number): Set<string> {
  const words = splitWords(text);
  return new Set(
    words.slice(size - 1).map((_, index) => words.slice(index, index + size).join(' ')),
  );
}

/** Returns each rationale that the author wrote, once. */
export function listRationales(question: Question): string[] {
  if (question.type === 'order') return question.links;
  if (question.type === 'two_blank') {
    return question.blankNotes.flat().flatMap((note) => note?.rationale ?? []);
  }
  const statementRationales = question.statements.flatMap(({ rationale }) => rationale ?? []);
  const hasDerivedNotes = statementRationales.length === 2;
  if (hasDerivedNotes) return statementRationales;
  return [...statementRationales, ...question.optionNotes.flatMap((note) => note?.rationale ?? [])];
}

/** Returns the text that the learner reasons about, whichever field its format keeps it in. */
function getStimulusText(question: Question): string {
  if (question.stimulus) return question.stimulus;
  if (question.type === 'order') return question.correct.map((i) => question.options[i]).join(' ');
  if (question.type === 'single' && question.statements.length > 0) {
    return question.statements.map(({ text }) => text).join(' ');
  }
  return listOptionGroups(question).flat().join(' ');
}

export interface Stimulus {
  id: string;
  sectionId: string;
  text: string;
  isPassage: boolean;
}

/** Returns one stimulus for each passage and for each question without a passage. */
export function listStimuli(section: BankSection): Stimulus[] {
  const sectionId = section.definition.id;
  const passages = section.items.flatMap(({ passage }) =>
    passage ? { id: passage.id, sectionId, text: passage.body, isPassage: true } : [],
  );
  const questions = listEntries(section)
    .filter(({ passage }) => !passage)
    .map(({ question }) => ({
      id: question.id,
      sectionId,
      text: stripMarkup(getStimulusText(question)),
      isPassage: false,
    }));
  return [...passages, ...questions];
}

/** Returns a message for each violation of the guide's typography in `text`. */
export function checkTypography(text: string): string[] {
  const problems: [RegExp, string][] = [
    [/["']/, 'a straight quote; expected a curly quote'],
    [/(?<!_)(_{1,4}|_{6,})(?!_)/, 'a malformed blank; expected five underscores'],
    [/==|\*/, 'an unclosed markup span'],
    [/\$/, 'a dollar sign; expected rupees'],
  ];
  return problems
    .filter(([pattern]) => pattern.test(stripMarkup(text)))
    .map(([, problem]) => `“${text.slice(0, 40)}…” contains ${problem}`);
}
