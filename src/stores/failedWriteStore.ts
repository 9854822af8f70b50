import { create } from 'zustand';

import { announceMessage } from '@/services/announceMessage';
import { formatWriteError, hasCommonKey, type DiaryWrite } from '@/services/diaryWrite';

/** The failed writes that have no form in which to show an error, oldest first. */
export const useFailedWriteStore = create<{ writes: DiaryWrite[] }>(() => ({ writes: [] }));

export function addFailedWrite(write: DiaryWrite): void {
  if (!useFailedWriteStore.getState().writes.includes(write)) {
    discardFailedWrites(write.recordKeys);
    useFailedWriteStore.setState(({ writes }) => ({ writes: [...writes, write] }));
  }
  announceMessage(`${formatWriteError(write.action)}. ${write.subject}`);
}

export function discardFailedWrites(recordKeys: string[]): void {
  const { writes } = useFailedWriteStore.getState();
  const keptWrites = writes.filter((write) => !hasCommonKey(write.recordKeys, recordKeys));
  if (keptWrites.length < writes.length) useFailedWriteStore.setState({ writes: keptWrites });
}
