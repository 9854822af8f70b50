import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useToastStore } from '@/stores/toastStore';

import { FailedWriteList } from './FailedWriteList';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TOAST_HEIGHT, ToastView } from './ToastView';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Hides the status toast, whose Undo could remove the record that the form edits. */
  isForm?: boolean;
}

const MAX_SUBTITLE_SCALE = 1.4;

export function TabHeader({ title, subtitle, trailing }: HeaderProps) {
  return (
    <HeaderLayout trailing={trailing} style={styles.tabHeader}>
      <Subtitle text={subtitle} />
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
    </HeaderLayout>
  );
}

export function StackHeader({ title, subtitle, trailing, isForm }: HeaderProps) {
  const goBack = useGoBack();
  return (
    <HeaderLayout
      leading={<IconButton label="Back" icon="chevron-back" size={26} onPress={goBack} />}
      trailing={trailing}
      isForm={isForm}
      style={styles.stackHeader}
    >
      <Text role="heading" variant="title" maxScale={1.25}>
        {title}
      </Text>
      <Subtitle text={subtitle} />
    </HeaderLayout>
  );
}

interface HeaderLayoutProps extends Pick<HeaderProps, 'trailing' | 'isForm'> {
  leading?: ReactNode;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A toast lies over the title, the one area of every screen that has no control, so it neither
 * covers nor moves one. A toast that does not fit there, and each failed write, gets a row below.
 */
function HeaderLayout({ leading, trailing, isForm = false, style, children }: HeaderLayoutProps) {
  const isFocused = useIsFocused();
  const { showsIconTiles } = useTheme();
  const deletionToast = useToastStore((state) => (isFocused ? state.deletion : null));
  const statusToast = useToastStore((state) => (isFocused && !isForm ? state.status : null));
  const toasts = [deletionToast, statusToast].filter((toast) => toast !== null);
  const isTitleWideEnough = showsIconTiles || !leading || !trailing;
  const titleToast = isTitleWideEnough ? toasts[0] : undefined;

  return (
    <>
      <View style={[styles.header, style]}>
        {leading}
        <View style={styles.titles}>
          {children}
          {titleToast && (
            <View style={styles.titleToast}>
              <ToastView toast={titleToast} />
            </View>
          )}
        </View>
        {trailing}
      </View>
      {toasts
        .filter((toast) => toast !== titleToast)
        .map((toast) => (
          <View key={toast.slot} style={styles.rowToast}>
            <ToastView toast={toast} />
          </View>
        ))}
      {isFocused && !isForm && <FailedWriteList />}
    </>
  );
}

function Subtitle({ text }: { text?: string }) {
  if (text === undefined) return null;
  return (
    <Text variant="secondary" weight="medium" color="textMuted" maxScale={MAX_SUBTITLE_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  tabHeader: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  stackHeader: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOAST_HEIGHT,
    paddingHorizontal: SPACING.xs,
  },
  titleToast: { position: 'absolute', inset: 0 },
  rowToast: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
