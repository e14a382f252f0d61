import type { Bank, BankSection, QuestionEntry } from '../load-bank';

/** A named check. It returns one message for each violation, with the measured value and limit. */
interface Rule<Input extends unknown[], Violation = string> {
  name: string;
  check: (...input: Input) => Violation[];
}

export type QuestionRule = Rule<[entry: QuestionEntry, section: BankSection]>;
export type SectionRule = Rule<[section: BankSection, bank: Bank]>;

/** A violation that involves several files. `scopes` holds section IDs, or `flashcards`. */
export interface BankViolation {
  scopes: string[];
  message: string;
}
export type BankRule = Rule<[bank: Bank], BankViolation>;

export function formatPercent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

export function checkRange(
  subject: string,
  value: number,
  [minimum, maximum]: readonly [number, number],
): string[] {
  if (value >= minimum && value <= maximum) return [];
  return [`${subject} is ${Number(value.toFixed(3))}; limit ${minimum}–${maximum}`];
}
