import type { ChangeEvent } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import { toCalendarDate } from '@/domain/calendarDate';
import { parseEntryTime, toTimeOfDay } from '@/domain/entryTime';
import type { DateTimePickerProps } from '@/services/appServices';

export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  onValueChange,
}: DateTimePickerProps) {
  const entryTime = { date: toCalendarDate(value), time: toTimeOfDay(value) };

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.value !== '') onValueChange(parseEntryTime({ ...entryTime, [mode]: target.value }));
  }

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      defaultValue={entryTime[mode]}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={handleChange}
      style={{
        padding: 12,
        border: '1px solid GrayText',
        borderRadius: 12,
        font: `20px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}
