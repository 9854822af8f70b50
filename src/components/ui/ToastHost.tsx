import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import { hideToast, runToastAction, useToastStore } from '@/stores/toastStore';

import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

const MAX_TEXT_SCALE = 1.5;

/** Shows the current toast. The focused screen or sheet renders it, so nothing can cover it. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { colors } = useTheme();
  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.fade)}
      style={[
        styles.toast,
        { backgroundColor: colors.toast, boxShadow: `0 4px 16px ${colors.shadow}` },
      ]}
    >
      <Text
        weight="medium"
        color="onToast"
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={toast.isError ? undefined : 2}
        style={styles.message}
      >
        {toast.message}
      </Text>
      {toast.action && (
        <Pressable label={toast.action.label} onPress={runToastAction} style={styles.action}>
          <Text weight="semibold" color="toastAccent" maxScale={MAX_TEXT_SCALE}>
            {toast.action.label}
          </Text>
        </Pressable>
      )}
      {toast.isError && (
        <IconButton label="Dismiss" icon="close" size={20} color="onToast" onPress={hideToast} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    marginHorizontal: SCREEN_PADDING,
    marginVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, marginVertical: SPACING.sm, marginRight: SPACING.xs },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
