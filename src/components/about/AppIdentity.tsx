import Constants from 'expo-constants';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';

import appIcon from '../../../assets/icon.png';

export function AppIdentity() {
  return (
    <View style={styles.identity}>
      <Image source={appIcon} aria-hidden style={styles.icon} />
      <Text variant="title">Sodiary</Text>
      <Text variant="secondary" color="textMuted" align="center">
        {`Version ${Constants.expoConfig?.version}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.sm },
  icon: { width: 72, height: 72, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});
