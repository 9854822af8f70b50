import { Text } from '@/components/ui/Text';
import { DAY_STATE_COLORS } from '@/constants/dayStateColors';
import { useTheme } from '@/contexts/theme';
import { formatInteger } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DaySummary } from '@/domain/daySummary';
import { formatDayCaption } from '@/domain/targetText';

import { AnimatedRing } from './AnimatedRing';

const RING_SIZE = 188;
const STROKE_WIDTH = 14;
const MAX_RING_SCALE = 1.3;

/** The longest total that fits the ring at full size, as in "12,345". */
const FULL_SIZE_TOTAL_LENGTH = 6;

export function SodiumRing({ day, today }: { day: DaySummary; today: CalendarDate }) {
  const { fontScale, isLargeText } = useTheme();
  const ringScale = Math.min(Math.max(fontScale, 1), MAX_RING_SCALE);
  const totalText = formatInteger(day.totalMg);
  const totalScale = ringScale * Math.min(FULL_SIZE_TOTAL_LENGTH / totalText.length, 1);
  const captionText = formatDayCaption(day, today);
  const caption = captionText && (
    <Text
      variant="secondary"
      weight="semibold"
      color={DAY_STATE_COLORS[day.state].text}
      align="center"
    >
      {captionText}
    </Text>
  );

  return (
    <>
      <AnimatedRing day={day} size={RING_SIZE * ringScale} strokeWidth={STROKE_WIDTH}>
        <Text variant="total" maxScale={totalScale}>
          {totalText}
        </Text>
        <Text variant="secondary" color="textMuted" maxScale={1.6}>
          mg sodium
        </Text>
        {!isLargeText && caption}
      </AnimatedRing>
      {isLargeText && caption}
    </>
  );
}
