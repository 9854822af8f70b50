import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { MISREAD_MESSAGE, PRODUCT_ERROR_MESSAGE } from '@/components/scan/barcodeMessages';
import { InlineError } from '@/components/ui/InlineError';
import { MenuRow } from '@/components/ui/MenuRow';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { formatGtin } from '@/domain/barcode';
import type { Destination } from '@/domain/destination';
import { useBarcodeResult } from '@/hooks/queries/foods';
import { getBarcodeHref } from '@/hooks/ui/navigation';
import { listFoodForms } from '@/services/foodSearch';

/** A barcode that is typed in Search leads where its scan would. */
export function BarcodeResults({
  digits,
  destination,
}: {
  digits: string;
  destination: Destination;
}) {
  const { data: result, errorCount } = useBarcodeResult(digits);
  return (
    <ScreenScrollView>
      <SectionHeader title="Barcode" />
      {!result && errorCount === 0 && <Spinner />}
      <InlineReadError errorCount={errorCount} message={PRODUCT_ERROR_MESSAGE} />
      {result?.status === 'misread' && <InlineError message={MISREAD_MESSAGE} attemptCount={1} />}
      {result && result.status !== 'misread' && (
        <RowGroup>
          <MenuRow
            icon="barcode-outline"
            title={
              result.status === 'found'
                ? listFoodForms(result.food)[0].name
                : 'Barcode not found — add it from its label'
            }
            subtitle={formatGtin(result.gtin)}
            onPress={() => {
              Keyboard.dismiss();
              router.navigate(getBarcodeHref(result, destination));
            }}
          />
        </RowGroup>
      )}
    </ScreenScrollView>
  );
}
