import { router, type Href } from 'expo-router';

import type { CalendarDate } from '@/domain/calendarDate';

/** `date` is the day being viewed. It is undefined on Today, whose date changes at midnight. */
export function getDateParams(date: CalendarDate | undefined): { date?: CalendarDate } {
  return date === undefined ? {} : { date };
}

export function getServingPickerHref(foodId: string, date: CalendarDate | undefined): Href {
  return { pathname: '/serving-picker', params: { foodId, ...getDateParams(date) } };
}

export const SHEET_ROUTE_NAMES = ['serving-picker', 'quick-add'];

export function openSearch(date?: CalendarDate): void {
  router.navigate({ pathname: '/search', params: getDateParams(date) });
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
