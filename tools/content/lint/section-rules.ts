import { getItemAt, groupBy, sumBy } from '../../../src/domain/collections';
import { DIFFICULTIES } from '../../../src/domain/content';
import { countWords } from '../../../src/domain/markup';
import { listEntries, type BankSection } from '../load-bank';
import { findCurrentVerdict } from '../review/verdicts';
import { QUESTIONS_PER_DIFFICULTY, READING_SKILLS } from '../section-definitions';
import {
  measureKeyLengthRatio,
  scoreOverlapGuesses,
  scoreSurfaceGuesses,
  type GuessScore,
} from './guess-measures';
import { checkRange, formatPercent, type SectionRule } from './rule';
import { checkTypography, listStimuli, splitWords } from './text';
import { indexOpenings, indexProperNouns } from './variety-measures';

const FULL_SECTION_SIZE = QUESTIONS_PER_DIFFICULTY * DIFFICULTIES.length;

function checkGuessScores(scores: GuessScore[], section: BankSection, fullLimit: number) {
  const limit = fullLimit * Math.sqrt(FULL_SECTION_SIZE / listEntries(section).length);
  return scores
    .filter(({ score, chance }) => Math.abs(score - chance) > limit)
    .map(
      ({ strategy, score, chance }) =>
        `picking "${strategy}" scores ${formatPercent(score)}; limit ${formatPercent(chance)} ± ${formatPercent(limit)}`,
    );
}

/** A group of one never fails, since a small section could not otherwise meet a 5% limit. */
function checkGroupShares(
  subject: string,
  groups: Map<string, unknown[]>,
  totalCount: number,
  limit: number,
): string[] {
  return [...groups]
    .filter(([, { length }]) => length > 1 && length / totalCount > limit)
    .map(
      ([key, { length }]) =>
        `${subject} "${key}" has a share of ${formatPercent(length / totalCount)}; limit ${formatPercent(limit)}`,
    );
}

/** Returns the reviewers' mean rating (1 easy to 3 hard) for each label; NaN without verdicts. */
export function measureMeanRatings(section: BankSection): number[] {
  return DIFFICULTIES.map((difficulty) => {
    const verdicts = listEntries(section)
      .filter(({ question }) => question.difficulty === difficulty)
      .flatMap((entry) => findCurrentVerdict(entry, section.verdicts) ?? []);
    return sumBy(verdicts, ({ rating }) => DIFFICULTIES.indexOf(rating) + 1) / verdicts.length;
  });
}

/** Returns the word of each word-usage question, or the word pairs of each analogy. */
function listTargets(section: BankSection): { id: string; target: string }[] {
  return listEntries(section).flatMap(({ question, targetWord }) => {
    if (targetWord) return [{ id: question.id, target: targetWord.toLowerCase() }];
    if (section.definition.format !== 'analogy' || question.type !== 'single') return [];
    const key = getItemAt(question.options, question.correct);
    const analogy = question.stimulus.includes('?')
      ? question.stimulus.replace('?', key)
      : `${question.stimulus} :: ${key}`;
    return analogy
      .split('::')
      .map((pair) => ({ id: question.id, target: splitWords(pair).sort().join(' ') }));
  });
}

export const SECTION_RULES: SectionRule[] = [
  {
    name: 'section-file',
    check: ({ source, definition }) => {
      if (!source) return ['section.yaml is missing or invalid'];
      const needsDirections = definition.group === 'statement';
      const minimumSkillCount = definition.format === 'reading' ? READING_SKILLS.length : 6;
      return [
        ...(needsDirections && !source.directions ? ['a statement section needs directions'] : []),
        ...checkRange('skill count', source.skills.length, [minimumSkillCount, 10]),
        ...checkRange('strategyNote word count', countWords(source.strategyNote), [150, 300]),
        ...[
          source.strategyNote,
          source.directions ?? '',
          ...source.workedExamples.flatMap(({ problem, prompt, steps }) => [
            problem,
            prompt,
            ...steps.flatMap(({ heading, text }) => [heading, text]),
          ]),
        ].flatMap(checkTypography),
      ];
    },
  },
  {
    name: 'file-size',
    check: (section) =>
      [...groupBy(listEntries(section), ({ file }) => file)].flatMap(([file, { length }]) =>
        checkRange(`question count of ${file}`, length, [1, 30]),
      ),
  },
  {
    name: 'difficulty-count',
    check: (section) =>
      [...groupBy(listEntries(section), ({ question }) => question.difficulty)].flatMap(
        ([difficulty, { length }]) =>
          checkRange(`${difficulty} question count`, length, [1, QUESTIONS_PER_DIFFICULTY]),
      ),
  },
  {
    name: 'skill-share',
    check: (section) => {
      const entries = listEntries(section);
      const groups = groupBy(entries, ({ question }) => question.skill);
      return checkGroupShares('skill', groups, entries.length, 0.25);
    },
  },
  {
    name: 'reading-skill-share',
    check: (section) => {
      if (section.definition.format !== 'reading') return [];
      const entries = listEntries(section);
      return READING_SKILLS.flatMap((skill) => {
        const skillCount = entries.filter(({ question }) => question.skill === skill).length;
        return checkRange(`share of skill "${skill}"`, skillCount / entries.length, [0.12, 1]);
      });
    },
  },
  {
    name: 'two-blank-share',
    check: (section) => {
      if (section.definition.format !== 'completion') return [];
      const entries = listEntries(section);
      const twoBlankCount = entries.filter(({ question }) => question.type === 'two_blank').length;
      return checkRange('share of two-blank questions', twoBlankCount / entries.length, [0.45, 0.55]);
    },
  },
  {
    name: 'surface-guess',
    check: (section) => checkGuessScores(scoreSurfaceGuesses(section), section, 0.1),
  },
  {
    name: 'overlap-guess',
    check: (section) => checkGuessScores(scoreOverlapGuesses(section), section, 0.12),
  },
  {
    name: 'mean-key-length',
    check: (section) => {
      const ratio = measureKeyLengthRatio(section);
      if (ratio === null) return [];
      return checkRange('mean key length ÷ mean distractor length', ratio, [0.93, 1.12]);
    },
  },
  {
    name: 'repeated-opening',
    check: (section) => {
      const stimuli = listStimuli(section);
      return [
        ...checkGroupShares('first word', indexOpenings(stimuli, 1), stimuli.length, 0.25),
        ...checkGroupShares('first two words', indexOpenings(stimuli, 2), stimuli.length, 0.05),
      ];
    },
  },
  {
    name: 'repeated-proper-noun',
    check: (section) => {
      const stimuli = listStimuli(section);
      return checkGroupShares('proper noun', indexProperNouns(stimuli), stimuli.length, 0.05);
    },
  },
  {
    name: 'repeated-target',
    check: (section) =>
      [...groupBy(listTargets(section), ({ target }) => target)]
        .filter(([, uses]) => uses.length > 1)
        .map(([target, uses]) => `"${target}" is used by ${uses.map(({ id }) => id).join(', ')}`),
  },
  {
    name: 'rating-order',
    check: (section) => {
      const ratings = measureMeanRatings(section);
      const fails = ratings.slice(1).some((rating, index) => rating <= getItemAt(ratings, index));
      const measured = ratings.map((rating) => rating.toFixed(2)).join(', ');
      return fails ? [`mean ratings for easy, medium, hard are ${measured}; expected a rise`] : [];
    },
  },
];
