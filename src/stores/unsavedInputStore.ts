import { create } from 'zustand';

/** Counts the mounted forms that have changes, which a reload of the app would lose. */
export const useUnsavedInputStore = create<{ formCount: number }>(() => ({ formCount: 0 }));

/** Returns the function that releases the registration. */
export function registerUnsavedInput(): () => void {
  const addToCount = (step: number) =>
    useUnsavedInputStore.setState(({ formCount }) => ({ formCount: formCount + step }));
  addToCount(1);
  return () => addToCount(-1);
}
