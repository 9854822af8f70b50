import { sumEntryMg, type EntryDraft } from '@/domain/entry';

import { createPortionDraft, type Portion } from './demoFoods';
import type { Random } from './random';

export interface Meal {
  minuteOfDay: number;
  drafts: EntryDraft[];
}

/** One meal of the day and the dishes that it is chosen from. */
export interface MealOptions {
  earliestHour: number;
  dishes: Portion[][];
}

/** Every dish of one meal has as many portions as the others, so a day has this many entries. */
export const EVERYDAY_ENTRY_COUNT = 10;

export const EVERYDAY_MENU: MealOptions[] = [
  {
    earliestHour: 7,
    dishes: [
      ['oatmeal', 'banana', 'coffee'],
      ['oatmeal', ['blueberries', 0.5], 'tea'],
      ['yogurt', ['granola', 0.5], 'coffee'],
      [['egg', 2], 'toast', 'coffee'],
      [['cereal', '40', '1 g'], ['milk', '150', '1 g'], 'coffee'],
      [['toast', 2], 'peanutButter', 'milk'],
      ['bagel', ['creamCheese', 2], 'coffee'],
      [['egg', 2], ['bacon', 2], 'coffee'],
    ],
  },
  {
    earliestHour: 12,
    dishes: [
      ['turkeySandwich', 'carrots', 'apple'],
      ['tunaSandwich', 'orange', 'tea'],
      ['hamSandwich', 'pickle', 'apple'],
      ['chickenSoup', 'saltines', 'orange'],
      ['lentilSoup', 'whiteBread', 'apple'],
      ['homeSoup', ['whiteBread', 2], 'orange'],
      [['greens', 2], ['chickenBreast', 0.5], 'italianDressing'],
      ['hummus', ['whiteBread', 2], 'carrots'],
    ],
  },
  {
    earliestHour: 15,
    dishes: [
      ['almonds'],
      ['apple'],
      ['yogurt'],
      ['cookie'],
      ['pretzels'],
      [['cheddar', '40', '1 g']],
    ],
  },
  {
    earliestHour: 18,
    dishes: [
      ['salmon', ['rice', 0.5], 'broccoli'],
      ['chickenBreast', ['bakedPotato', 0.5], 'greens'],
      ['pasta', 'greens', 'italianDressing'],
      [['pasta', 2], 'broccoli', 'tea'],
      ['chili', 'cheddar', 'tortillaChips'],
      ['burritoBowl', 'guacamole', 'tortillaChips'],
      ['loMein', 'broccoli', 'tea'],
    ],
  },
];

export const VARIED_MENU: MealOptions[] = [
  ...EVERYDAY_MENU,
  { earliestHour: 21, dishes: [[], [], ['tea'], ['cookie', 'milk']] },
];

export const HIGH_SODIUM_MENU: MealOptions[] = [
  ...VARIED_MENU,
  { earliestHour: 9, dishes: [['electrolytes'], [['saltTablet', 2]]] },
  { earliestHour: 20, dishes: [['saltTablet'], [['saltTablet', 2]], ['broth']] },
];

const CANDIDATE_DAY_COUNT = 12;
const MEAL_WINDOW_MINUTES = 75;

export function createMeal(hour: number, minute: number, portions: Portion[]): Meal {
  return { minuteOfDay: hour * 60 + minute, drafts: portions.map(createPortionDraft) };
}

export function calculateMealsSodiumMg(meals: Meal[]): number {
  return sumEntryMg(meals.flatMap((meal) => meal.drafts));
}

export function pickMeals(menu: MealOptions[], random: Random): Meal[] {
  return menu.map(({ earliestHour, dishes }) => {
    const minute = Math.floor(random.getFraction() * MEAL_WINDOW_MINUTES);
    return createMeal(earliestHour, minute, random.pickItem(dishes));
  });
}

/** Returns the one of several random days whose total is nearest to `totalMg`. */
export function pickMealsNearTotal(menu: MealOptions[], totalMg: number, random: Random): Meal[] {
  const getDistance = (meals: Meal[]) => Math.abs(calculateMealsSodiumMg(meals) - totalMg);
  return Array.from({ length: CANDIDATE_DAY_COUNT }, () => pickMeals(menu, random)).reduce(
    (nearest, meals) => (getDistance(meals) < getDistance(nearest) ? meals : nearest),
  );
}
