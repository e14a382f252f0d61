import { mkdirSync, writeFileSync } from 'node:fs';

import { systemClock } from '../../src/native/system-clock';
import { runCommand } from '../run-command';
import { createSampleBackup, SAMPLE_HISTORY } from './sample-backup';

const OUTPUT_PATH = 'artifacts/sample-backup.json';

runCommand(async () => {
  mkdirSync('artifacts', { recursive: true });
  writeFileSync(
    OUTPUT_PATH,
    await createSampleBackup({ ...SAMPLE_HISTORY, lastDate: systemClock.getNow().date }),
  );
  console.log(`Wrote ${OUTPUT_PATH}. Restore it from Settings in the preview.`);
});
