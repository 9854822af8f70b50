import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { ServingSheet } from '@/components/entry/ServingSheet';
import { getInitialAmountInput, type AmountInput } from '@/domain/amounts/amountInput';
import { applyTypedAmount } from '@/domain/amounts/applyTypedAmount';
import { findUnit } from '@/domain/amounts/derivedUnits';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import { splitSearchText } from '@/domain/amounts/typedAmount';
import { usePickedFood } from '@/hooks/queries/foods';
import type { ServingPickerParams } from '@/hooks/ui/navigation';
import { useDestinationParams, usePrefersUnsalted } from '@/hooks/ui/useDestinationParams';

export default function ServingPickerRoute() {
  const params = useLocalSearchParams<ServingPickerParams>();
  const destination = useDestinationParams();
  const prefersUnsalted = usePrefersUnsalted(destination ?? {});
  const query = usePickedFood(params.foodId ?? '');

  if (!destination) return <NotFoundScreen subject="day" />;
  if (query.errorCount > 0)
    return <QueryFallbackScreen title="Add food" errorCount={query.errorCount} />;
  // The route is transparent, so the screen that opened it stays in view.
  if (query.data === undefined) return null;
  if (!query.data) return <NotFoundScreen subject="food" />;
  const { forms, lastEntry } = query.data;
  const usualAmount = getInitialAmountInput(
    forms,
    destination.into ? undefined : lastEntry,
    prefersUnsalted,
  );
  return (
    <ServingSheet
      forms={forms}
      initialAmount={parseAmountParams(forms, usualAmount, params) ?? usualAmount}
      destination={destination}
      barcode={params.barcode}
    />
  );
}

/** Returns null if the parameters have no amount, or one in a unit that the food lacks. */
function parseAmountParams(
  forms: FoodForms,
  usualAmount: AmountInput,
  { foodId, formId = foodId, unitText, quantityText, typedText }: ServingPickerParams,
): AmountInput | null {
  if (typedText) return applyTypedAmount(forms, usualAmount, splitSearchText(typedText));
  const unit = unitText && findUnit(forms[0].servings, unitText);
  if (!unit) return null;
  return { foodId: formId, unitText: unit.text, quantityText: quantityText ?? null, multiplier: 1 };
}
