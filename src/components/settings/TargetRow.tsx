import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MenuIcon } from '@/components/ui/MenuRow';
import { SPACING } from '@/constants/spacing';
import { formatDate } from '@/domain/dateText';
import type { Target } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';
import { useIsWritePending } from '@/hooks/queries/controlWrite';
import { getTargetKey } from '@/hooks/queries/targets';

export function TargetRow({ target, onRemove }: { target: Target; onRemove(): void }) {
  const isPending = useIsWritePending([getTargetKey(target)]);
  const title = formatTarget(target);
  const subtitle = `From ${formatDate(target.effectiveFrom, 'monthDayYear')}`;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <ListRow
          label={`${title}, ${subtitle}`}
          title={title}
          subtitle={subtitle}
          leading={<MenuIcon name="flag-outline" />}
        />
      </View>
      <IconButton
        label={`Remove: ${title}. ${subtitle}`}
        icon="trash-outline"
        size={20}
        color="danger"
        isBusy={isPending}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  texts: { flex: 1 },
});
