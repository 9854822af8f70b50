import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { useGoBack } from '@/hooks/ui/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

const MAX_SUBTITLE_SCALE = 1.4;

export function TabHeader({ title, subtitle, trailing }: HeaderProps) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        <Subtitle text={subtitle} />
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

export function StackHeader({ title, subtitle, trailing }: HeaderProps) {
  const goBack = useGoBack();
  return (
    <View style={[styles.header, styles.stackHeader]}>
      <IconButton label="Back" icon="chevron-back" size={26} onPress={goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxScale={1.25}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
      </View>
      {trailing}
    </View>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: SPACING.xs,
  },
  tabHeader: { paddingLeft: SCREEN_PADDING + SPACING.xs, paddingRight: SCREEN_PADDING },
  stackHeader: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  titles: { flex: 1 },
});
