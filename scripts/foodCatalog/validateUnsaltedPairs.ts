import type { BundledFood } from '@/domain/bundledFood';

import { SEASONED_PAIRS, type UnsaltedPair } from './unsaltedPairs';

/** Meat and leafy greens hold up to about 130 mg per 100 g of their own. */
const MAX_UNSALTED_MG_PER_100_GRAMS = 135;
const SALTED_OR_UNCOOKED_NAME = /\b(with (added )?salt|added solution|canned|raw|unprepared)\b/i;
const PREPARATION_WORDS =
  /\b(added|and|baked|boiled|broiled|cooked|eaten|fat|fresh|frozen|grilled|lean|only|regular|roasted|salt|skin|water|with|without)\b/g;

/** Returns the start of each word that names the food, so that "oats" equals "oatmeal". */
function listFoodWords({ name }: BundledFood): string[] {
  const words =
    name
      .toLowerCase()
      .replace(PREPARATION_WORDS, '')
      .match(/[a-z]{3,}/g) ?? [];
  return words.map((word) => word.slice(0, 3));
}

function findPairProblem(salted?: BundledFood, unsalted?: BundledFood): string | null {
  if (!salted || !unsalted) return 'both records must be in the catalog';
  const isSeasoned = SEASONED_PAIRS.some(([fdcId]) => fdcId === salted.fdcId);
  if (!salted.hasAddedSalt && !isSeasoned)
    return 'the recipe of the salted record lists no table salt';
  if (unsalted.hasAddedSalt || SALTED_OR_UNCOOKED_NAME.test(unsalted.name)) {
    return `"${unsalted.name}" is salted or uncooked`;
  }
  if (salted.category !== unsalted.category) return 'the records are in different categories';
  if (!listFoodWords(salted).some((word) => listFoodWords(unsalted).includes(word))) {
    return `"${salted.name}" and "${unsalted.name}" name different foods`;
  }
  const maxMg = Math.min(salted.sodiumMgPer100g, MAX_UNSALTED_MG_PER_100_GRAMS);
  if (unsalted.sodiumMgPer100g >= maxMg) {
    return `the unsalted record must have under ${Math.round(maxMg)} mg per 100 g`;
  }
  return null;
}

export function validateUnsaltedPairs(pairs: UnsaltedPair[], foods: BundledFood[]): void {
  const foodByFdcId = new Map(foods.map((food) => [food.fdcId, food]));
  const problems = pairs.flatMap(([saltedFdcId, unsaltedFdcId], pairIndex) => {
    const isRepeated = pairs.findIndex(([fdcId]) => fdcId === saltedFdcId) !== pairIndex;
    const problem = isRepeated
      ? 'the salted record is listed twice'
      : findPairProblem(foodByFdcId.get(saltedFdcId), foodByFdcId.get(unsaltedFdcId));
    return problem ? [`Unsalted pair [${saltedFdcId}, ${unsaltedFdcId}]: ${problem}`] : [];
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
