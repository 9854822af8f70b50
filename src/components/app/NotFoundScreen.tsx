import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useGoBack } from '@/hooks/ui/useGoBack';

const NOT_FOUND_TEXTS = {
  page: { title: 'Page not found', message: 'This link doesn’t lead anywhere in Sodiary.' },
  day: { title: 'Day not found', message: 'The diary has today and the days before it.' },
  entry: { title: 'Entry not found', message: 'It may have been deleted.' },
  food: { title: 'Food not found', message: 'It may have been deleted.' },
};

export function NotFoundScreen({ subject }: { subject: keyof typeof NOT_FOUND_TEXTS }) {
  const goBack = useGoBack();
  return (
    <Screen header={<StackHeader title="Sodiary" />}>
      <ScreenScrollView>
        <EmptyState
          icon="compass-outline"
          {...NOT_FOUND_TEXTS[subject]}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
