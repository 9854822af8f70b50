import { router, type Href } from 'expo-router';

import type { Gtin } from '@/domain/barcode';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DayPart } from '@/domain/dayParts';
import type { Destination } from '@/domain/destination';
import type { UserFoodFields } from '@/domain/userFood';
import type { BarcodeResult } from '@/services/diaryQueries/lookUpBarcode';

/** The parameters of the Serving Picker besides its destination. */
export type ServingPickerParams = {
  foodId: string;
  barcode?: Gtin;
  /** An `AmountInput` to open on. Without `unitText`, the sheet opens on the food's last amount. */
  formId?: string;
  unitText?: string;
  quantityText?: string;
  /** The text in Search that led to a new food. Its amount applies. */
  typedText?: string;
};

export function getServingPickerHref(params: ServingPickerParams & Destination): Href {
  return { pathname: '/serving-picker', params: omitEmptyParams(params) };
}

/** Replaces the editor that has saved the food, so that Back does not return to it. */
export function replaceWithServingPicker(params: ServingPickerParams & Destination): void {
  router.replace(getServingPickerHref(params));
}

function omitEmptyParams(params: object): Record<string, string | number> {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value != null));
}

export type PickerAmountParams = Pick<
  ServingPickerParams,
  'unitText' | 'quantityText' | 'typedText'
>;

/** Opens the Food Editor on `fields`. With `destination`, the Serving Picker follows the save. */
export function getNewFoodHref(
  fields: Partial<Omit<UserFoodFields, 'recipe'>>,
  destination?: Destination & PickerAmountParams,
): Href {
  return {
    pathname: '/food/new',
    params: omitEmptyParams({ ...fields, ...destination, next: destination && 'log' }),
  };
}

export const SHEET_ROUTE_NAMES = ['serving-picker', 'quick-add'];

export function getSearchHref(destination: Destination): Href {
  return { pathname: '/search', params: omitEmptyParams(destination) };
}

export function openSearch(destination: Destination = {}): void {
  router.navigate(getSearchHref(destination));
}

/** An unknown barcode leads to the Food Editor, which saves it with the new food. */
export function getBarcodeHref(
  result: Exclude<BarcodeResult, { status: 'misread' }>,
  destination: Destination,
): Href {
  return result.status === 'found'
    ? getServingPickerHref({ foodId: result.food.id, barcode: result.gtin, ...destination })
    : getNewFoodHref({ barcode: result.gtin }, destination);
}

export function openScan(destination: Destination): void {
  router.navigate({ pathname: '/scan', params: omitEmptyParams(destination) });
}

export function openQuickAdd(destination: Destination, name?: string): void {
  router.navigate({ pathname: '/quick-add', params: omitEmptyParams({ ...destination, name }) });
}

/** What a new recipe starts from: a name, or the entries of a part of a day. */
export type NewRecipeParams = {
  name?: string;

  mealDate?: CalendarDate;
  mealPart?: DayPart;
};

/** With `destination`, the Serving Picker follows the save. */
export function getNewRecipeHref(params: NewRecipeParams, destination?: Destination): Href {
  return {
    pathname: '/recipe/new',
    params: omitEmptyParams({ ...params, ...destination, next: destination && 'log' }),
  };
}

export function openDay(date: CalendarDate): void {
  router.navigate(`/day/${date}`);
}

/** Shows another date in the open Day Detail, so that Back still leaves it in one step. */
export function switchDay(date: CalendarDate): void {
  router.setParams({ date });
}
