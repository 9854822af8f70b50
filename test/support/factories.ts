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

export function buildTarget(overrides: Partial<Target> = {}): Target {
  const valueMg = overrides.mode === 'none' ? null : 2000;
  return { effectiveFrom: '2020-01-01', mode: 'under', valueMg, ...overrides } as Target;
}

export function buildSnapshot(overrides: Partial<DiarySnapshot> = {}): DiarySnapshot {
  return { entries: [], userFoods: [], targets: [], settings: {}, ...overrides };
}
