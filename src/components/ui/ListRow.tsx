import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ListRowContentProps {
  title: ReactNode;
  /** Continues the title, in the style of the subtitle and on the line above it. */
  qualifiers?: string;
  subtitle?: ReactNode;
  /** Shown under the subtitle. */
  detail?: ReactNode;
  /** An icon tile. It is left out where the title needs the width. */
  leading?: ReactNode;
  /** An amount or a control. It moves under the title at large text. */
  trailing?: ReactNode;
  accessoryIcon?: IconName;
}

interface ListRowProps
  extends ListRowContentProps, Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  /** What a screen reader speaks for the whole row. Omit it if `trailing` is a control. */
  label?: string;
  onPress?(): void;
  role?: 'button' | 'link';
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** Shows a spinner in place of `trailing`, and ignores taps. */
  isBusy?: boolean;
}

export function ListRow({
  label,
  onPress,
  role,
  isDisabled = false,
  isBusy = false,
  style,
  accessibilityActions,
  onAccessibilityAction,
  ...content
}: ListRowProps) {
  if (!onPress || label === undefined) {
    return (
      <View accessible={label !== undefined} aria-label={label} style={[styles.row, style]}>
        <ListRowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable
      label={label}
      role={role}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={onAccessibilityAction}
      style={[styles.row, style]}
    >
      <ListRowContent
        {...content}
        trailing={isBusy ? <Spinner /> : content.trailing}
        isDisabled={isDisabled || isBusy}
      />
    </Pressable>
  );
}

function ListRowContent({
  title,
  qualifiers,
  subtitle,
  detail,
  leading,
  trailing,
  accessoryIcon,
  isDisabled = false,
}: ListRowContentProps & { isDisabled?: boolean }) {
  const { isLargeText, showsIconTiles } = useTheme();
  return (
    <>
      {showsIconTiles && leading}
      <View style={styles.texts}>
        <Text weight="medium" color={isDisabled ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {qualifiers ? `${qualifiers}\n` : null}
            {subtitle}
          </Text>
        )}
        {detail}
        {isLargeText && trailing}
      </View>
      {!isLargeText && trailing}
      {accessoryIcon && !isDisabled && <Icon name={accessoryIcon} size={18} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
