import isDeepEqual from 'fast-deep-equal';
import { memo, type FunctionComponent } from 'react';

/** Like `memo`, for props that every query returns as new objects with mostly the same values. */
export function memoByValue<Props extends object>(Component: FunctionComponent<Props>) {
  return memo(Component, isDeepEqual);
}
