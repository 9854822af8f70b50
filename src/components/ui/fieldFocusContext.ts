import { createContext } from 'react';

/** Receives the bottom edge of the focused TextField, relative to the field's parent. */
export const FieldFocusContext = createContext<((bottomY: number) => void) | null>(null);
