import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TILE_SIZE } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Spinner } from '@/components/ui/Spinner';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import type { FoodEntryDraft } from '@/domain/entry';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';
import { useCreateAddEntryWrite } from '@/hooks/queries/entries';

/** Logs exactly what its row shows. It lies over the row's right edge. */
export function RowAddButton({
  draft,
  date,
}: {
  draft: FoodEntryDraft;
  date: CalendarDate | undefined;
}) {
  const styles = useStyles();
  const createAddEntryWrite = useCreateAddEntryWrite();
  const submitWrite = useControlWrite();
  const controlKey = `searchRow:${draft.foodRef}`;
  const isPending = useIsWritePending([controlKey]);
  return (
    <Pressable
      label={`Add ${formatMg(draft.baseMg)}: ${draft.nameSnapshot}`}
      isSingleTap
      disabled={isPending}
      aria-busy={isPending}
      onPress={() => submitWrite({ ...createAddEntryWrite(draft, { date }), controlKey })}
      style={styles.button}
    >
      <View style={styles.circle}>
        {isPending ? <Spinner /> : <Icon name="add" size={22} color="accent" />}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
