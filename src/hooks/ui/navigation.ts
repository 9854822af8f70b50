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

/** The parameters of the Serving Picker besides its date and time. */
export type ServingPickerParams = {
  foodId: string;
  barcode?: Gtin;
  /** An `AmountInput` to open on. Without `unitText`, the sheet opens on the food's last amount. */
  formId?: string;
  unitText?: string;
  quantityText?: string;
};

export function getServingPickerHref(params: ServingPickerParams & Partial<EntryTime>): Href {
  return { pathname: '/serving-picker', params: omitEmptyParams(params) };
}

function omitEmptyParams(params: object): Record<string, string | number> {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value != null));
}

/** Opens the Food Editor on `fields`. With `entryTime`, the Serving Picker follows the save. */
export function getNewFoodHref(
  fields: Partial<UserFoodFields>,
  entryTime?: Partial<EntryTime>,
): Href {
  return {
    pathname: '/food/new',
    params: omitEmptyParams({ ...fields, ...entryTime, next: entryTime && 'log' }),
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
    ? getServingPickerHref({ foodId: result.food.id, barcode: result.gtin, date })
    : getNewFoodHref({ barcode: result.gtin }, { date });
}

export function openScan(date?: CalendarDate): void {
  router.navigate({ pathname: '/scan', params: getDateParams(date) });
}

export function openQuickAdd(date?: CalendarDate, name?: string): void {
  router.navigate({ pathname: '/quick-add', params: omitEmptyParams({ date, name }) });
}

export function openDay(date: CalendarDate): void {
  router.navigate(`/day/${date}`);
}

/** Shows another date in the open Day Detail, so that Back still leaves it in one step. */
export function switchDay(date: CalendarDate): void {
  router.setParams({ date });
}
