import type { ReactNode } from 'react';

import { formatInteger } from '@/domain/amountText';

import { Text } from './Text';

export function Amount({ sodiumMg }: { sodiumMg: number }) {
  return <AmountText>{formatInteger(sodiumMg)}</AmountText>;
}

/** `children` is the formatted number. */
export function AmountText({ children }: { children: ReactNode }) {
  return (
    <Text variant="amount" isTabular>
      {children}
      <Text variant="caption" color="textMuted">
        {' mg'}
      </Text>
    </Text>
  );
}
