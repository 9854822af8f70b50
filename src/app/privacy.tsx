import { PRIVACY_POLICY_SECTIONS } from '@/components/about/privacyPolicy';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { VerticalStack } from '@/components/ui/VerticalStack';

export default function PrivacyRoute() {
  return (
    <Screen header={<StackHeader title="Privacy policy" />}>
      <ScreenScrollView>
        <VerticalStack>
          {PRIVACY_POLICY_SECTIONS.map(({ title, text }) => (
            <Card key={title}>
              <Text role="heading" variant="amount">
                {title}
              </Text>
              <Text color="textMuted">{text}</Text>
            </Card>
          ))}
        </VerticalStack>
      </ScreenScrollView>
    </Screen>
  );
}
