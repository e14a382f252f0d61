import { z } from 'zod';

import { CAUSE_EFFECT_OPTIONS, READING_SKILLS } from './section-definitions';
import { DIFFICULTIES, DISTRACTOR_TYPES } from '../../src/domain/content';

const text = z.string().trim().min(1);
const skill = z.string().regex(/^[a-z][a-z_]*$/, 'expected a snake_case identifier');
const difficulty = z.enum(DIFFICULTIES);
const distractorType = z.enum(DISTRACTOR_TYPES);
const questionId = z.string().regex(/^q_[a-z_]+_\d{4}$/, 'expected q_<sectionId>_NNNN');
const relation = z.enum(CAUSE_EFFECT_OPTIONS.map((option) => option.relation));

const distractor = z.strictObject({ text, distractorType, rationale: text });
const threeDistractors = z.array(distractor).length(3);
const threeOrFourDistractors = z.array(distractor).min(3).max(4);
/** Set when a key is corrected, so that every option keeps its index. See docs/content.md. */
const keyPosition = z.int().min(0).max(4).optional();
const common = { id: questionId, difficulty, skill, explanation: text };

export const choiceSchema = z.strictObject({
  ...common,
  stimulus: text,
  stem: text,
  key: text,
  keyPosition,
  distractors: threeDistractors,
});

export const analogySchema = choiceSchema.extend({ distractors: threeOrFourDistractors });

export const wordUsageSchema = choiceSchema.extend({ word: text });

export const oneBlankSchema = analogySchema.omit({ stem: true });

export const twoBlankSchema = z.strictObject({
  ...common,
  stimulus: text,
  blanks: z
    .array(z.strictObject({ key: text, keyPosition, distractors: z.array(distractor).length(2) }))
    .length(2),
});

const claim = z.discriminatedUnion('holds', [
  z.strictObject({ text, holds: z.literal(true), rationale: text }),
  z.strictObject({ text, holds: z.literal(false), distractorType, rationale: text }),
]);

export const claimsSchema = z.strictObject({
  ...common,
  stimulus: text,
  claims: z.array(claim).length(2),
});

export const causeEffectSchema = z
  .strictObject({
    ...common,
    statements: z.array(text).length(2),
    key: relation,
    distractors: z.array(z.strictObject({ relation, distractorType, rationale: text })).length(4),
  })
  .refine(
    ({ key, distractors }) => new Set([key, ...distractors.map((item) => item.relation)]).size === 5,
    { path: ['distractors'], message: 'expected each relation other than the key exactly once' },
  );

export const classificationSchema = z.strictObject({
  ...common,
  keyPosition,
  statements: z
    .array(z.strictObject({ text, category: z.enum(['F', 'I', 'J']), rationale: text }))
    .length(4),
  distractors: z
    .array(distractor.extend({ text: z.string().regex(/^[FIJ]{4}$/, 'expected 4 of F, I, J') }))
    .length(3),
});

export const jumbleSchema = z
  .strictObject({ ...common, sentences: z.array(text).min(4).max(5), links: z.array(text) })
  .refine(({ sentences, links }) => links.length === sentences.length - 1, {
    path: ['links'],
    message: 'expected one link for each pair of adjacent sentences',
  });

export const oddSentenceSchema = z.strictObject({
  ...common,
  sentences: z.array(z.strictObject({ text, rationale: text })).length(4),
  oddSentence: text,
  keyPosition,
});

const passage = {
  id: z.string().regex(/^p_[a-z_]+_\d{3}$/, 'expected p_<sectionId>_NNN'),
  difficulty,
  title: text,
  body: text,
};
const passageQuestion = { id: questionId, key: text, keyPosition, explanation: text };

export const clozeSchema = z.strictObject({
  ...passage,
  questions: z
    .array(z.strictObject({ ...passageQuestion, skill, distractors: threeDistractors }))
    .length(5),
});

export const readingSchema = z.strictObject({
  ...passage,
  questions: z
    .array(
      z.strictObject({
        ...passageQuestion,
        skill: z.enum(READING_SKILLS),
        stem: text,
        distractors: threeDistractors,
        evidence: text,
      }),
    )
    .length(5),
});

export const sectionSchema = z.strictObject({
  skills: z.array(skill).min(5).max(10),
  directions: text.optional(),
  strategyNote: text,
  workedExamples: z
    .array(
      z.strictObject({
        level: difficulty,
        problem: text,
        prompt: text,
        steps: z
          .array(z.strictObject({ heading: text, text }))
          .min(3)
          .max(6),
      }),
    )
    .refine((examples) => examples.map(({ level }) => level).join() === DIFFICULTIES.join(), {
      message: 'expected three examples with the levels easy, medium, hard in that order',
    }),
});

export const flashcardSchema = z.strictObject({
  id: z.string().regex(/^c_[a-z_]+_\d{3}$/, 'expected c_<deck>_NNN'),
  front: text,
  back: text,
  example: text,
});

export type SectionSource = z.infer<typeof sectionSchema>;
