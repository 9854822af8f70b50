import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { invertChange, type DiaryChange } from '@/domain/diaryChange';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';
import { createChangeWrite } from '@/services/diaryWrite';
import type { Toast } from '@/stores/toastStore';
import { selectUndoableChange, useUndoStore } from '@/stores/undoStore';

import { FadeInView } from './FadeInView';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

export const TOAST_HEIGHT = 52;
const MAX_TEXT_SCALE = 1.3;

export function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const change = useUndoStore((state) => selectUndoableChange(state, toast));
  return (
    <FadeInView style={styles.toast}>
      <Text
        weight="medium"
        color="onToast"
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={2}
        style={styles.message}
      >
        {toast.message}
      </Text>
      {change && <UndoButton toast={toast} change={change} />}
    </FadeInView>
  );
}

function UndoButton({ toast, change }: { toast: Toast; change: DiaryChange }) {
  const styles = useStyles();
  const submitWrite = useControlWrite();
  const write = createChangeWrite(invertChange(change), { action: 'undo', subject: toast.message });
  const isPending = useIsWritePending(write.recordKeys);
  return (
    <Pressable
      label="Undo"
      accessibilityHint={toast.message}
      disabled={isPending}
      aria-busy={isPending}
      onPress={() => submitWrite(write)}
      style={styles.action}
    >
      {isPending ? (
        <Spinner color="toastAccent" />
      ) : (
        <Text weight="semibold" color="toastAccent" maxScale={MAX_TEXT_SCALE}>
          Undo
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOAST_HEIGHT,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, marginRight: SPACING.xs },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.md },
}));
