import type { z } from 'zod';

import type * as schema from './schema';
import {
  CAUSE_EFFECT_OPTIONS,
  CLAIM_OPTIONS,
  type SectionDefinition,
} from './section-definitions';
import { createRange, getItemAt } from '../../src/domain/collections';
import type {
  OptionNote,
  OrderQuestion,
  SingleQuestion,
  TwoBlankQuestion,
} from '../../src/domain/content';
import { createRandom, shuffleItems } from '../../src/domain/random';

type CommonSource = Pick<SingleQuestion, 'id' | 'difficulty' | 'skill' | 'explanation'>;
type Options = Pick<SingleQuestion, 'options' | 'optionNotes' | 'correct'>;

const ROMAN_LABELS = ['I', 'II'];
const CATEGORY_NAMES = { F: 'Fact', I: 'Inference', J: 'Judgement' };

function compileCommon({ id, difficulty, skill, explanation }: CommonSource, sectionId: string) {
  return { id, sectionId, passageId: null, difficulty, skill, stimulus: '', explanation };
}

function compileSingle(
  source: CommonSource,
  sectionId: string,
  fields: Options & Pick<SingleQuestion, 'stem'> & Partial<SingleQuestion>,
): SingleQuestion {
  const defaults = { statements: [], evidence: null, blankIndex: null };
  return { ...compileCommon(source, sectionId), type: 'single', ...defaults, ...fields };
}

function shuffleOptions(
  seed: string,
  key: string,
  distractors: (OptionNote & { text: string })[],
  keyPosition = 0,
): Options {
  const sourceEntries: { text: string; note: OptionNote | null }[] = distractors.map(({ text, ...note }) => ({ text, note }));
  sourceEntries.splice(keyPosition, 0, { text: key, note: null });
  const entries = shuffleItems(sourceEntries, createRandom(seed));
  return {
    options: entries.map(({ text }) => text),
    optionNotes: entries.map(({ note }) => note),
    correct: entries.findIndex(({ note }) => note === null),
  };
}

export function compileChoice(
  source: z.infer<typeof schema.choiceSchema>,
  sectionId: string,
): SingleQuestion {
  return compileSingle(source, sectionId, {
    stimulus: source.stimulus,
    stem: source.stem,
    ...shuffleOptions(source.id, source.key, source.distractors, source.keyPosition),
  });
}

export function compileTwoBlank(
  source: z.infer<typeof schema.twoBlankSchema>,
  sectionId: string,
): TwoBlankQuestion {
  const blanks = source.blanks.map(({ key, distractors, keyPosition }, blankIndex) =>
    shuffleOptions(`${source.id}/${blankIndex}`, key, distractors, keyPosition),
  );
  return {
    ...compileCommon(source, sectionId),
    type: 'two_blank',
    stimulus: source.stimulus,
    stem: 'Choose one option for each blank.',
    blankOptions: blanks.map(({ options }) => options),
    blankNotes: blanks.map(({ optionNotes }) => optionNotes),
    correct: blanks.map(({ correct }) => correct),
  };
}

export function compileClaims(
  source: z.infer<typeof schema.claimsSchema>,
  { id: sectionId, claimWording }: SectionDefinition,
): SingleQuestion {
  if (!claimWording) throw new Error(`section "${sectionId}" has no claimWording`);
  const claims = source.claims.map((claim, index) => ({
    ...claim,
    label: getItemAt(ROMAN_LABELS, index),
    verdict: claim.holds ? claimWording.holds : claimWording.fails,
  }));
  const optionNotes = CLAIM_OPTIONS.map(({ accepts }) => {
    const misjudgedClaims = claims.filter((claim, index) => claim.holds !== accepts[index]);
    if (misjudgedClaims.length === 0) return null;
    return {
      rationale: misjudgedClaims.map(({ label, verdict, rationale }) => `*${label} · ${verdict}:* ${rationale}`).join('\n'),
      distractorType: misjudgedClaims.find((claim) => !claim.holds)?.distractorType ?? null,
    };
  });
  return compileSingle(source, sectionId, {
    stimulus: source.stimulus,
    statements: claims.map(({ label, text, verdict, rationale }) => ({ label, text, verdict, rationale })),
    stem: claimWording.stem,
    options: CLAIM_OPTIONS.map(({ text }) => text),
    optionNotes,
    correct: optionNotes.indexOf(null),
  });
}

export function compileCauseEffect(
  source: z.infer<typeof schema.causeEffectSchema>,
  sectionId: string,
): SingleQuestion {
  const optionNotes = CAUSE_EFFECT_OPTIONS.map(({ relation }) => {
    const distractor = source.distractors.find((item) => item.relation === relation);
    return distractor
      ? { rationale: distractor.rationale, distractorType: distractor.distractorType }
      : null;
  });
  return compileSingle(source, sectionId, {
    statements: source.statements.map((text, index) => ({
      label: getItemAt(ROMAN_LABELS, index),
      text,
      verdict: null,
      rationale: null,
    })),
    stem: 'How are the two statements related?',
    options: CAUSE_EFFECT_OPTIONS.map(({ text }) => text),
    optionNotes,
    correct: optionNotes.indexOf(null),
  });
}

export function compileClassification(
  source: z.infer<typeof schema.classificationSchema>,
  sectionId: string,
): SingleQuestion {
  const key = source.statements.map(({ category }) => category).join('');
  return compileSingle(source, sectionId, {
    statements: source.statements.map(({ text, category, rationale }, index) => ({
      label: String(index + 1),
      text,
      verdict: CATEGORY_NAMES[category],
      rationale,
    })),
    stem: 'Which sequence classifies the four statements?',
    ...shuffleOptions(source.id, key, source.distractors, source.keyPosition),
  });
}

export function compileJumble(
  source: z.infer<typeof schema.jumbleSchema>,
  sectionId: string,
): OrderQuestion {
  const random = createRandom(source.id);
  const paragraphOrder = createRange(source.sentences.length);
  let initialOrder = paragraphOrder;
  while (initialOrder.join() === paragraphOrder.join()) {
    initialOrder = shuffleItems(paragraphOrder, random);
  }
  return {
    ...compileCommon(source, sectionId),
    type: 'order',
    stem: 'Put the sentences in order to form a paragraph.',
    options: initialOrder.map((sentenceIndex) => getItemAt(source.sentences, sentenceIndex)),
    correct: paragraphOrder.map((sentenceIndex) => initialOrder.indexOf(sentenceIndex)),
    links: source.links,
  };
}

export function compileOddSentence(
  source: z.infer<typeof schema.oddSentenceSchema>,
  sectionId: string,
): SingleQuestion {
  const distractors = source.sentences.map((sentence) => ({ ...sentence, distractorType: null }));
  return compileSingle(source, sectionId, {
    stem: 'Four of these sentences form a paragraph. Which one does not belong?',
    ...shuffleOptions(source.id, source.oddSentence, distractors, source.keyPosition),
  });
}

export function compileCloze(
  source: z.infer<typeof schema.clozeSchema>,
  sectionId: string,
): SingleQuestion[] {
  return source.questions.map((question, blankIndex) =>
    compileSingle({ ...question, difficulty: source.difficulty }, sectionId, {
      passageId: source.id,
      stem: `Which option best fills blank ${blankIndex + 1}?`,
      blankIndex,
      ...shuffleOptions(question.id, question.key, question.distractors, question.keyPosition),
    }),
  );
}

export function compileReading(
  source: z.infer<typeof schema.readingSchema>,
  sectionId: string,
): SingleQuestion[] {
  return source.questions.map((question) =>
    compileSingle({ ...question, difficulty: source.difficulty }, sectionId, {
      passageId: source.id,
      stem: question.stem,
      evidence: question.evidence,
      ...shuffleOptions(question.id, question.key, question.distractors, question.keyPosition),
    }),
  );
}
