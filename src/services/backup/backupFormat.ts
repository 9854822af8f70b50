import type { CalendarDate } from '@/domain/calendarDate';
import type { DiarySnapshot } from '@/domain/diarySnapshot';

export const BACKUP_FORMAT = 'sodiary-backup';
export const BACKUP_VERSION = 2;

export const MAX_BACKUP_MEGABYTES = 128;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type BackupResult =
  | { isValid: true; snapshot: DiarySnapshot; createdDate: CalendarDate }
  | { isValid: false; message: string; cause: unknown };
