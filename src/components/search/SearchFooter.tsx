import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/day/ProgressRing';
import { Button } from '@/components/ui/Button';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { useTheme } from '@/contexts/theme';
import { formatCount, formatEntryCount, formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { formatShortDate } from '@/domain/dateText';
import { calculateRecipeTotalMg } from '@/domain/recipe';
import { formatDayCaption } from '@/domain/targetText';
import { useDaySummary } from '@/hooks/queries/days';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useRecipeDraftStore } from '@/stores/recipeDraftStore';

/** The footer shares the screen with the keyboard, so its text grows less. */
const MAX_TEXT_SCALE = 1.3;

/** Shows the running total of what Search adds to, beside Done. */
export function SearchFooter({ children }: { children: ReactNode }) {
  const goBack = useGoBack();
  return (
    <View style={styles.row}>
      <View style={styles.fill}>{children}</View>
      <Button label="Done" variant="secondary" onPress={goBack} style={styles.done} />
    </View>
  );
}

export function DayTotal({ date }: { date: CalendarDate }) {
  const { day, errorCount } = useDaySummary(date);
  const { today } = useClock();
  const { isLargeText } = useTheme();
  if (!day) return <InlineReadError errorCount={errorCount} />;
  const dateText = day.date === today ? 'Today' : `${formatShortDate(day.date, today)} ·`;
  return (
    <Total
      text={`${dateText} ${formatMg(day.totalMg)}`}
      caption={formatDayCaption(day, today) ?? formatEntryCount(day.entryCount)}
      leading={!isLargeText && <ProgressRing day={day} size={32} strokeWidth={4} />}
    />
  );
}

export function RecipeTotal() {
  const ingredients = useRecipeDraftStore((state) => state.inputs).map(
    ({ ingredient }) => ingredient,
  );
  return (
    <Total
      text={`Recipe ${formatMg(calculateRecipeTotalMg(ingredients))}`}
      caption={formatCount(ingredients.length, 'ingredient')}
    />
  );
}

function Total({ text, caption, leading }: { text: string; caption: string; leading?: ReactNode }) {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.fill}>
        <Text weight="semibold" maxScale={MAX_TEXT_SCALE}>
          {text}
        </Text>
        <Text variant="secondary" color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  done: { paddingHorizontal: SPACING.xl },
});
