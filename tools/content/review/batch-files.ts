import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { getBankSection, listEntries, loadBank, type QuestionEntry } from '../load-bank';
import { getSectionDefinition } from '../section-definitions';
import { hashEntry } from './verdicts';

const MANIFEST_FILE = 'manifest.json';

const manifestSchema = z.object({
  sectionId: z.string(),
  questions: z.array(z.object({ id: z.string(), hash: z.string() })),
});

export function loadSection(contentDirectory: string, sectionId: string) {
  return getBankSection(loadBank(contentDirectory), getSectionDefinition(sectionId));
}

/** Returns the four-digit number by which a reviewer refers to a question. */
export function getQuestionNumber(questionId: string): string {
  return questionId.slice(-4);
}

export function writeBatch(
  batchDirectory: string,
  sectionId: string,
  entries: QuestionEntry[],
  sheet: string,
): void {
  if (existsSync(batchDirectory)) throw new Error(`${batchDirectory} already exists`);
  const questions = entries.map((entry) => ({ id: entry.question.id, hash: hashEntry(entry) }));
  mkdirSync(batchDirectory, { recursive: true });
  writeFileSync(path.join(batchDirectory, 'questions.txt'), `${sheet}\n`);
  writeFileSync(path.join(batchDirectory, MANIFEST_FILE), JSON.stringify({ sectionId, questions }));
}

/** Returns the questions of a batch, without those that were edited after the export. */
export function readBatch(contentDirectory: string, batchDirectory: string) {
  const manifestText = readFileSync(path.join(batchDirectory, MANIFEST_FILE), 'utf8');
  const { sectionId, questions } = manifestSchema.parse(JSON.parse(manifestText));
  const section = loadSection(contentDirectory, sectionId);
  const entriesByHash = new Map(listEntries(section).map((entry) => [hashEntry(entry), entry]));
  const entries = questions.flatMap(({ hash }) => entriesByHash.get(hash) ?? []);
  return { section, entries, editedCount: questions.length - entries.length };
}

/** Reads lines of the form `<question number> <text>` into a map from number to text. */
export function readNumberedLines(batchDirectory: string, fileName: string): Map<string, string> {
  const filePath = path.join(batchDirectory, fileName);
  const lines = readFileSync(filePath, 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const textByNumber = new Map<string, string>();
  for (const line of lines) {
    const [, questionNumber, text] = /^(\d{4})\s+(.+)$/.exec(line) ?? [];
    if (!questionNumber || !text || textByNumber.has(questionNumber)) {
      throw new Error(`${filePath}: "${line}": expected a unique 4-digit number, then text`);
    }
    textByNumber.set(questionNumber, text);
  }
  return textByNumber;
}
