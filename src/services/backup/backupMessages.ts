import { formatInteger, formatMg } from '@/domain/amountText';
import { MAX_SERVING_MG, MAX_TARGET_MG, MIN_TARGET_MG } from '@/domain/limits';

import { MAX_BACKUP_MEGABYTES } from './backupFormat';

const CHOOSE_BACKUP = 'Choose a file whose name starts with "sodiary-backup".';

export const BACKUP_MESSAGES = {
  tooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, too large to be a backup. ${CHOOSE_BACKUP}`,
  unreadable: `This file couldn't be read. If it is stored online, download it first. ${CHOOSE_BACKUP}`,
  empty: 'This file is empty. Copy the backup to this phone again.',
  csvExport: `This is a CSV export, which can't be restored. ${CHOOSE_BACKUP}`,
  otherFile: `This file isn't a Sodiary backup. ${CHOOSE_BACKUP}`,
  truncated:
    'This backup is incomplete or damaged. Copy it to this phone again, or use another one.',
  newerVersion: 'This backup was made by a newer version of Sodiary. Update the app to restore it.',
};

const INVALID_DATE = 'a date or time that is not valid';
const INVALID_NAME = 'a name that is missing, too long or unreadable';
const INVALID_SERVING = 'a serving that is missing, too long or unreadable';
const INVALID_CATEGORY = 'an unknown category';
const INVALID_SERVING_MG = `a sodium amount that is not a whole number from 0 to ${formatMg(MAX_SERVING_MG)}`;

const PROBLEM_BY_FIELD: Record<string, string> = {
  version: 'no valid version number',
  settings: 'settings that are missing or not valid',
  entries: 'no list of entries',
  userFoods: 'no list of foods',
  targets: 'no list of targets',
  dayNotes: 'no list of notes',
  id: 'no valid id',
  date: 'a date that does not match its time, or is not valid',
  loggedAt: INVALID_DATE,
  createdAt: INVALID_DATE,
  updatedAt: INVALID_DATE,
  effectiveFrom: INVALID_DATE,
  source: 'an unknown source',
  foodRef: 'a food id that is not valid',
  name: INVALID_NAME,
  nameSnapshot: INVALID_NAME,
  servingText: INVALID_SERVING,
  servingTextSnapshot: INVALID_SERVING,
  category: INVALID_CATEGORY,
  categorySnapshot: INVALID_CATEGORY,
  amount: 'an amount that is not valid',
  recipe: 'a recipe that is not valid',
  foodKind: 'an unknown kind of food',
  isPartial: 'a mark that is not valid',
  text: 'a text that is missing, too long or unreadable',
  barcode: 'a barcode that is not valid',
  servingGrams: 'a weight that is not valid',
  servingFoodRef: 'a food id that is not valid',
  baseMg: INVALID_SERVING_MG,
  sodiumMgPerServing: INVALID_SERVING_MG,
  multiplier: 'a number of servings that is not allowed',
  sodiumMg: 'a sodium amount that does not match its serving',
  mode: 'an unknown kind',
  valueMg: `an amount that is not a whole number from ${formatInteger(MIN_TARGET_MG)} to ${formatMg(MAX_TARGET_MG)}`,
};

/** `subject` names what holds `field`, such as "entry 12". */
export function describeInvalidField(subject: string, field: unknown): string {
  return formatValidationError(`${subject} has ${PROBLEM_BY_FIELD[String(field)] ?? 'no details'}`);
}

export function describeDuplicateRecord(subject: string): string {
  return formatValidationError(`${subject} repeats an earlier one`);
}

function formatValidationError(cause: string): string {
  return `This backup is damaged: ${cause}. Use another backup.`;
}
