import { formatSize } from '@/domain/amountText';
import type { BundledFood, Serving } from '@/domain/bundledFood';
import type { FoodKind } from '@/domain/entry';
import type { FoodCategory } from '@/domain/foodCategory';
import { calculateProductServingMg, formatProductName, type Product } from '@/domain/product';
import { createDishUnit } from '@/domain/recipe';
import type { UserFood } from '@/domain/userFood';

import type { FoodUnit } from './amount';
import { createUnit } from './derivedUnits';
import { appendSize, parseUnitText } from './unitText';

/** The one shape in which every kind of food is logged. */
export interface LoggableFood {
  id: string;
  source: 'bundled' | 'user';
  foodKind?: FoodKind;
  name: string;
  category: FoodCategory | null;
  /** The default serving comes first. */
  servings: [FoodUnit, ...FoodUnit[]];
  defaultQuantity?: number;
  /** Set when the servings are those of another record: the food's other salt form. */
  servingFoodRef?: string;
  /** Set for the two forms of a food that USDA has with and without cooking salt. */
  saltForm?: 'salted' | 'unsalted';
  hasAddedSalt?: boolean;
  /** Set for a packaged food. */
  product?: Product;
}

/** The food that was opened, then its other salt form if it has one. Both have the same servings. */
export type FoodForms = [LoggableFood] | [LoggableFood, LoggableFood];

const UNSALTED_SUFFIX = ', no salt added';

export function toLoggableUserFood(food: UserFood): LoggableFood {
  const { id, name, category, servingText, servingGrams, sodiumMgPerServing, recipe } = food;
  const serving = createUnit(
    servingText,
    recipe ? createDishUnit(recipe.ingredients).sodiumMg / recipe.servingCount : sodiumMgPerServing,
  );
  const identity = { id, name, category, source: 'user', foodKind: recipe && 'recipe' } as const;
  if (servingGrams === undefined) return { ...identity, servings: [serving] };

  const weighedServing = { ...serving, size: servingGrams };
  if (serving.size !== null && parseUnitText(servingText).sizeUnit === 'ml') {
    return {
      ...identity,
      servings: [serving, { ...weighedServing, text: `${formatSize(servingGrams)} g` }],
    };
  }
  const text = serving.size === null ? appendSize(servingText, servingGrams, 'g') : servingText;
  return { ...identity, servings: [{ ...weighedServing, text }] };
}

export function toLoggableProduct(product: Product): LoggableFood {
  const { id, category, servingText, servingSize } = product;
  const serving = {
    text: servingText,
    size: servingSize,
    sodiumMg: calculateProductServingMg(product),
  };
  return {
    id,
    category,
    product,
    source: 'bundled',
    foodKind: 'product',
    name: formatProductName(product),
    servings: [serving],
  };
}

export function toLoggableBundledFood(food: BundledFood): LoggableFood {
  const toUnit = ({ servingText, servingGrams }: Serving): FoodUnit => ({
    text: servingText,
    size: servingGrams,
    sodiumMg: (food.sodiumMgPer100g * servingGrams) / 100,
  });
  const { id, name, category, hasAddedSalt, defaultQuantity } = food;
  return {
    id,
    name,
    category,
    hasAddedSalt,
    defaultQuantity,
    source: 'bundled',
    servings: [toUnit(food), ...food.alternateServings.map(toUnit)],
  };
}

/** `otherRecord` is the other record of the salt pair of `record`. It supplies only its id and value. */
export function listBundledForms(
  record: BundledFood,
  otherRecord: BundledFood | undefined,
): FoodForms {
  const food = toLoggableBundledFood(record);
  if (!otherRecord) return [food];
  const isSalted = record.unsaltedFdcId !== undefined;
  const otherFood = toLoggableBundledFood({
    ...record,
    sodiumMgPer100g: otherRecord.sodiumMgPer100g,
  });
  return [
    { ...food, saltForm: isSalted ? 'salted' : 'unsalted' },
    {
      ...otherFood,
      id: otherRecord.id,
      servingFoodRef: record.id,
      name: isSalted ? record.name + UNSALTED_SUFFIX : otherRecord.name,
      saltForm: isSalted ? 'unsalted' : 'salted',
    },
  ];
}
