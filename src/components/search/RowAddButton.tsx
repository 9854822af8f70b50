import { Icon } from '@/components/ui/Icon';
import { createTileStyle, TILE_SIZE } from '@/components/ui/iconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Spinner } from '@/components/ui/Spinner';
import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { formatMg } from '@/domain/amountText';
import type { Destination } from '@/domain/destination';
import type { FoodEntryDraft } from '@/domain/entry';
import { useCreateAddWrite } from '@/hooks/queries/additions';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';

/** Logs exactly what its row shows. It lies over the row's right edge. */
export function RowAddButton({
  draft,
  destination,
}: {
  draft: FoodEntryDraft;
  destination: Destination;
}) {
  const styles = useStyles();
  const createAddWrite = useCreateAddWrite();
  const submitWrite = useControlWrite();
  const controlKey = `searchRow:${draft.foodRef}`;
  const isPending = useIsWritePending([controlKey]);
  return (
    <Pressable
      label={`Add ${formatMg(draft.baseMg)}: ${draft.nameSnapshot}`}
      isSingleTap
      disabled={isPending}
      aria-busy={isPending}
      onPress={() => submitWrite({ ...createAddWrite(draft, destination), controlKey })}
      style={styles.button}
    >
      {isPending ? <Spinner /> : <Icon name="add" size={22} color="accent" style={styles.circle} />}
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
  circle: { ...createTileStyle(colors.accentTint), borderRadius: TILE_SIZE / 2 },
}));
