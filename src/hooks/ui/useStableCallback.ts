import { useInsertionEffect, useRef } from 'react';

/** Returns an event handler that calls the latest `callback` and never re-renders its control. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return (...args: Args) => callbackRef.current(...args);
}
