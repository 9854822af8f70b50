import { FlatList } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { MenuIcon } from '@/components/ui/MenuRow';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { formatDate } from '@/domain/dateText';
import { listTargetChanges } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';
import { useTargets } from '@/hooks/queries/targets';

export default function TargetHistoryRoute() {
  const changes = listTargetChanges(useTargets()).reverse();
  return (
    <Screen header={<StackHeader title="Target history" />}>
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        data={changes}
        keyExtractor={(target) => target.effectiveFrom}
        renderItem={({ item: target, index }) => {
          const title = target.mode === 'none' ? 'No target' : formatTarget(target);
          const subtitle = `From ${formatDate(target.effectiveFrom, 'monthDayYear')}`;
          return (
            <RowGroupItem isFirst={index === 0} isLast={index === changes.length - 1}>
              <ListRow
                label={`${title}, ${subtitle}`}
                title={title}
                subtitle={subtitle}
                leading={<MenuIcon name={index === 0 ? 'flag' : 'flag-outline'} />}
              />
            </RowGroupItem>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            title="No targets yet"
            message="Each target that you save in Settings is listed here, with its start date."
          />
        }
      />
    </Screen>
  );
}
