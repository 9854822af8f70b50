import type { CalendarDate, WeekStart } from './calendarDate';
import type { SodiumUnit } from './sodiumInput';

export interface Settings {
  weekStart: WeekStart;
  /** The unit that amount fields open on. */
  sodiumUnit: SodiumUnit;
  cooksWithoutSalt: boolean;
  /** The name printed on the report, or an empty string. */
  reportName: string;
  isTargetBannerDismissed: boolean;
  /** The date on which a backup file was last kept. */
  lastBackupDate: CalendarDate | null;
  /** Has no effect. Diaries and backup files of format 1 can hold it. */
  backupPromptDismissedDate: CalendarDate | null;
  /** The empty day whose reminder on Today was dismissed. */
  dismissedEmptyDate: CalendarDate | null;
}

export const DEFAULT_SETTINGS: Settings = {
  weekStart: 'mon',
  sodiumUnit: 'mgSodium',
  cooksWithoutSalt: false,
  reportName: '',
  isTargetBannerDismissed: false,
  lastBackupDate: null,
  backupPromptDismissedDate: null,
  dismissedEmptyDate: null,
};
