import type { DayNote } from './dayNote';
import type { Entry } from './entry';
import type { Settings } from './settings';
import type { Target } from './target';
import type { UserFood } from './userFood';

/** Everything that a diary stores. */
export interface DiarySnapshot {
  entries: Entry[];
  userFoods: UserFood[];
  targets: Target[];
  dayNotes: DayNote[];
  /** Only the settings that have been written; the others have their default values. */
  settings: Partial<Settings>;
}
