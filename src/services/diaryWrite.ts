import { listChangedIds, type DiaryChange } from '@/domain/diaryChange';
import type { EntryDraft } from '@/domain/entry';
import type { DiaryRepository } from '@/repositories/diaryRepository';

export type DiaryResource = 'entries' | 'userFoods' | 'targets' | 'dayNotes' | 'settings';

export type WriteAction = 'save' | 'delete' | 'undo' | 'restore';

/** A write is created at the tap, with its ids and times, so that a retry writes the same values. */
export interface DiaryWrite {
  action: WriteAction;
  /** Names what is written, for the user. */
  subject: string;
  execute(repository: DiaryRepository): Promise<unknown>;
  /** The queries that depend on one of these are invalidated. */
  resources: DiaryResource[];
  /** Identifies the written records. A later write to one cancels this write's Retry. */
  recordKeys: string[];
  /** Identifies the control that is locked until the write ends, where no record key does. */
  controlKey?: string;
  /** Set when the write applies a change to entries or user foods. */
  change?: DiaryChange;
  /** Set when the write adds foods to a day or a recipe. */
  addedDrafts?: EntryDraft[];
  hasHaptic?: boolean;
  onSuccess?(): void;
}

export function createChangeWrite(
  change: DiaryChange,
  options: Pick<DiaryWrite, 'action' | 'subject' | 'addedDrafts' | 'hasHaptic' | 'onSuccess'>,
): DiaryWrite {
  return {
    ...options,
    change,
    execute: (repository) => repository.applyChange(change),
    resources: (['entries', 'userFoods'] as const).filter(
      (resource) => change.before[resource].length + change.after[resource].length > 0,
    ),
    recordKeys: listChangedIds(change),
  };
}

export function formatWriteError(action: WriteAction): string {
  return `Couldn't ${action} — try again`;
}

export function hasCommonKey(keys: string[], otherKeys: string[]): boolean {
  return keys.some((key) => otherKeys.includes(key));
}
