import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';

import type { IconName } from './Icon';
import { MenuIcon } from './MenuRow';
import { Text } from './Text';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function CardHeading({ icon, title, subtitle }: CardHeadingProps) {
  const { showsIconTiles } = useTheme();
  return (
    <View style={styles.heading}>
      {showsIconTiles && <MenuIcon name={icon} />}
      <View style={styles.texts}>
        <Text role="heading" variant="amount">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
