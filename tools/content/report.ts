import { formatTable } from '../format-table';
import { measureKeyLengthRatio, scoreOverlapGuesses, scoreSurfaceGuesses, type GuessScore } from './lint/guess-measures';
import { formatPercent } from './lint/rule';
import { measureMeanRatings } from './lint/section-rules';
import { listStimuli } from './lint/text';
import { findSimilarPairs, indexOpenings, indexProperNouns, measureSharedPhraseShare } from './lint/variety-measures';
import { CONTENT_DIRECTORY, listEntries, type Bank, type BankSection } from './load-bank';
import { readOptionsOnlyRuns } from './review/options-only';
import { isAccepted } from './review/verdicts';

const NOT_APPLICABLE = '–';

/** Returns the lowest and highest distance from chance, in percentage points. */
function formatGuessRange(scores: GuessScore[]): string {
  if (scores.length === 0) return NOT_APPLICABLE;
  const distances = scores.map(({ score, chance }) => Math.round((score - chance) * 100));
  return [Math.min(...distances), Math.max(...distances)].map((value) => (value > 0 ? `+${value}` : value)).join(' to ');
}

function createSectionRow(section: BankSection): (string | number)[] {
  const { definition, verdicts } = section;
  const entries = listEntries(section);
  const optionsOnly = readOptionsOnlyRuns(CONTENT_DIRECTORY, definition.id).at(-1);
  return [
    definition.title,
    entries.filter((entry) => isAccepted(entry, verdicts)).length,
    entries.filter(({ question }) => verdicts[question.id]?.rejectionCount).length,
    measureMeanRatings(section).map((rating) => rating.toFixed(1)).join(' / '),
    optionsOnly ? `${optionsOnly.correctCount}/${optionsOnly.sampleSize}` : NOT_APPLICABLE,
    formatGuessRange(scoreSurfaceGuesses(section)),
    formatGuessRange(scoreOverlapGuesses(section)),
    measureKeyLengthRatio(section)?.toFixed(2) ?? NOT_APPLICABLE,
  ];
}

function createVarietyRows(bank: Bank): string[][] {
  const stimuli = bank.sections.flatMap(listStimuli);
  const formatLargestShare = (groups: Map<string, unknown[]>) => formatPercent(Math.max(...[...groups.values()].map(({ length }) => length)) / stimuli.length);
  const highestJaccard = Math.max(0, ...findSimilarPairs(stimuli, 0.03).map(({ jaccard }) => jaccard));
  return [
    ['Highest trigram Jaccard index of two stimuli', highestJaccard.toFixed(2)],
    ['Stimuli that share a word 5-gram', formatPercent(measureSharedPhraseShare(stimuli))],
    ['Most common first word', formatLargestShare(indexOpenings(stimuli, 1))],
    ['Most common first two words', formatLargestShare(indexOpenings(stimuli, 2))],
    ['Stimuli with the most repeated proper noun', formatLargestShare(indexProperNouns(stimuli))],
  ];
}

/** Returns the bank's current measures as two Markdown tables. */
export function createReport(bank: Bank): string {
  const heading = ['Section', 'Accepted', 'Sent back', 'Mean rating', 'Options only', 'Surface guesses', 'Overlap guesses', 'Key length'];
  return [
    formatTable([heading, ...bank.sections.map(createSectionRow)]),
    formatTable([['Measure', 'Bank'], ...createVarietyRows(bank)]),
  ].join('\n\n');
}
