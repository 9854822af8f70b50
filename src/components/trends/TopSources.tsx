import { StyleSheet, View } from 'react-native';

import { FoodIcon } from '@/components/food/FoodIcon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { formatEntryCount, formatMg, formatShare } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { splitEntryName } from '@/domain/foodNames';
import type { TopSource } from '@/domain/sodiumSources';
import { TOP_SOURCES_DAY_COUNT, useTopSources } from '@/hooks/queries/trends';

export function TopSources({ today }: { today: CalendarDate }) {
  const { data: sources, errorCount } = useTopSources(today);
  if (!sources?.length) return <InlineReadError errorCount={errorCount} />;
  return (
    <>
      <SectionHeader title="Top sources" detail={`Last ${TOP_SOURCES_DAY_COUNT} days, so far`} />
      <RowGroup>
        {sources.map((source, index) => (
          <TopSourceRow key={index} source={source} />
        ))}
      </RowGroup>
    </>
  );
}

function TopSourceRow({ source }: { source: TopSource }) {
  const subtitle = `${formatMg(source.totalMg)} · ${formatEntryCount(source.entryCount)}`;
  return (
    <ListRow
      label={`${source.name}, ${formatShare(source.share)} of sodium, ${subtitle}`}
      {...splitEntryName({ nameSnapshot: source.name, source: source.source })}
      subtitle={subtitle}
      leading={<FoodIcon name={source.name} category={source.category} source={source.source} />}
      trailing={
        <View style={styles.share}>
          <Text variant="amount" isTabular>
            {formatShare(source.share)}
          </Text>
          <View style={styles.bar}>
            <ProgressBar fraction={source.share} />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  share: { alignItems: 'flex-start', gap: SPACING.xs },
  bar: { width: 44 },
});
