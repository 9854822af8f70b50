import type { DateRange } from '@/domain/calendarDate';
import type { DayTotal } from '@/domain/daySummary';
import { getOpenedFoodId, type Entry } from '@/domain/entry';
import type { SodiumSource } from '@/domain/sodiumSources';
import type { UserFood } from '@/domain/userFood';

export function sortEntries(entries: Entry[]): Entry[] {
  return [...entries].sort(
    (a, b) => Date.parse(a.loggedAt) - Date.parse(b.loggedAt) || compareBytes(a.id, b.id),
  );
}

export function sortUserFoods(userFoods: UserFood[]): UserFood[] {
  const toLowerAscii = (text: string) => text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  return [...userFoods].sort(
    (a, b) => compareBytes(toLowerAscii(a.name), toLowerAscii(b.name)) || compareBytes(a.id, b.id),
  );
}

export function getDateRange(entries: Entry[]): DateRange | null {
  const days = calculateDayTotals(entries);
  return days.length === 0 ? null : { startDate: days[0]!.date, endDate: days.at(-1)!.date };
}

export function calculateDayTotals(entries: Entry[]): DayTotal[] {
  return groupEntries(entries, (entry) => entry.date)
    .map(({ lastEntry, ...totals }) => ({ date: lastEntry.date, ...totals }))
    .sort((a, b) => compareBytes(a.date, b.date));
}

export function calculateSodiumSources(entries: Entry[]): SodiumSource[] {
  return groupEntries(entries, (entry) => entry.nameSnapshot)
    .map(({ lastEntry, ...totals }) => ({
      name: lastEntry.nameSnapshot,
      category: lastEntry.categorySnapshot,
      source: lastEntry.source,
      ...totals,
    }))
    .sort((a, b) => b.totalMg - a.totalMg);
}

/** `entries` is in insertion order. The group with the most recently inserted entry comes first. */
function groupEntries(entries: Entry[], getKey: (entry: Entry) => string) {
  const groups = new Map<string, { lastEntry: Entry; totalMg: number; entryCount: number }>();
  for (const entry of [...entries].reverse()) {
    const group = groups.get(getKey(entry)) ?? { lastEntry: entry, totalMg: 0, entryCount: 0 };
    group.totalMg += entry.sodiumMg;
    group.entryCount += 1;
    groups.set(getKey(entry), group);
  }
  return [...groups.values()];
}

/** SQLite orders text by its UTF-8 bytes. */
function compareBytes(left: string, right: string): number {
  return Buffer.compare(Buffer.from(left), Buffer.from(right));
}

export function calculateFoodUsage(entries: Entry[], foodId?: string) {
  const foodEntries = entries.filter(
    (entry) => entry.foodRef !== null && (!foodId || getOpenedFoodId(entry) === foodId),
  );
  return groupEntries(foodEntries, getOpenedFoodId).map(({ lastEntry, entryCount }) => ({
    lastEntry,
    logCount: entryCount,
  }));
}
