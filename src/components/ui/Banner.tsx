import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  message: string;
  dismissLabel: string;
  onPress(): void;
  onDismiss(): void;
  isDismissing: boolean;
  isQuiet?: boolean;
}

export function Banner({
  icon,
  message,
  dismissLabel,
  onPress,
  onDismiss,
  isDismissing,
  isQuiet = false,
}: BannerProps) {
  const styles = useStyles();
  const color = isQuiet ? 'textMuted' : 'accent';
  return (
    <View style={[styles.banner, isQuiet && styles.quietBanner]}>
      <Pressable label={message} onPress={onPress} style={styles.link}>
        <Icon name={icon} color={color} />
        <Text weight={isQuiet ? 'medium' : 'semibold'} color={color} style={styles.message}>
          {message}
        </Text>
      </Pressable>
      <IconButton
        label={dismissLabel}
        icon="close"
        size={20}
        color={color}
        isBusy={isDismissing}
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accentTint,
  },
  quietBanner: { backgroundColor: colors.surfaceRaised },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
}));
