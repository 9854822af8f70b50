import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/theme';
import { formatInteger } from '@/domain/amountText';
import type { DaySummary } from '@/domain/daySummary';
import { formatSaltEquivalent } from '@/domain/sodiumInput';

import { AnimatedRing } from './AnimatedRing';

const RING_SIZE = 152;
const STROKE_WIDTH = 12;
const MAX_RING_SCALE = 1.3;
/** The largest share of the window's width that leaves room for the target beside the ring. */
const MAX_WIDTH_SHARE = 0.4;

/** The longest total that fits the ring at full size, as in "2,345". */
const FULL_SIZE_TOTAL_LENGTH = 5;

export function SodiumRing({ day, showsSalt }: { day: DaySummary; showsSalt: boolean }) {
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const ringScale = isLargeText
    ? MAX_RING_SCALE
    : Math.min((width * MAX_WIDTH_SHARE) / RING_SIZE, 1);
  const totalText = formatInteger(day.totalMg);
  const totalScale = ringScale * Math.min(FULL_SIZE_TOTAL_LENGTH / totalText.length, 1);

  return (
    <AnimatedRing day={day} size={RING_SIZE * ringScale} strokeWidth={STROKE_WIDTH}>
      <Text variant="total" maxScale={totalScale}>
        {totalText}
      </Text>
      <Text variant="secondary" color="textMuted" maxScale={1.5}>
        mg sodium
      </Text>
      {showsSalt && (
        <Text variant="secondary" weight="semibold" color="textMuted" maxScale={ringScale}>
          {`${formatSaltEquivalent(day.totalMg)} salt`}
        </Text>
      )}
    </AnimatedRing>
  );
}
