import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { ServingSheet } from '@/components/entry/ServingSheet';
import { getInitialAmountInput } from '@/domain/amounts/amountInput';
import { findUnit } from '@/domain/amounts/derivedUnits';
import { usePickedFood } from '@/hooks/queries/foods';
import type { ServingPickerParams } from '@/hooks/ui/navigation';
import { useDestinationParams, usePrefersUnsalted } from '@/hooks/ui/useDestinationParams';

export default function ServingPickerRoute() {
  const {
    foodId = '',
    barcode,
    formId,
    unitText,
    quantityText = null,
  } = useLocalSearchParams<ServingPickerParams>();
  const destination = useDestinationParams();
  const prefersUnsalted = usePrefersUnsalted(destination ?? {});
  const query = usePickedFood(foodId);

  if (!destination) return <NotFoundScreen subject="day" />;
  if (query.errorCount > 0)
    return <QueryFallbackScreen title="Add food" errorCount={query.errorCount} />;
  // The route is transparent, so the screen that opened it stays in view.
  if (query.data === undefined) return null;
  if (!query.data) return <NotFoundScreen subject="food" />;
  const { forms, lastEntry } = query.data;
  // A quantity has no meaning if an edit has removed its unit.
  const unit = unitText && findUnit(forms[0].servings, unitText);
  return (
    <ServingSheet
      forms={forms}
      initialAmount={
        unit
          ? { foodId: formId ?? foodId, unitText: unit.text, quantityText, multiplier: 1 }
          : getInitialAmountInput(forms, destination.into ? undefined : lastEntry, prefersUnsalted)
      }
      destination={destination}
      barcode={barcode}
    />
  );
}
