export const MAX_SERVING_MG = 20_000;
export const MIN_TARGET_MG = 100;
export const MAX_TARGET_MG = 20_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_SERVING_TEXT_LENGTH = 40;
export const MAX_QUANTITY = 100_000;
export const MAX_INGREDIENT_COUNT = 60;
export const MAX_RECIPE_SERVING_COUNT = 100;
export const MAX_NOTE_LENGTH = 500;

/** How far back a food's last amount and log count are read: about 100 days at ten entries a day. */
export const FOOD_USAGE_ENTRY_LIMIT = 1000;
