import { listEntries, type Bank, type BankSection } from '../load-bank';
import { BANK_RULES } from './bank-rules';
import { QUESTION_RULES } from './question-rules';
import { SECTION_RULES } from './section-rules';

export interface Finding {
  rule: string;
  message: string;
}

function lintSection(section: BankSection, bank: Bank): Finding[] {
  if (section.items.length === 0) return [];
  const questionFindings = listEntries(section).flatMap((entry) =>
    QUESTION_RULES.flatMap(({ name, check }) =>
      check(entry, section).map((message) => ({
        rule: name,
        message: `${entry.file}: ${entry.question.id}: ${message}`,
      })),
    ),
  );
  const sectionFindings = SECTION_RULES.flatMap(({ name, check }) =>
    check(section, bank).map((message) => ({
      rule: name,
      message: `${section.definition.id}: ${message}`,
    })),
  );
  return [...questionFindings, ...sectionFindings];
}

/** Lints the whole bank, or only what involves `scope`: a section ID or `flashcards`. */
export function lintBank(bank: Bank, scope?: string): Finding[] {
  const isInScope = (scopes: string[]) => scope === undefined || scopes.includes(scope);
  return [
    ...bank.schemaErrors
      .filter(({ file }) => isInScope(file.split('/')))
      .map(({ file, message }) => ({ rule: 'schema', message: `${file}: ${message}` })),
    ...bank.sections
      .filter(({ definition }) => isInScope([definition.id]))
      .flatMap((section) => lintSection(section, bank)),
    ...BANK_RULES.flatMap(({ name, check }) =>
      check(bank)
        .filter(({ scopes }) => isInScope(scopes))
        .map(({ message }) => ({ rule: name, message })),
    ),
  ];
}
