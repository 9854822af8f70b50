import * as v from 'valibot';

import { formatInteger } from '@/domain/amountText';
import type { ProgressListener } from '@/repositories/diaryRepository';
import { mapInChunks } from '@/services/mapInChunks';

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

export async function parseRecords<Output>(
  values: unknown[],
  { label, schema, uniqueField }: RecordKind<Output>,
  onProgress?: ProgressListener,
): Promise<Output[]> {
  const recordByKey = new Map<unknown, Output>();
  function addRecord(value: unknown) {
    const subject = `${label} ${formatInteger(recordByKey.size + 1)}`;
    const record = parseValue(schema, value, subject);
    if (recordByKey.has(record[uniqueField])) {
      throw new InvalidBackupError(describeDuplicateRecord(subject));
    }
    recordByKey.set(record[uniqueField], record);
  }
  await mapInChunks(values, RECORDS_PER_CHUNK, (chunk) => chunk.forEach(addRecord), onProgress);
  onProgress?.(1);
  return [...recordByKey.values()];
}
