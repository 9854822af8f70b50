import * as v from 'valibot';

import type { CalendarDate } from '@/domain/calendarDate';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import { getEntryTime } from '@/domain/entryTime';
import type { ProgressListener } from '@/repositories/diaryRepository';

import { CSV_COLUMNS } from '../csvExport';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { BACKUP_MESSAGES } from './backupMessages';
import { InvalidBackupError } from './invalidBackupError';
import { parseRecords, parseValue } from './parseRecords';
import {
  dayNoteSchema,
  entrySchema,
  settingsSchema,
  targetSchema,
  timestampSchema,
  userFoodSchema,
} from './recordSchemas';

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const versionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const contentsSchema = v.object({
  createdAt: timestampSchema,
  settings: settingsSchema,
  targets: v.array(v.unknown()),
  userFoods: v.array(v.unknown()),
  entries: v.array(v.unknown()),
  dayNotes: v.optional(v.array(v.unknown()), []),
});

const entryWithoutFoodSchema = v.object({
  source: v.picklist(['bundled', 'user']),
  foodRef: v.null(),
});

const TARGET = { label: 'target', schema: targetSchema, uniqueField: 'effectiveFrom' } as const;
const USER_FOOD = { label: 'food', schema: userFoodSchema, uniqueField: 'id' } as const;
const DAY_NOTE = { label: 'note', schema: dayNoteSchema, uniqueField: 'date' } as const;
const ENTRY = { label: 'entry', schema: entrySchema, uniqueField: 'id' } as const;

/** Matches the export's header, also with the delimiters and quotes that a spreadsheet saves. */
const CSV_HEADER_PATTERN = new RegExp(`^"?${CSV_COLUMNS.join('\\W{1,3}')}`);

/** Rejects with InvalidBackupError unless all of `text` is valid. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<{ snapshot: DiarySnapshot; createdDate: CalendarDate }> {
  // trim also removes a byte-order mark, which JSON.parse rejects.
  const json = parseJson(text.trim());
  if (!v.is(formatSchema, json)) throw new InvalidBackupError(BACKUP_MESSAGES.otherFile);
  const { version } = parseValue(versionSchema, json, 'it');
  if (version > BACKUP_VERSION) throw new InvalidBackupError(BACKUP_MESSAGES.newerVersion);

  const contents = parseValue(contentsSchema, json, 'it');
  const entries = version === 1 ? contents.entries.map(upgradeVersion1Entry) : contents.entries;
  const snapshot = {
    settings: contents.settings,
    targets: await parseRecords(contents.targets, TARGET),
    userFoods: await parseRecords(contents.userFoods, USER_FOOD),
    dayNotes: await parseRecords(contents.dayNotes, DAY_NOTE),
    entries: await parseRecords(entries, ENTRY, onProgress),
  };
  return { snapshot, createdDate: getEntryTime(contents.createdAt).date };
}

/** Version 1 accepted a food entry without a food. Every other record is valid in version 2 as it is. */
function upgradeVersion1Entry(entry: unknown): unknown {
  return v.is(entryWithoutFoodSchema, entry) ? { ...entry, foodRef: 'unknown' } : entry;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidBackupError(describeNonJsonText(text), error);
  }
}

function describeNonJsonText(text: string): string {
  if (text === '') return BACKUP_MESSAGES.empty;
  if (CSV_HEADER_PATTERN.test(text)) return BACKUP_MESSAGES.csvExport;
  if (text.includes(`"${BACKUP_FORMAT}"`)) return BACKUP_MESSAGES.truncated;
  return BACKUP_MESSAGES.otherFile;
}
