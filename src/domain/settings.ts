import type { CalendarDate, WeekStart } from './calendarDate';

export interface Settings {
  weekStart: WeekStart;
  isTargetBannerDismissed: boolean;
  /** The date on which a backup file was last kept. */
  lastBackupDate: CalendarDate | null;
  backupPromptDismissedDate: CalendarDate | null;
}

export const DEFAULT_SETTINGS: Settings = {
  weekStart: 'mon',
  isTargetBannerDismissed: false,
  lastBackupDate: null,
  backupPromptDismissedDate: null,
};
