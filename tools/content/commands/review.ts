import { runCommand } from '../../run-command';
import { CONTENT_DIRECTORY } from '../load-bank';
import { exportBatch, importVerdicts, revealKeys } from '../review/blind-review';
import { exportOptionsOnly, scoreOptionsOnly } from '../review/options-only';

const USAGE = `usage: content:review <action>
  export <batchDirectory> <sectionId>          write the unreviewed questions, without keys
  reveal <batchDirectory>                      fix answers.txt, then print keys and explanations
  import <batchDirectory>                      store the answers and flags.txt as verdicts
  export-options <batchDirectory> <sectionId>  write a sample without its stimuli
  score-options <batchDirectory>               score answers.txt and record the run`;

function runAction([action, batchDirectory, sectionId]: string[]): string {
  if (!batchDirectory) throw new Error(USAGE);
  if (action === 'reveal') return revealKeys(CONTENT_DIRECTORY, batchDirectory);
  if (action === 'import') return importVerdicts(CONTENT_DIRECTORY, batchDirectory);
  if (action === 'score-options') return scoreOptionsOnly(CONTENT_DIRECTORY, batchDirectory);
  if (action === 'export' && sectionId) {
    return `Exported ${exportBatch(CONTENT_DIRECTORY, sectionId, batchDirectory)} questions`;
  }
  if (action === 'export-options' && sectionId) {
    return `Exported ${exportOptionsOnly(CONTENT_DIRECTORY, sectionId, batchDirectory)} questions`;
  }
  throw new Error(USAGE);
}

runCommand((commandArguments) => console.log(runAction(commandArguments)));
