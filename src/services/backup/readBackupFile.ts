import type { ProgressListener } from '@/repositories/diaryRepository';

import type { PickedFile } from '../appServices';
import { MAX_BACKUP_BYTES, type BackupResult } from './backupFormat';
import { BACKUP_MESSAGES } from './backupMessages';
import { InvalidBackupError } from './invalidBackupError';
import { parseBackup } from './parseBackup';

export async function readBackupFile(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  try {
    return { isValid: true, ...(await parseBackup(await readText(file), onProgress)) };
  } catch (error) {
    if (error instanceof InvalidBackupError)
      return { isValid: false, message: error.message, cause: error.cause };
    throw error;
  }
}

async function readText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new InvalidBackupError(BACKUP_MESSAGES.tooLarge);
  const text = await file.readText().catch((error) => {
    throw new InvalidBackupError(BACKUP_MESSAGES.unreadable, error);
  });
  // `sizeBytes` is 0 if an Android document provider does not report the size.
  if (text.length > MAX_BACKUP_BYTES) throw new InvalidBackupError(BACKUP_MESSAGES.tooLarge);
  return text;
}
