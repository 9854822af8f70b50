import * as v from 'valibot';

import { isGtin } from '@/domain/barcode';
import { isCalendarDate, WEEK_STARTS } from '@/domain/calendarDate';
import { calculateEntrySodiumMg, FOOD_KINDS, MULTIPLIERS } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';
import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import {
  MAX_INGREDIENT_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RECIPE_SERVING_COUNT,
  MAX_SERVING_MG,
  MAX_SERVING_TEXT_LENGTH,
  MAX_TARGET_MG,
  MIN_TARGET_MG,
} from '@/domain/limits';
import { calculateRecipeServingMg } from '@/domain/recipe';
import { SODIUM_UNITS } from '@/domain/sodiumInput';
import { ACTIVE_TARGET_MODES } from '@/domain/target';

// These schemas mirror the database's constraints, so a file that passes them can be merged.

const MAX_ID_LENGTH = 100;
const MAX_SNAPSHOT_LENGTH = 500;
const TIMESTAMP_PATTERN =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** SQLite measures text in code points and ends it at a NUL character. */
function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.check((text) => text.trim() !== '' && !text.includes('\0')),
    v.check((text) => text.length <= maxLength || Array.from(text).length <= maxLength),
  );
}

function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

const idSchema = createTextSchema(MAX_ID_LENGTH);
const dateSchema = v.pipe(v.string(), v.check(isCalendarDate));
const categorySchema = v.nullable(v.picklist(FOOD_CATEGORIES));
const servingMgSchema = createIntegerSchema(0, MAX_SERVING_MG);

export const timestampSchema = v.pipe(
  v.string(),
  v.regex(TIMESTAMP_PATTERN),
  v.check((timestamp) => isCalendarDate(getEntryTime(timestamp).date)),
);

const positiveSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));
const amountSchema = v.object({
  quantity: positiveSchema,
  unit: v.object({
    text: createTextSchema(MAX_SNAPSHOT_LENGTH),
    sodiumMg: v.pipe(v.number(), v.finite(), v.minValue(0)),
    size: v.nullable(positiveSchema),
  }),
});

const entryFields = {
  id: idSchema,
  date: v.string(),
  loggedAt: timestampSchema,
  nameSnapshot: createTextSchema(MAX_SNAPSHOT_LENGTH),
  servingTextSnapshot: v.nullable(createTextSchema(MAX_SNAPSHOT_LENGTH)),
  categorySnapshot: categorySchema,
  baseMg: servingMgSchema,
  sodiumMg: v.number(),
  amount: v.optional(amountSchema),
};

export const entrySchema = v.pipe(
  v.variant('source', [
    v.object({
      ...entryFields,
      source: v.picklist(['bundled', 'user']),
      foodRef: idSchema,
      servingFoodRef: v.optional(idSchema),
      foodKind: v.optional(v.picklist(FOOD_KINDS)),
      multiplier: v.picklist(MULTIPLIERS),
    }),
    v.object({
      ...entryFields,
      source: v.literal('quick'),
      foodRef: v.nullable(idSchema),
      multiplier: v.literal(1),
    }),
  ]),
  v.forward(
    v.check((entry) => entry.date === getEntryTime(entry.loggedAt).date),
    ['date'],
  ),
  v.forward(
    v.check((entry) => !entry.amount || entry.multiplier === 1),
    ['multiplier'],
  ),
  v.forward(
    v.check((entry) => entry.sodiumMg === calculateEntrySodiumMg(entry.baseMg, entry.multiplier)),
    ['sodiumMg'],
  ),
);

const recipeSchema = v.object({
  ingredients: v.pipe(
    v.array(
      v.object({
        name: createTextSchema(MAX_SNAPSHOT_LENGTH),
        category: categorySchema,
        amount: amountSchema,
      }),
    ),
    v.minLength(1),
    v.maxLength(MAX_INGREDIENT_COUNT),
  ),
  servingCount: createIntegerSchema(1, MAX_RECIPE_SERVING_COUNT),
  cookedGrams: v.optional(positiveSchema),
});

export const userFoodSchema = v.pipe(
  v.object({
    id: idSchema,
    name: createTextSchema(MAX_NAME_LENGTH),
    category: categorySchema,
    servingText: createTextSchema(MAX_SERVING_TEXT_LENGTH),
    servingGrams: v.optional(positiveSchema),
    barcode: v.optional(v.pipe(v.string(), v.check(isGtin))),
    sodiumMgPerServing: servingMgSchema,
    recipe: v.optional(recipeSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.forward(
    v.check(
      ({ recipe, sodiumMgPerServing }) =>
        !recipe || calculateRecipeServingMg(recipe) === sodiumMgPerServing,
    ),
    ['recipe'],
  ),
);

export const targetSchema = v.variant('mode', [
  v.object({ effectiveFrom: dateSchema, mode: v.literal('none'), valueMg: v.null() }),
  v.object({
    effectiveFrom: dateSchema,
    mode: v.picklist(ACTIVE_TARGET_MODES),
    valueMg: createIntegerSchema(MIN_TARGET_MG, MAX_TARGET_MG),
  }),
]);

export const dayNoteSchema = v.object({
  date: dateSchema,
  isPartial: v.boolean(),
  text: v.union([v.literal(''), createTextSchema(MAX_NOTE_LENGTH)]),
});

export const settingsSchema = v.partial(
  v.object({
    weekStart: v.picklist(WEEK_STARTS),
    sodiumUnit: v.picklist(SODIUM_UNITS),
    cooksWithoutSalt: v.boolean(),
    isTargetBannerDismissed: v.boolean(),
    lastBackupDate: v.nullable(dateSchema),
    backupPromptDismissedDate: v.nullable(dateSchema),
    dismissedEmptyDate: v.nullable(dateSchema),
    reportName: v.union([v.literal(''), createTextSchema(MAX_NAME_LENGTH)]),
  }),
);
