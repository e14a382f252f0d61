import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../../run-command';
import { buildContentDatabase } from '../build-database';
import { loadBank } from '../load-bank';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../../assets');

runCommand(async () => {
  const version = await buildContentDatabase(loadBank(), path.join(ASSETS_DIRECTORY, 'content.db'));
  writeFileSync(path.join(ASSETS_DIRECTORY, 'content-version.json'), JSON.stringify({ version }));
  console.log(`Built assets/content.db, version ${version}`);
});
