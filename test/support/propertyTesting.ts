import * as fc from 'fast-check';

import { ACTIVE_TARGET_MODES } from '@/domain/target';

const SEED = 20_260_506;
const MS_PER_DAY = 86_400_000;

/** Zones at both ends of the offsets, with clock changes at midnight and of half an hour. */
export const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Europe/Berlin',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Checks `predicate` on the same generated values in every run. */
export function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(fc.record(arbitraries), predicate), { seed: SEED, numRuns: 200 });
}

/** Uses UTC, so that it is independent of the code under test. Day 0 is Monday 2026-01-05. */
export function getDateOfDay(dayIndex) {
  return new Date(Date.UTC(2026, 0, 5) + dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export const dayIndexArbitrary = fc.integer({ min: 0, max: 364 });

function createDatedListArbitrary(valueArbitrary, constraints) {
  return fc
    .uniqueArray(fc.tuple(dayIndexArbitrary, valueArbitrary), {
      ...constraints,
      selector: ([dayIndex]) => dayIndex,
    })
    .map((pairs) => pairs.sort(([left], [right]) => left - right));
}

export const activeTargetArbitrary = fc.record({
  mode: fc.constantFrom(...ACTIVE_TARGET_MODES),
  valueMg: fc.integer({ min: 100, max: 20_000 }),
});

export const targetsArbitrary = createDatedListArbitrary(
  fc.oneof(activeTargetArbitrary, fc.constant({ mode: 'none', valueMg: null })),
  { maxLength: 6 },
).map((pairs) =>
  pairs.map(([dayIndex, target]) => ({ ...target, effectiveFrom: getDateOfDay(dayIndex) })),
);

export const dayTotalsArbitrary = createDatedListArbitrary(fc.nat(40_000), {
  minLength: 1,
  maxLength: 40,
  size: 'max',
}).map((pairs) =>
  pairs.map(([dayIndex, totalMg]) => ({ date: getDateOfDay(dayIndex), totalMg, entryCount: 1 })),
);
