import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '@/constants/motion';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** A modal card. It is open while it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.fade)}
        onAccessibilityEscape={onDismiss}
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.card}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.backdrop,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 342,
    marginVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
}));
