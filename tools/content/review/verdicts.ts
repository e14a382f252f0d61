import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { DIFFICULTIES } from '../../../src/domain/content';
import type { QuestionEntry } from '../load-bank';
import { formatAnswerSheet, formatKey, formatPassage, formatQuestionSheet } from './sheets';

const verdictSchema = z.strictObject({
  hash: z.string(),
  answer: z.string(),
  rating: z.enum(DIFFICULTIES),
  /** The reviewer's case for a second defensible answer. */
  secondAnswer: z.string().optional(),
  /** What is false, circular or unclear in the explanation or rationales. */
  flag: z.string().optional(),
  /** How many reviews of this ID, of any version of its text, rejected it. */
  rejectionCount: z.number().int().nonnegative(),
});

export type Verdict = z.infer<typeof verdictSchema>;
export type Verdicts = Record<string, Verdict>;

function getVerdictsPath(contentDirectory: string, sectionId: string): string {
  return path.join(contentDirectory, 'sections', sectionId, 'verdicts.json');
}

export function readVerdicts(contentDirectory: string, sectionId: string): Verdicts {
  const filePath = getVerdictsPath(contentDirectory, sectionId);
  if (!existsSync(filePath)) return {};
  return z.record(z.string(), verdictSchema).parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

/** Writes one line for each question, sorted by ID, so that diffs show single verdicts. */
export function writeVerdicts(contentDirectory: string, sectionId: string, verdicts: Verdicts) {
  const lines = Object.keys(verdicts)
    .sort()
    .map((id) => `  "${id}": ${JSON.stringify(verdicts[id])}`);
  writeFileSync(getVerdictsPath(contentDirectory, sectionId), `{\n${lines.join(',\n')}\n}\n`);
}

/** Hashes all of the text that a reviewer reads for this question. */
export function hashEntry({ question, passage, directions }: QuestionEntry): string {
  const reviewedText = [
    directions ?? '',
    passage ? formatPassage(passage) : '',
    formatQuestionSheet(question),
    formatAnswerSheet(question),
  ].join('\n');
  return createHash('sha256').update(reviewedText).digest('hex').slice(0, 16);
}

/** Returns the verdict on the present text of the question, if there is one. */
export function findCurrentVerdict(entry: QuestionEntry, verdicts: Verdicts): Verdict | undefined {
  const verdict = verdicts[entry.question.id];
  return verdict?.hash === hashEntry(entry) ? verdict : undefined;
}

export function listRejectionReasons(
  { question }: QuestionEntry,
  verdict: Omit<Verdict, 'rejectionCount'>,
): string[] {
  const reasons: string[] = [];
  const key = formatKey(question);
  if (verdict.answer !== key) reasons.push(`reviewer answered ${verdict.answer}, key is ${key}`);
  if (verdict.secondAnswer) reasons.push(`second defensible answer: ${verdict.secondAnswer}`);
  if (verdict.flag) reasons.push(`flagged: ${verdict.flag}`);
  const ratingDistance = Math.abs(
    DIFFICULTIES.indexOf(verdict.rating) - DIFFICULTIES.indexOf(question.difficulty),
  );
  if (ratingDistance > 1) reasons.push(`rated ${verdict.rating}, labelled ${question.difficulty}`);
  return reasons;
}

export function isAccepted(entry: QuestionEntry, verdicts: Verdicts): boolean {
  const verdict = findCurrentVerdict(entry, verdicts);
  return verdict !== undefined && listRejectionReasons(entry, verdict).length === 0;
}
