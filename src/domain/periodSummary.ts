import type { CalendarDate } from './calendarDate';
import type { DaySummary } from './daySummary';

export interface PeriodSummary {
  totalMg: number;
  loggedDayCount: number;
  /** The rounded mean of the logged days; 0 if `loggedDayCount` is 0. */
  averageMg: number;
  /** The number of logged days that had a target. */
  targetDayCount: number;
  metDayCount: number;
}

export function summarizePeriod(days: DaySummary[]): PeriodSummary {
  const loggedDays = days.filter((day) => day.state !== 'empty');
  const totalMg = loggedDays.reduce((sum, day) => sum + day.totalMg, 0);
  return {
    totalMg,
    loggedDayCount: loggedDays.length,
    averageMg: loggedDays.length === 0 ? 0 : Math.round(totalMg / loggedDays.length),
    targetDayCount: loggedDays.filter((day) => day.target !== null).length,
    metDayCount: loggedDays.filter((day) => day.state === 'met').length,
  };
}

/** With today as `date`, returns whether the period's values include an unfinished day. */
export function includesLoggedDay(days: DaySummary[], date: CalendarDate): boolean {
  return days.some((day) => day.date === date && day.state !== 'empty');
}

/** A marked day without entries counts as not logged. */
export function isPartlyLogged(day: DaySummary): boolean {
  return day.state !== 'empty' && day.note?.isPartial === true;
}

export interface ReportPeriodSummary {
  withPartialDays: PeriodSummary;
  withoutPartialDays: PeriodSummary;
  partialDayCount: number;
}

export function summarizeReportPeriod(days: DaySummary[]): ReportPeriodSummary {
  return {
    withPartialDays: summarizePeriod(days),
    withoutPartialDays: summarizePeriod(days.filter((day) => !isPartlyLogged(day))),
    partialDayCount: days.filter(isPartlyLogged).length,
  };
}
