import type { DayState } from '@/domain/daySummary';

import type { ColorToken } from './colors';

export const DAY_STATE_COLORS = {
  met: { text: 'metText', fill: 'metFill', tint: 'metTint' },
  notMet: { text: 'notMetText', fill: 'notMetFill', tint: 'notMetTint' },
  noTarget: { text: 'accent', fill: 'accent', tint: 'accentTint' },
  empty: { text: 'textMuted', fill: 'track', tint: 'surface' },
} as const satisfies Record<DayState, Record<'text' | 'fill' | 'tint', ColorToken>>;
