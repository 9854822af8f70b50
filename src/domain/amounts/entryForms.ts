import type { FoodEntryDraft } from '@/domain/entry';

import { calculateAmountMg, type FoodUnit } from './amount';
import { createUnit } from './derivedUnits';
import type { FoodForms, LoggableFood } from './loggableFood';

/**
 * Returns the forms in which `entry` can be edited. Its own serving keeps the value that was logged.
 * `currentForms`, if the food still exists, adds its other servings and its other salt form.
 */
export function listEntryForms(entry: FoodEntryDraft, currentForms: FoodForms | null): FoodForms {
  const currentFood = currentForms?.find(({ id }) => id === entry.foodRef);
  const otherFood = currentFood && currentForms?.find((form) => form !== currentFood);
  const unit = getEntryUnit(entry, currentFood);
  const food: LoggableFood = {
    ...currentFood,
    id: entry.foodRef,
    source: entry.source,
    foodKind: entry.foodKind,
    name: entry.nameSnapshot,
    category: entry.categorySnapshot,
    servings: prependServing(unit, currentFood?.servings ?? []),
  };
  if (!otherFood || unit.size === null) return [food];

  const [{ sodiumMg, size }] = otherFood.servings;
  const otherUnit = { ...unit, sodiumMg: (sodiumMg * unit.size) / size! };
  return [food, { ...otherFood, servings: prependServing(otherUnit, otherFood.servings) }];
}

/** Prefers the food's unrounded value, if it still rounds to the entry's. */
function getEntryUnit(entry: FoodEntryDraft, currentFood: LoggableFood | undefined): FoodUnit {
  if (entry.amount) return entry.amount.unit;
  const unit = createUnit(entry.servingTextSnapshot ?? '1 serving', entry.baseMg);
  const currentUnit = currentFood?.servings.find(({ text }) => text === unit.text);
  const isUnchanged =
    currentUnit && calculateAmountMg({ quantity: 1, unit: currentUnit }) === entry.baseMg;
  return isUnchanged ? currentUnit : unit;
}

function prependServing(unit: FoodUnit, servings: FoodUnit[]): LoggableFood['servings'] {
  return [unit, ...servings.filter(({ text }) => text !== unit.text)];
}
