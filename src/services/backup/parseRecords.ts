import * as v from 'valibot';

import { formatInteger } from '@/domain/amountText';
import type { ProgressListener } from '@/repositories/diaryRepository';

import { describeDuplicateRecord, describeInvalidField } from './backupMessages';
import { InvalidBackupError } from './invalidBackupError';

const RECORDS_PER_CHUNK = 1000;

interface RecordKind<Output> {
  /** The user's word for one record. */
  label: string;
  schema: v.GenericSchema<unknown, Output>;
  uniqueField: keyof Output;
}

/** Throws InvalidBackupError, naming `subject` and the first field of `value` that is not valid. */
export function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  subject: string,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  throw new InvalidBackupError(describeInvalidField(subject, result.issues[0].path?.[0].key));
}

/** Yields to the event loop between chunks, so that the screen can show the progress. */
export async function parseRecords<Output>(
  values: unknown[],
  { label, schema, uniqueField }: RecordKind<Output>,
  onProgress?: ProgressListener,
): Promise<Output[]> {
  const recordByKey = new Map<unknown, Output>();
  for (const [index, value] of values.entries()) {
    if (index > 0 && index % RECORDS_PER_CHUNK === 0) {
      onProgress?.(index / values.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    const subject = `${label} ${formatInteger(index + 1)}`;
    const record = parseValue(schema, value, subject);
    if (recordByKey.has(record[uniqueField])) {
      throw new InvalidBackupError(describeDuplicateRecord(subject));
    }
    recordByKey.set(record[uniqueField], record);
  }
  onProgress?.(1);
  return [...recordByKey.values()];
}
