import { router, type Href } from 'expo-router';

import type { Gtin } from '@/domain/barcode';
import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryTime } from '@/domain/entryTime';
import type { UserFoodFields } from '@/domain/userFood';
import type { BarcodeResult } from '@/services/diaryQueries/lookUpBarcode';

/** `date` is the day being viewed. It is undefined on Today, whose date changes at midnight. */
export function getDateParams(date: CalendarDate | undefined): { date?: CalendarDate } {
  return date === undefined ? {} : { date };
}

export function getServingPickerHref(
  foodId: string,
  { date, time }: Partial<EntryTime>,
  barcode?: Gtin,
): Href {
  return {
    pathname: '/serving-picker',
    params: { foodId, ...getDateParams(date), ...(time && { time }), ...(barcode && { barcode }) },
  };
}

/** Opens the Food Editor on `fields`. With `entryTime`, the Serving Picker follows the save. */
export function getNewFoodHref(
  fields: Partial<UserFoodFields>,
  entryTime?: Partial<EntryTime>,
): Href {
  const params = { ...fields, ...entryTime, next: entryTime && 'log' };
  return {
    pathname: '/food/new',
    params: Object.fromEntries(
      Object.entries(params).filter(([, value]) => value != null),
    ) as Record<string, string | number>,
  };
}

export const SHEET_ROUTE_NAMES = ['serving-picker', 'quick-add'];

export function openSearch(date?: CalendarDate): void {
  router.navigate({ pathname: '/search', params: getDateParams(date) });
}

/** An unknown barcode leads to the Food Editor, which saves it with the new food. */
export function getBarcodeHref(
  result: Exclude<BarcodeResult, { status: 'misread' }>,
  date: CalendarDate | undefined,
): Href {
  return result.status === 'found'
    ? getServingPickerHref(result.food.id, { date }, result.gtin)
    : getNewFoodHref({ barcode: result.gtin }, { date });
}

export function openScan(date?: CalendarDate): void {
  router.navigate({ pathname: '/scan', params: getDateParams(date) });
}

export function openQuickAdd(date?: CalendarDate): void {
  router.navigate({ pathname: '/quick-add', params: getDateParams(date) });
}

export function openDay(date: CalendarDate): void {
  router.navigate(`/day/${date}`);
}

/** Shows another date in the open Day Detail, so that Back still leaves it in one step. */
export function switchDay(date: CalendarDate): void {
  router.setParams({ date });
}
