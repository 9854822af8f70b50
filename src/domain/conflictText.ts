import { toLoggableUserFood } from './amounts/loggableFood';
import { formatCount, formatMg } from './amountText';
import { formatGtin } from './barcode';
import { formatDate, formatTimeOfDay } from './dateText';
import { PARTIAL_DAY_LABEL } from './dayNote';
import type { Conflict, MergeSummary } from './diaryMerge';
import { formatServing, type Entry } from './entry';
import { getEntryTime } from './entryTime';
import { formatTarget } from './targetText';
import type { UserFood } from './userFood';

export interface ConflictDescription extends Conflict<string> {
  title: string;
}

export function describeConflicts(
  { targets, entries, userFoods, dayNotes }: MergeSummary['conflicts'],
  uses24HourClock: boolean,
): ConflictDescription[] {
  const listEntryParts = (entry: Entry) => [
    entry.nameSnapshot,
    formatMg(entry.sodiumMg),
    formatServing(entry),
    formatDate(entry.date, 'monthDayYear'),
    formatTimeOfDay(getEntryTime(entry.loggedAt).time, uses24HourClock),
  ];
  const listFoodParts = (food: UserFood) => [
    food.name,
    formatMg(food.sodiumMgPerServing),
    toLoggableUserFood(food).servings[0].text,
    food.category ?? 'No category',
    food.recipe ? formatCount(food.recipe.ingredients.length, 'ingredient') : 'no ingredients',
    food.barcode ? `barcode ${formatGtin(food.barcode)}` : 'no barcode',
  ];

  return [
    ...targets.map((conflict) =>
      describeConflict(
        `Target from ${formatDate(conflict.file.effectiveFrom, 'monthDayYear')}`,
        conflict,
        (target) => [formatTarget(target)],
      ),
    ),
    ...entries.map((conflict) =>
      describeConflict(
        `${conflict.device.nameSnapshot}, ${formatDate(conflict.device.date, 'monthDayYear')}`,
        conflict,
        listEntryParts,
      ),
    ),
    ...userFoods.map((conflict) =>
      describeConflict(`${conflict.device.name}, in My Foods`, conflict, listFoodParts),
    ),
    ...dayNotes.map((conflict) =>
      describeConflict(
        `Note, ${formatDate(conflict.device.date, 'monthDayYear')}`,
        conflict,
        ({ isPartial, text }) => [
          isPartial ? PARTIAL_DAY_LABEL : 'Fully logged',
          text || 'no note',
        ],
      ),
    ),
  ];
}

/** Shows only the parts that differ. */
function describeConflict<Value>(
  title: string,
  { device, file }: Conflict<Value>,
  listParts: (value: Value) => (string | null)[],
): ConflictDescription {
  const formatSide = (value: Value, otherValue: Value) => {
    const otherParts = listParts(otherValue);
    return (
      listParts(value)
        .filter((part, index) => part && part !== otherParts[index])
        .join(', ') || 'other details'
    );
  };
  return { title, device: formatSide(device, file), file: formatSide(file, device) };
}
