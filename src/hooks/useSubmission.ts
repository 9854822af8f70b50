import { useRef, useState } from 'react';

export type SubmissionStatus = 'idle' | 'pending' | 'succeeded' | 'failed';

export interface Submission {
  status: SubmissionStatus;
  isLocked: boolean;
  /** Runs `task` unless the submission is locked. */
  submitTask(task: () => Promise<unknown>): void;
  clearFailure(): void;
}

/**
 * Locks from the first submit until the task fails. A form that stays open after a success passes
 * `isRepeatable`, which unlocks it then too.
 */
export function useSubmission({ isRepeatable = false } = {}): Submission {
  const [status, setStatus] = useState<SubmissionStatus>('idle');
  // A second tap can arrive before React renders the new status.
  const isLockedRef = useRef(false);

  function submitTask(task: () => Promise<unknown>) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setStatus('pending');
    task().then(
      () => {
        isLockedRef.current = !isRepeatable;
        setStatus('succeeded');
      },
      () => {
        isLockedRef.current = false;
        setStatus('failed');
      },
    );
  }

  function clearFailure() {
    if (status === 'failed') setStatus('idle');
  }

  const isLocked = status === 'pending' || (status === 'succeeded' && !isRepeatable);
  return { status, isLocked, submitTask, clearFailure };
}
