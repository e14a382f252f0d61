import { z } from 'zod';

import { BADGE_IDS } from '../domain/badges';
import { DIFFICULTIES } from '../domain/content';
import { DAILY_SLOTS } from '../domain/daily';
import { LAST_BOX } from '../domain/flashcards';
import { SESSION_STATUSES } from '../domain/session';
import { SESSION_MODES } from '../domain/session-modes';

export const BACKUP_FORMAT = 'verbal-reasoning-practice-backup';
export const BACKUP_VERSION = 1;

const id = z.string().min(1);
const count = z.int().nonnegative();
const epochMs = z.int();
const date = z.iso.date();
const bit = z.literal([0, 1]);
const answerJson = z.string().regex(/^([0-4]|\[[0-4](,[0-4])+\])$/);
const draftJson = z.string().regex(/^([0-4]|\[([0-4]|null)(,([0-4]|null))+\])$/);
const indexListJson = z.string().regex(/^\[([0-4](,[0-4])*)?\]$/);

/** One entry for each stored table, parents before children. Summaries are rebuilt on restore. */
const tablesSchema = z.object({
  session: z.array(
    z.object({
      id,
      mode: z.enum(SESSION_MODES),
      sectionId: id.nullable(),
      difficulty: z.enum(DIFFICULTIES).nullable(),
      dailySlot: z.enum(DAILY_SLOTS).nullable(),
      reason: z.string().nullable(),
      status: z.enum(SESSION_STATUSES),
      startedAt: epochMs,
      startedDate: date,
      endedAt: epochMs.nullable(),
      currentIndex: count,
      remainingMs: count.nullable(),
      checkedAt: epochMs.nullable(),
      questionCount: count,
      answeredCount: count,
      score: count,
      points: count,
      timeUsedMs: count,
    }),
  ),
  sessionQuestion: z.array(
    z.object({
      sessionId: id,
      questionId: id,
      position: count,
      draft: draftJson.nullable(),
      draftedAt: epochMs.nullable(),
      draftedDate: date.nullable(),
      struckOptions: indexListJson,
      isMarked: bit,
      timeMs: count,
    }),
  ),
  attempt: z.array(
    z.object({
      id: count,
      sessionId: id,
      questionId: id,
      answer: answerJson.nullable(),
      isCorrect: bit,
      points: count,
      timeMs: count,
      answeredAt: epochMs,
      localDate: date,
    }),
  ),
  mistake: z.array(
    z.object({ questionId: id, wrongCount: count, lastWrongAt: epochMs, isResolved: bit }),
  ),
  bookmark: z.array(z.object({ questionId: id, createdAt: epochMs })),
  cardProgress: z.array(z.object({ cardId: id, box: count.max(LAST_BOX), dueOn: date })),
  dailyPick: z.array(z.object({ date, slot: z.enum(DAILY_SLOTS), questionId: id })),
  badge: z.array(z.object({ id: z.enum(BADGE_IDS), unlockedOn: date, isSeen: bit })),
});

export type BackupTables = z.infer<typeof tablesSchema>;
export const BACKUP_TABLE_NAMES = tablesSchema.keyof().options;

/** The columns that identify a row of each table. */
const UNIQUE_KEYS: [keyof BackupTables, string[]][] = [
  ['session', ['id']],
  ['sessionQuestion', ['sessionId', 'questionId']],
  ['attempt', ['id']],
  ['attempt', ['sessionId', 'questionId']],
  ['mistake', ['questionId']],
  ['bookmark', ['questionId']],
  ['cardProgress', ['cardId']],
  ['dailyPick', ['date', 'slot']],
  ['badge', ['id']],
];

function checkIntegrity(tables: BackupTables, context: z.RefinementCtx): void {
  for (const [tableName, columns] of UNIQUE_KEYS) {
    const rows: Record<string, unknown>[] = tables[tableName];
    const keys = new Set(rows.map((row) => columns.map((column) => row[column]).join('\n')));
    if (keys.size === rows.length) continue;
    context.addIssue({ code: 'custom', path: [tableName], message: `duplicate ${columns.join()}` });
  }
  const sessionIds = new Set(tables.session.map((session) => session.id));
  for (const tableName of ['sessionQuestion', 'attempt'] as const) {
    const rowIndex = tables[tableName].findIndex(({ sessionId }) => !sessionIds.has(sessionId));
    if (rowIndex === -1) continue;
    const path = [tableName, rowIndex, 'sessionId'];
    context.addIssue({ code: 'custom', path, message: 'sessionId matches no session' });
  }
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

const backupSchema = headerSchema.extend({
  version: z.literal(BACKUP_VERSION),
  exportedOn: date,
  tables: tablesSchema.superRefine(checkIntegrity),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupProblem =
  | { cause: 'empty' | 'truncated' | 'foreign' | 'newer' | 'too_large' }
  | { cause: 'invalid'; fieldPath: string };

/** Validates the whole of `text`. `trim` also removes a byte-order mark. */
export function parseBackup(text: string): { backup: Backup } | { problem: BackupProblem } {
  const json = text.trim();
  if (json === '') return { problem: { cause: 'empty' } };
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { problem: { cause: json.includes(BACKUP_FORMAT) ? 'truncated' : 'foreign' } };
  }
  const header = headerSchema.safeParse(value);
  if (!header.success) return { problem: { cause: 'foreign' } };
  if (Number(header.data.version) > BACKUP_VERSION) return { problem: { cause: 'newer' } };
  const { data, error } = backupSchema.safeParse(value);
  if (data) return { backup: data };
  return { problem: { cause: 'invalid', fieldPath: error.issues[0]?.path.join('.') ?? '' } };
}
