import { toCalendarDate } from '@/domain/calendarDate';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import { formatLoggedAt } from '@/domain/entryTime';

import type { TextFile } from '../appServices';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';

export function createBackupFile(snapshot: DiarySnapshot, now: Date): TextFile {
  const today = toCalendarDate(now);
  const backup = {
    // `format` comes first so that a truncated file is still recognized as a backup.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: formatLoggedAt(now),
    // A phone that restores this file names it as its last backup.
    settings: { ...snapshot.settings, lastBackupDate: today },
    targets: snapshot.targets,
    userFoods: snapshot.userFoods,
    dayNotes: snapshot.dayNotes,
    entries: snapshot.entries,
  };
  return {
    fileName: `sodiary-backup-${today}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(backup),
  };
}
