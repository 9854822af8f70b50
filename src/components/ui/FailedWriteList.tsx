import { ScrollView, useWindowDimensions, View } from 'react-native';

import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';
import { formatWriteError, type DiaryWrite } from '@/services/diaryWrite';
import { discardFailedWrites, useFailedWriteStore } from '@/stores/failedWriteStore';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.3;

/** Lists the writes that failed outside a form. Each stays until it is retried or dismissed. */
export function FailedWriteList() {
  const styles = useStyles();
  const writes = useFailedWriteStore((state) => state.writes);
  const { height } = useWindowDimensions();
  if (writes.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      contentContainerStyle={styles.content}
    >
      {writes.map((write) => (
        <FailedWriteRow key={write.recordKeys.join()} write={write} />
      ))}
    </ScrollView>
  );
}

function FailedWriteRow({ write }: { write: DiaryWrite }) {
  const styles = useStyles();
  const submitWrite = useControlWrite();
  const isPending = useIsWritePending(write.recordKeys);
  return (
    <View style={styles.row}>
      <View accessible role="alert" style={styles.texts}>
        <Text variant="secondary" weight="semibold" color="danger" maxScale={1.5}>
          {formatWriteError(write.action)}
        </Text>
        <Text variant="secondary" maxScale={1.5} numberOfLines={2}>
          {write.subject}
        </Text>
      </View>
      <Button label="Retry" variant="plain" isBusy={isPending} onPress={() => submitWrite(write)} />
      <IconButton
        label="Dismiss"
        icon="close"
        size={20}
        color="textMuted"
        onPress={() => discardFailedWrites(write.recordKeys)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.sm },
  content: { gap: SPACING.xs, paddingHorizontal: SCREEN_PADDING },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.dangerTint,
  },
  texts: { flex: 1 },
}));
