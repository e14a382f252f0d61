import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dump, load } from 'js-yaml';

import { CONTENT_DIRECTORY } from '../../tools/content/load-bank';

const directories = [];

afterEach(() =>
  directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true })),
);

/** Copies one section of the real bank to a temporary directory, where a test can edit it. */
export function copySection(sectionId) {
  const directory = mkdtempSync(path.join(tmpdir(), 'content-'));
  directories.push(directory);
  cpSync(
    path.join(CONTENT_DIRECTORY, 'sections', sectionId),
    path.join(directory, 'sections', sectionId),
    { recursive: true },
  );
  const questionsPath = path.join(directory, 'sections', sectionId, 'questions-01.yaml');
  const editQuestions = (edit) => {
    const questions = load(readFileSync(questionsPath, 'utf8'));
    edit(questions);
    writeFileSync(questionsPath, dump(questions));
    return questions;
  };
  return { directory, questionsPath, editQuestions };
}
