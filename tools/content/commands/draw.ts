import { readFileSync, writeFileSync } from 'node:fs';

import { dump, load } from 'js-yaml';
import { z } from 'zod';

import { runCommand } from '../../run-command';
import { drawFileSchema, drawKeys } from '../draw-keys';
import { getSectionDefinition } from '../section-definitions';

runCommand(([sectionId, filePath]) => {
  if (!sectionId || !filePath) throw new Error('usage: content:draw <sectionId> <rivals.yaml>');
  const parsed = drawFileSchema.safeParse(load(readFileSync(filePath, 'utf8')));
  if (!parsed.success) throw new Error(`${filePath}:\n${z.prettifyError(parsed.error)}`);
  const entries = drawKeys(parsed.data, getSectionDefinition(sectionId), Math.random);
  writeFileSync(filePath, dump(entries, { lineWidth: -1 }));
  for (const { id, drawn } of entries) console.log(`${id}: ${[drawn].flat().join(' / ')}`);
});
