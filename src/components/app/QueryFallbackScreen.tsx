import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';

interface QueryFallbackScreenProps {
  title: string;
  errorCount: number;
}

/** A stack screen whose record has not been read. */
export function QueryFallbackScreen({ title, errorCount }: QueryFallbackScreenProps) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback errorCount={errorCount} />
    </Screen>
  );
}
