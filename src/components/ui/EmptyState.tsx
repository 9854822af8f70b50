import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook, useTheme } from '@/contexts/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  /** An icon name, or an icon from another set. */
  icon: IconName | Exclude<ReactNode, string>;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export const EMPTY_STATE_ICON_SIZE = 28;

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.container}>
      {!isLargeText && (
        <View style={styles.badge}>
          {typeof icon === 'string' ? (
            <Icon name={icon as IconName} size={EMPTY_STATE_ICON_SIZE} color="accent" />
          ) : (
            icon
          )}
        </View>
      )}
      <Text role="heading" variant="amount" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xxl,
  },
  badge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
}));
