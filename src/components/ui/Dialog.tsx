import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { FadeInView } from './FadeInView';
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
      <FadeInView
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
      </FadeInView>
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
