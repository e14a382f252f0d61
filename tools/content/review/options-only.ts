import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { shuffleItems } from '../../../src/domain/random';
import { listEntries } from '../load-bank';
import {
  getQuestionNumber,
  loadSection,
  readBatch,
  readNumberedLines,
  writeBatch,
} from './batch-files';
import { formatKey, formatOptionsSheet } from './sheets';

const SAMPLE_SIZE = 30;

const runsSchema = z.array(
  z.object({ sectionSize: z.number(), sampleSize: z.number(), correctCount: z.number() }),
);

function getRunsPath(contentDirectory: string, sectionId: string): string {
  return path.join(contentDirectory, 'sections', sectionId, 'options-only.json');
}

export function readOptionsOnlyRuns(contentDirectory: string, sectionId: string) {
  const filePath = getRunsPath(contentDirectory, sectionId);
  return existsSync(filePath) ? runsSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))) : [];
}

/** Exports a random sample with stems and options only. Returns the sample size. */
export function exportOptionsOnly(
  contentDirectory: string,
  sectionId: string,
  batchDirectory: string,
): number {
  const section = loadSection(contentDirectory, sectionId);
  const entries = shuffleItems(listEntries(section), Math.random).slice(0, SAMPLE_SIZE);
  const blocks = entries.map(
    ({ question }) => `#${getQuestionNumber(question.id)}\n${formatOptionsSheet(question)}`,
  );
  const heading = `SECTION: ${section.definition.title} (stimulus removed)`;
  writeBatch(batchDirectory, sectionId, entries, [heading, ...blocks].join('\n\n'));
  return entries.length;
}

/** Scores `answers.txt` against the keys, records the run and returns a summary. */
export function scoreOptionsOnly(contentDirectory: string, batchDirectory: string): string {
  const { section, entries } = readBatch(contentDirectory, batchDirectory);
  const guesses = readNumberedLines(batchDirectory, 'answers.txt');
  const correctCount = entries.filter(({ question }) => {
    const guess = guesses.get(getQuestionNumber(question.id));
    if (!guess) throw new Error(`answers.txt has no guess for ${question.id}`);
    return guess === formatKey(question);
  }).length;
  const sectionId = section.definition.id;
  const runs = [
    ...readOptionsOnlyRuns(contentDirectory, sectionId),
    { sectionSize: listEntries(section).length, sampleSize: entries.length, correctCount },
  ];
  writeFileSync(getRunsPath(contentDirectory, sectionId), `${JSON.stringify(runs, null, 2)}\n`);
  return `Options-only score: ${correctCount} of ${entries.length}; limit 50%`;
}
