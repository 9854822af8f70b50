import type { CalendarDate } from './calendarDate';
import type { Settings } from './settings';

export const BACKUP_PROMPT_DAY_COUNT = 30;

/** Returns the date after which logged days count toward the backup prompt; null means all days. */
export function getBackupPromptStartDate(settings: Settings): CalendarDate | null {
  const dates = [settings.lastBackupDate, settings.backupPromptDismissedDate];
  return (
    dates
      .filter((date) => date !== null)
      .sort()
      .at(-1) ?? null
  );
}
