import { useMutation, type MutationStatus, type UseMutationOptions } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { DiaryWrite } from '@/services/diaryWrite';

import { DIARY_WRITE_KEY } from './queryClient';

export interface Submission<Variables = DiaryWrite, Result = unknown> {
  status: MutationStatus;
  isLocked: boolean;
  attemptCount: number;
  /** The argument of the last `submit`. */
  variables: Variables | undefined;
  result: Result | undefined;
  /** Does nothing while the submission is locked. */
  submit(variables: Variables): void;
  reset(): void;
}

interface SubmissionOptions<Variables, Result> extends UseMutationOptions<
  Result,
  Error,
  Variables
> {
  /** Keeps the lock after a success, for a form that then closes. */
  isFinal?: boolean;
}

/** A mutation that runs once at a time, and whose failure is shown beside its control. */
export function useSubmission<Variables = void, Result = unknown>({
  isFinal = false,
  ...options
}: SubmissionOptions<Variables, Result>): Submission<Variables, Result> {
  const { mutate, status, variables, data, reset } = useMutation(options);
  const [attemptCount, setAttemptCount] = useState(0);
  // A second tap can arrive before React renders the new status.
  const isLockedRef = useRef(false);

  function submit(nextVariables: Variables) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutate(nextVariables, {
      onSettled(_result, error) {
        isLockedRef.current = isFinal && !error;
        setAttemptCount((count) => count + 1);
      },
    });
  }

  const isLocked = status === 'pending' || (status === 'success' && isFinal);
  return { status, isLocked, attemptCount, variables, result: data, submit, reset };
}

/** Submits the writes of a form. */
export function useFormWrite({ isFinal = true } = {}): Submission {
  return useSubmission<DiaryWrite>({ mutationKey: DIARY_WRITE_KEY, isFinal });
}
