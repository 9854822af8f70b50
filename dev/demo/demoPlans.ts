import type { DemoPlan } from './buildDemoDiary';
import {
  createMeal,
  EVERYDAY_MENU,
  HIGH_SODIUM_MENU,
  pickMeals,
  pickMealsNearTotal,
  VARIED_MENU,
  type Meal,
  type MealOptions,
} from './demoMeals';

const TREND_DAY_COUNT = 104;
const DAILY_SPREAD_MG = 900;
/** Ages that are a multiple of this are left unlogged. */
const UNLOGGED_DAY_INTERVAL = 13;

/** Only breakfast is logged on these days, and only the first of them is marked. */
const PARTIAL_DAY_AGES = [5, 9];
const DAY_NOTES = [
  { age: 5, isPartial: true, text: 'Away from home, and logged only breakfast.' },
  { age: 2, isPartial: false, text: 'Lunch was at a restaurant, so it is an estimate.' },
];

/** Returns past days whose totals scatter around a line from `firstMg` to `lastMg`. */
function createTrend(menu: MealOptions[], firstMg: number, lastMg: number) {
  const getPastMeals: DemoPlan['getPastMeals'] = (age, random) => {
    if (PARTIAL_DAY_AGES.includes(age)) return [createMeal(7, 40, ['coffee', 'oatmeal'])];
    if (age % UNLOGGED_DAY_INTERVAL === 0 && age !== TREND_DAY_COUNT) return [];
    const trendMg = lastMg + ((firstMg - lastMg) * age) / TREND_DAY_COUNT;
    const totalMg = trendMg + (random.getFraction() - 0.5) * DAILY_SPREAD_MG;
    return pickMealsNearTotal(menu, totalMg, random);
  };
  return { pastDayCount: TREND_DAY_COUNT, getPastMeals, dayNotes: DAY_NOTES, lastBackupAge: 12 };
}

function createEverydayTodayMeals(): Meal[] {
  return [
    createMeal(7, 40, ['coffee', 'oatmeal']),
    createMeal(10, 15, ['yogurt']),
    createMeal(12, 35, [['pickle', 0.5], 'turkeySandwich']),
  ];
}

export function createUnderPlan(): DemoPlan {
  return {
    ...createTrend(VARIED_MENU, 2500, 1700),
    todayMeals: createEverydayTodayMeals(),
    targets: [
      { age: 96, mode: 'under', valueMg: 2300 },
      { age: 40, mode: 'under', valueMg: 2000 },
    ],
  };
}

export function createAtLeastPlan(): DemoPlan {
  return {
    ...createTrend(HIGH_SODIUM_MENU, 3600, 4300),
    todayMeals: [
      createMeal(7, 25, ['bagel', ['creamCheese', 2]]),
      createMeal(9, 30, ['electrolytes']),
      createMeal(12, 20, ['turkeySandwich', 'saltTablet']),
    ],
    targets: [{ age: TREND_DAY_COUNT, mode: 'atLeast', valueMg: 4000 }],
  };
}

/** Every past day has the same number of entries, and none is in a backup. */
export function createUninterruptedPlan(pastDayCount: number): DemoPlan {
  return {
    pastDayCount,
    getPastMeals: (_, random) => pickMeals(EVERYDAY_MENU, random),
    todayMeals: createEverydayTodayMeals(),
    targets: [{ age: pastDayCount, mode: 'under', valueMg: 2300 }],
  };
}

export function addTodayMeal(plan: DemoPlan, meal: Meal): DemoPlan {
  return { ...plan, todayMeals: [...plan.todayMeals, meal] };
}
