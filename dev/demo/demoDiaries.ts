import type { DiarySnapshot } from '@/domain/diarySnapshot';

import { buildDemoDiary } from './buildDemoDiary';
import { DEMO_USER_FOODS } from './demoFoods';
import { createMeal, EVERYDAY_ENTRY_COUNT } from './demoMeals';
import {
  addTodayMeal,
  createAtLeastPlan,
  createUnderPlan,
  createUninterruptedPlan,
} from './demoPlans';
import { createExtremesPlan } from './extremesPlan';
import { createManyUserFoods } from './manyFoods';

export const DEMO_DIARY_NAMES = [
  'under',
  'under-exceeded',
  'at-least',
  'at-least-reached',
  'no-target',
  'ten-years',
  'many-foods',
  'extremes',
  'first-week',
  'empty-yesterday',
] as const;

export type DemoDiaryName = (typeof DEMO_DIARY_NAMES)[number];

const TEN_YEARS_DAY_COUNT = 3650;

/** The same `name` and `now` always give the same diary. No entry is later than `now`. */
export function createDemoDiary(name: DemoDiaryName, now: Date): DiarySnapshot {
  switch (name) {
    case 'under':
      return buildDemoDiary(createUnderPlan(), now);
    case 'under-exceeded': {
      const meal = createMeal(13, 0, ['chickenSoup', 'pretzels']);
      return buildDemoDiary(addTodayMeal(createUnderPlan(), meal), now);
    }
    case 'at-least':
      return buildDemoDiary(createAtLeastPlan(), now);
    case 'at-least-reached': {
      const meal = createMeal(13, 0, ['broth', ['pretzels', 2]]);
      return buildDemoDiary(addTodayMeal(createAtLeastPlan(), meal), now);
    }
    case 'no-target': {
      const diary = buildDemoDiary({ ...createUnderPlan(), targets: [] }, now);
      return { ...diary, settings: { ...diary.settings, isTargetBannerDismissed: true } };
    }
    case 'empty-yesterday': {
      const plan = createUnderPlan();
      return buildDemoDiary(
        {
          ...plan,
          todayMeals: plan.todayMeals.slice(0, 2),
          getPastMeals: (age, random) => (age === 1 ? [] : plan.getPastMeals(age, random)),
        },
        now,
      );
    }
    case 'ten-years':
      return createUninterruptedDiary(TEN_YEARS_DAY_COUNT, now);
    case 'many-foods': {
      const diary = createUninterruptedDiary(TEN_YEARS_DAY_COUNT, now);
      return { ...diary, userFoods: [...diary.userFoods, ...createManyUserFoods()] };
    }
    case 'extremes':
      return buildDemoDiary(createExtremesPlan(), now);
    case 'first-week': {
      const diary = buildDemoDiary({ ...createUninterruptedPlan(2), targets: [] }, now);
      return { ...diary, userFoods: DEMO_USER_FOODS };
    }
  }
}

/** Returns exactly ten entries for each of `dayCount` days, counted back from today's lunch. */
export function createUninterruptedDiary(dayCount: number, now: Date): DiarySnapshot {
  const diary = buildDemoDiary(createUninterruptedPlan(dayCount), now);
  return { ...diary, entries: diary.entries.slice(-dayCount * EVERYDAY_ENTRY_COUNT) };
}
