import type { DiarySnapshot } from '@/domain/diarySnapshot';
import {
  createEntry,
  createQuickAddDraft,
  DEFAULT_QUICK_ADD_NAME,
  type Entry,
} from '@/domain/entry';
import { createLoggedAt } from '@/domain/entryTime';
import type { Target } from '@/domain/target';
import type { UserFood } from '@/domain/userFood';
import { createRecipeFields } from '@/domain/recipe';

const DEFAULT_DATE = '2026-05-06';
const DEFAULT_TIMESTAMP = '2026-05-01T12:00:00.000Z';

let recordCount = 0;

/** Ids ascend in call order. */
function generateId(prefix: string): string {
  recordCount += 1;
  return `${prefix}-${String(recordCount).padStart(6, '0')}`;
}

/**
 * Returns a 100 mg quick add. `date` alone gives local noon, `loggedAt` alone gives its date, and
 * either of `baseMg` and `sodiumMg` gives the other.
 */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const { id = generateId('entry'), date = DEFAULT_DATE, sodiumMg, multiplier = 1 } = overrides;
  const loggedAt = overrides.loggedAt ?? createLoggedAt({ date, time: '12:00' }, new Date(0));
  const baseMg = sodiumMg === undefined ? 100 : sodiumMg / multiplier;
  const draft = { ...createQuickAddDraft(DEFAULT_QUICK_ADD_NAME, baseMg), ...overrides };
  return { ...createEntry(id, draft, loggedAt), ...overrides };
}

/** Returns an entry of USDA's "Bread, white", which accepts any multiplier. */
export function buildBundledEntry(overrides: Partial<Entry> = {}): Entry {
  return buildEntry({
    source: 'bundled',
    foodRef: 'b-2707598',
    nameSnapshot: 'Bread, white',
    servingTextSnapshot: '1 medium slice (28 g)',
    categorySnapshot: 'Bakery',
    ...(overrides.sodiumMg === undefined && { baseMg: 126 }),
    ...overrides,
  });
}

export function buildUserFood(overrides: Partial<UserFood> = {}): UserFood {
  return {
    id: generateId('food'),
    name: 'Soup X',
    category: 'Soups',
    servingText: '1 bowl',
    sodiumMgPerServing: 800,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

const buildIngredient = (name, quantity, text, sodiumMg, size) => ({
  name,
  category: null,
  amount: { quantity, unit: { text, sodiumMg, size } },
});

/** 1,760 mg in all. */
export const SOUP_INGREDIENTS = [
  buildIngredient('Salt, table', 0.25, '1 tsp (6 g)', 2325.48, 6),
  buildIngredient('Broth', 8, '1 cup (240 g)', 72, 240),
  buildIngredient('Chicken', 16, '1 oz (28.3 g)', 24.38, 28.35),
  buildIngredient('Carrots, raw', 3, '1 carrot (60 g)', 45, 60),
  buildIngredient('Celery, raw', 2, '1 stalk (40 g)', 38.8, 40),
];

/** Returns a soup of six servings. */
export function buildRecipeFood(overrides = {}, recipeOverrides = {}): UserFood {
  const recipe = { ingredients: SOUP_INGREDIENTS, servingCount: 6, ...recipeOverrides };
  return buildUserFood({ ...createRecipeFields('Chicken soup', 'Soups', recipe), ...overrides });
}

export function buildTarget(overrides: Partial<Target> = {}): Target {
  const valueMg = overrides.mode === 'none' ? null : 2000;
  return { effectiveFrom: '2020-01-01', mode: 'under', valueMg, ...overrides } as Target;
}

export function buildSnapshot(overrides: Partial<DiarySnapshot> = {}): DiarySnapshot {
  return { entries: [], userFoods: [], targets: [], dayNotes: [], settings: {}, ...overrides };
}
