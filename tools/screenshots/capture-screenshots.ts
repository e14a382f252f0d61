import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { decodeQuestion } from '../../src/db/question-rows';
import { groupBy } from '../../src/domain/collections';
import type { Question } from '../../src/domain/content';
import { openNodeDatabase } from '../history/node-database';
import { createSampleBackup, SAMPLE_HISTORY } from '../history/sample-backup';
import { launchPreview } from '../preview/preview-browser';
import { PHONE_VIEWPORT, type PreviewOptions, type PreviewPage } from '../preview/preview-page';
import { runCommand } from '../run-command';
import { TOURS } from './tours';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const START_TIME = '2027-03-13T09:41:00+05:30';
const SETTLE_DELAY_MS = 700;
const SMALL_VIEWPORT = { width: 320, height: 640 };

const VARIANTS: Record<string, PreviewOptions> = {
  '390-light': { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  '390-dark': { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  '320-light': { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  '320-dark': { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  '320-large-text': { viewport: SMALL_VIEWPORT, fontScale: 2 },
  tablet: { viewport: { width: 820, height: 1180 } },
};

/** Returns the longest question of each section and question type, counting its passage. */
async function listLongestQuestions(): Promise<Question[]> {
  const database = await openNodeDatabase();
  const rows = await database
    .selectFrom('question')
    .leftJoin('passage', 'passage.id', 'question.passageId')
    .selectAll('question')
    .select('body')
    .execute();
  const getLength = (row: (typeof rows)[number]) =>
    row.wordCount + (row.body?.split(' ').length ?? 0);
  return [...groupBy(rows, ({ sectionId, type }) => sectionId + type).values()].map((group) =>
    decodeQuestion(
      group.reduce((longest, row) => (getLength(row) > getLength(longest) ? row : longest)),
    ),
  );
}

function createCapturer({ page }: PreviewPage, directory: string) {
  let captureCount = 0;
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return async (name: string, pageCount = 1) => {
    const { width, height } = page.viewportSize() ?? PHONE_VIEWPORT;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      if (pageIndex > 0) {
        await page.mouse.move(width / 2, height * 0.7);
        await page.mouse.wheel(0, height * 0.75);
      }
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const prefix = String(++captureCount).padStart(2, '0');
      await page.screenshot({ path: path.join(directory, `${prefix}-${name}.png`) });
    }
  };
}

/** Keeps the entries that `names` lists, or all of them if it lists none. */
function selectEntries<Value>(record: Record<string, Value>, names: string[]): [string, Value][] {
  const selected = Object.entries(record).filter(([name]) => names.includes(name));
  return selected.length > 0 ? selected : Object.entries(record);
}

runCommand(async (names) => {
  const validNames = Object.keys({ ...VARIANTS, ...TOURS });
  const unknownName = names.find((name) => !validNames.includes(name));
  if (unknownName)
    throw new Error(`unknown name "${unknownName}"; expected: ${validNames.join(', ')}`);

  const sampleBackup = await createSampleBackup({ ...SAMPLE_HISTORY, lastDate: '2027-03-12' });
  const longestQuestions = await listLongestQuestions();
  const browser = await launchPreview();
  for (const [variantName, options] of selectEntries(VARIANTS, names)) {
    const runs = selectEntries(TOURS, names).map(async ([tourName, runTour]) => {
      const preview = await browser.openPage({ ...options, time: START_TIME });
      const capture = createCapturer(preview, path.join(OUTPUT_DIRECTORY, variantName, tourName));
      await runTour({ preview, capture, sampleBackup, longestQuestions }).catch(async (error) => {
        preview.errors.push(String(error).split('\n').slice(0, 3).join('\n'));
        await capture('failure');
      });
      if (preview.errors.length > 0) process.exitCode = 1;
      console.log(`${variantName}/${tourName}: ${preview.errors.join('\n') || 'captured'}`);
      await preview.close();
    });
    await Promise.all(runs);
  }
  await browser.close();
});
