import { router } from 'expo-router';
import { Platform } from 'react-native';

import { DATA_SOURCE_LINKS, LICENCE_LINKS } from '@/components/about/aboutLinks';
import { AppIdentity } from '@/components/about/AppIdentity';
import { LinkGroup } from '@/components/about/LinkGroup';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { VerticalStack } from '@/components/ui/VerticalStack';
import productData from '@/data/productData.json';
import { MEDICAL_DISCLAIMER, USDA_CITATION } from '@/domain/notices';
import { loadFoodCatalog } from '@/services/foodSearch';

export default function AboutRoute() {
  return (
    <Screen header={<StackHeader title="About" />}>
      <ScreenScrollView>
        <VerticalStack>
          <AppIdentity />
          <Card>
            <CardHeading icon="medkit-outline" title="Not medical advice" />
            <Text color="textMuted">{MEDICAL_DISCLAIMER}</Text>
          </Card>
          <Card>
            <CardHeading icon="lock-closed-outline" title="Your diary stays here" />
            <Text color="textMuted">
              Your entries, foods, notes, targets and settings are stored only on this phone. There
              is no account, server, advertising or tracking, and the diary is not in iCloud or
              Google backups. To move to a new phone, use a backup file from Settings.
              {Platform.OS === 'android' &&
                ' From Android 12, a direct transfer by cable or Wi-Fi can carry your diary too.'}
            </Text>
          </Card>
          <RowGroup>
            <MenuRow
              icon="shield-checkmark-outline"
              title="Privacy policy"
              onPress={() => router.navigate('/privacy')}
            />
          </RowGroup>
          <Card>
            <CardHeading icon="library-outline" title="Food data" />
            <Text color="textMuted">{`${USDA_CITATION} Public domain (CC0 1.0).`}</Text>
            <KeyValueRow name="Data version" value={loadFoodCatalog().dataVersion} />
            <KeyValueRow name="Packaged foods" value={productData.dataVersion} />
          </Card>
        </VerticalStack>
        <SectionHeader title="Sources" />
        <LinkGroup links={DATA_SOURCE_LINKS} />
        <SectionHeader title="Font and icon licences" />
        <LinkGroup links={LICENCE_LINKS} />
      </ScreenScrollView>
    </Screen>
  );
}
