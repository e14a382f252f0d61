import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { load, YAMLException } from 'js-yaml';
import { z, ZodError } from 'zod';

import { parseItem, type ParsedItem } from './parse-item';
import { readVerdicts, type Verdicts } from './review/verdicts';
import { flashcardSchema, sectionSchema, type SectionSource } from './schema';
import { SECTION_DEFINITIONS, type SectionDefinition } from './section-definitions';
import { DECK_IDS, type Flashcard } from '../../src/domain/content';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

export interface BankItem extends ParsedItem {
  file: string;
}

export interface BankSection {
  definition: SectionDefinition;
  /** Null if `section.yaml` is missing or invalid. */
  source: SectionSource | null;
  items: BankItem[];
  verdicts: Verdicts;
}

export interface Bank {
  sections: BankSection[];
  flashcards: Flashcard[];
  /** Proper nouns that are exempt from the limit on invented names. */
  realNames: Set<string>;
  schemaErrors: { file: string; message: string }[];
}

const identifiedSchema = z.object({ id: z.string() });
const parentSchema = z.object({ questions: z.array(z.unknown()) });
const settingsSchema = z.record(z.string(), z.object({ places: z.array(z.string()) }));

/** Returns the ID of the innermost question or passage of `input` that contains `fieldPath`. */
function findItemId(input: unknown, fieldPath: PropertyKey[]): string | undefined {
  const [field, index] = fieldPath;
  const questions = parentSchema.safeParse(input).data?.questions;
  const item = field === 'questions' && typeof index === 'number' ? questions?.[index] : input;
  return identifiedSchema.safeParse(item).data?.id;
}

/** Reads YAML files, and collects every syntax and schema error instead of stopping at the first. */
class SourceReader {
  readonly errors: Bank['schemaErrors'] = [];

  constructor(private readonly contentDirectory: string) {}

  readFile<Value>(file: string, parse: (input: unknown) => Value): Value | null {
    const filePath = path.join(this.contentDirectory, file);
    if (!existsSync(filePath)) return null;
    try {
      return this.validate(file, load(readFileSync(filePath, 'utf8')), parse);
    } catch (error) {
      if (!(error instanceof YAMLException)) throw error;
      this.errors.push({ file, message: `line ${error.mark.line + 1}: ${error.reason}` });
      return null;
    }
  }

  readList<Value>(file: string, parse: (input: unknown) => Value): Value[] {
    const inputs = this.readFile(file, z.array(z.unknown()).parse) ?? [];
    return inputs.flatMap((input) => this.validate(file, input, parse) ?? []);
  }

  private validate<Value>(file: string, input: unknown, parse: (input: unknown) => Value) {
    try {
      return parse(input);
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      for (const issue of error.issues) {
        const parts = [findItemId(input, issue.path), issue.path.join('.'), issue.message];
        this.errors.push({ file, message: parts.filter(Boolean).join(': ') });
      }
      return null;
    }
  }
}

function listQuestionFiles(contentDirectory: string, sectionId: string): string[] {
  const directory = path.join(contentDirectory, 'sections', sectionId);
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => name.endsWith('.yaml') && name !== 'section.yaml')
    .sort()
    .map((name) => `sections/${sectionId}/${name}`);
}

export function loadBank(contentDirectory = CONTENT_DIRECTORY): Bank {
  const reader = new SourceReader(contentDirectory);
  const sections = SECTION_DEFINITIONS.map((definition) => ({
    definition,
    source: reader.readFile(`sections/${definition.id}/section.yaml`, sectionSchema.parse),
    items: listQuestionFiles(contentDirectory, definition.id).flatMap((file) =>
      reader.readList(file, (input) => ({ ...parseItem(input, definition), file })),
    ),
    verdicts: readVerdicts(contentDirectory, definition.id),
  }));
  const flashcards = DECK_IDS.flatMap((deck) =>
    reader.readList(`flashcards/${deck}.yaml`, (input) => ({
      ...flashcardSchema.parse(input),
      deck,
    })),
  );
  const settings = reader.readFile('settings.yaml', settingsSchema.parse) ?? {};
  const realNames = new Set([
    ...reader.readList('real-names.yaml', z.string().parse),
    ...Object.values(settings).flatMap(({ places }) => places),
  ]);
  return { sections, flashcards, realNames, schemaErrors: reader.errors };
}

export function getBankSection(bank: Bank, definition: SectionDefinition): BankSection {
  const section = bank.sections.find((candidate) => candidate.definition.id === definition.id);
  if (!section) throw new Error(`the bank has no section with id "${definition.id}"`);
  return section;
}

/** A question together with the text that is shown beside it. */
export interface QuestionEntry extends Omit<BankItem, 'questions'> {
  question: BankItem['questions'][number];
  directions: string | undefined;
}

export function listEntries(section: BankSection): QuestionEntry[] {
  return section.items.flatMap(({ questions, ...item }) =>
    questions.map((question) => ({ ...item, question, directions: section.source?.directions })),
  );
}
