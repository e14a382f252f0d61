import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';

import { groupBy } from '../../../src/domain/collections';
import { DIFFICULTIES } from '../../../src/domain/content';
import { createRandom, shuffleItems } from '../../../src/domain/random';
import { listEntries, type QuestionEntry } from '../load-bank';
import {
  getQuestionNumber,
  loadSection,
  readBatch,
  readNumberedLines,
  writeBatch,
} from './batch-files';
import { formatAnswerSheet, formatPassage, formatQuestionSheet } from './sheets';
import { findCurrentVerdict, hashEntry, listRejectionReasons, writeVerdicts } from './verdicts';

const ANSWERS_FILE = 'answers.txt';
/** A copy of the answers, taken before the keys are revealed. Only the copy is imported. */
const SUBMITTED_ANSWERS_FILE = 'answers.submitted.txt';
const FLAGS_FILE = 'flags.txt';

function formatEntry({ question }: QuestionEntry, format: typeof formatAnswerSheet): string {
  return `#${getQuestionNumber(question.id)}\n${format(question)}`;
}

/** Exports the unreviewed questions, shuffled and without keys or labels. Returns their count. */
export function exportBatch(contentDirectory: string, sectionId: string, batchDirectory: string) {
  const section = loadSection(contentDirectory, sectionId);
  const entries = listEntries(section).filter((entry) => !findCurrentVerdict(entry, section.verdicts));
  if (entries.length === 0) throw new Error(`section "${sectionId}" has no unreviewed question`);
  const groups = shuffleItems(
    [...groupBy(entries, ({ passage, question }) => passage?.id ?? question.id).values()],
    createRandom(entries.map(hashEntry).join()),
  );
  const blocks = groups.flatMap((group) => [
    ...(group[0]?.passage ? [formatPassage(group[0].passage)] : []),
    ...group.map((entry) => formatEntry(entry, formatQuestionSheet)),
  ]);
  const heading = [`SECTION: ${section.definition.title}`, section.source?.directions ?? []].flat();
  writeBatch(batchDirectory, sectionId, groups.flat(), [...heading, ...blocks].join('\n\n'));
  return entries.length;
}

function parseAnswer({ question }: QuestionEntry, answerLines: Map<string, string>) {
  const questionNumber = getQuestionNumber(question.id);
  const line = answerLines.get(questionNumber) ?? '';
  const [, answer, ratingText, secondAnswer] = /^([A-E]+)\s+(\w+)(?:\s+(.+))?$/.exec(line) ?? [];
  const rating = DIFFICULTIES.find((difficulty) => difficulty === ratingText);
  if (!answer || !rating) {
    throw new Error(
      `${ANSWERS_FILE}: ${questionNumber}: expected "<letters> <easy|medium|hard> [second answer]", found "${line}"`,
    );
  }
  return { answer, rating, secondAnswer };
}

/** Fixes the reviewer's answers, which must be complete, and returns the keys and explanations. */
export function revealKeys(contentDirectory: string, batchDirectory: string): string {
  const { entries } = readBatch(contentDirectory, batchDirectory);
  const submittedPath = path.join(batchDirectory, SUBMITTED_ANSWERS_FILE);
  if (!existsSync(submittedPath)) {
    const answerLines = readNumberedLines(batchDirectory, ANSWERS_FILE);
    for (const entry of entries) parseAnswer(entry, answerLines);
    copyFileSync(path.join(batchDirectory, ANSWERS_FILE), submittedPath);
  }
  return entries.map((entry) => formatEntry(entry, formatAnswerSheet)).join('\n\n');
}

/** Stores the verdicts of a batch and returns a report of the rejected questions. */
export function importVerdicts(contentDirectory: string, batchDirectory: string): string {
  const { section, entries, editedCount } = readBatch(contentDirectory, batchDirectory);
  const answerLines = readNumberedLines(batchDirectory, SUBMITTED_ANSWERS_FILE);
  const flags = readNumberedLines(batchDirectory, FLAGS_FILE);
  const verdicts = { ...section.verdicts };
  const rejections: string[] = [];
  const newEntries = entries.filter((entry) => !findCurrentVerdict(entry, section.verdicts));
  for (const entry of newEntries) {
    const { id } = entry.question;
    const flag = flags.get(getQuestionNumber(id));
    const verdict = { hash: hashEntry(entry), ...parseAnswer(entry, answerLines), flag };
    const reasons = listRejectionReasons(entry, verdict);
    if (reasons.length > 0) rejections.push(`${id}: ${reasons.join('; ')}`);
    const rejectionCount = (verdicts[id]?.rejectionCount ?? 0) + (reasons.length > 0 ? 1 : 0);
    verdicts[id] = { ...verdict, rejectionCount };
  }
  writeVerdicts(contentDirectory, section.definition.id, verdicts);
  const summary = `${newEntries.length} imported, ${rejections.length} rejected, ${editedCount} skipped because they were edited after the export`;
  return [...rejections, summary].join('\n');
}
