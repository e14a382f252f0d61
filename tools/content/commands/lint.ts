import { runCommand } from '../../run-command';
import { FLASHCARD_SCOPE } from '../lint/bank-rules';
import { lintBank } from '../lint/lint-bank';
import { loadBank } from '../load-bank';
import { getSectionDefinition } from '../section-definitions';

const MAX_LISTED_UNREVIEWED = 3;

runCommand(([scope]) => {
  const validScope = !scope || scope === FLASHCARD_SCOPE ? scope : getSectionDefinition(scope).id;
  const findings = lintBank(loadBank(), validScope);
  const unreviewed = findings.filter(({ rule }) => rule === 'unreviewed');
  const others = findings.filter(({ rule }) => rule !== 'unreviewed');
  for (const { rule, message } of [...others, ...unreviewed.slice(0, MAX_LISTED_UNREVIEWED)]) {
    console.log(`[${rule}] ${message}`);
  }
  console.log(`Content lint: ${others.length} violations, ${unreviewed.length} unreviewed questions`);
  if (findings.length > 0) process.exitCode = 1;
});
