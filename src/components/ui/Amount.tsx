import { formatInteger } from '@/domain/amountText';

import { Text } from './Text';

export function Amount({ sodiumMg }: { sodiumMg: number }) {
  return (
    <Text variant="amount" isTabular>
      {formatInteger(sodiumMg)}
      <Text variant="caption" color="textMuted">
        {' mg'}
      </Text>
    </Text>
  );
}
