import { createServingDraft } from '@/domain/amounts/amountInput';
import { toLoggableBundledFood } from '@/domain/amounts/loggableFood';
import { createQuickAddDraft, type EntryDraft } from '@/domain/entry';
import { loadFoodCatalog } from '@/services/foodSearch';

import type { DemoPlan } from './buildDemoDiary';
import { calculateMealsSodiumMg, createMeal, EVERYDAY_MENU, pickMeals } from './demoMeals';

const TODAY_TOTAL_MG = 12_345;

export function createExtremesPlan(): DemoPlan {
  const longTextMeals = [
    { minuteOfDay: 8 * 60, drafts: createLongestDrafts() },
    createMeal(12, 10, [['longName', 2]]),
  ];
  const remainingMg = TODAY_TOTAL_MG - calculateMealsSodiumMg(longTextMeals);
  return {
    pastDayCount: 84,
    getPastMeals(age, random) {
      // Any 13 consecutive days contain a whole week, whichever day the week starts on.
      if (age >= 15 && age <= 27) return [];
      if (age >= 35 && age <= 47) return [createMeal(10, 0, ['apple', 'banana'])];
      if (age >= 48 && age <= 69) return [];
      return [...pickMeals(EVERYDAY_MENU, random), ...(age % 3 === 0 ? [] : longTextMeals)];
    },
    todayMeals: [
      ...longTextMeals,
      { minuteOfDay: 13 * 60, drafts: [createQuickAddDraft('Restaurant meal', remainingMg)] },
    ],
    targets: [
      { age: 84, mode: 'atLeast', valueMg: 20_000 },
      { age: 44, mode: 'under', valueMg: 100 },
      { age: 30, mode: 'none', valueMg: null },
      { age: 10, mode: 'under', valueMg: 10_000 },
    ],
    lastBackupAge: 3,
  };
}

/** Returns the catalog's longest name and its longest serving text. */
function createLongestDrafts(): EntryDraft[] {
  const drafts = loadFoodCatalog()
    .foods.map(toLoggableBundledFood)
    .flatMap((food) => food.servings.map((serving) => createServingDraft(food, serving, 0.5)));
  return (['nameSnapshot', 'servingTextSnapshot'] as const).map((field) =>
    drafts.reduce((longest, draft) =>
      draft[field]!.length > longest[field]!.length ? draft : longest,
    ),
  );
}
