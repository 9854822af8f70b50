import { useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services';
import type { CalendarDate } from '@/domain/calendarDate';
import type { RecentFood } from '@/domain/recentFoods';
import { useControlWrite } from '@/hooks/queries/controlWrite';
import { useCreateAddEntryWrite } from '@/hooks/queries/entries';

const REPEAT_TAP_WINDOW_MS = 500;

export function getLogAgainKey(foodKey: string): string {
  return `logAgain:${foodKey}`;
}

/** From the first tap until the screen or the app is left, `chips` keeps its order. */
export function useLogAgain(recentFoods: RecentFood[], date: CalendarDate | undefined) {
  const { clock } = useServices();
  const createAddEntryWrite = useCreateAddEntryWrite();
  const submitWrite = useControlWrite();
  const [pinnedKeys, setPinnedKeys] = useState<string[] | null>(null);
  const lastTapRef = useRef<{ key: string; timeMs: number } | null>(null);
  useFocusEffect(() => {
    const unpinKeys = () => setPinnedKeys(null);
    const subscription = AppState.addEventListener('change', unpinKeys);
    return () => {
      subscription.remove();
      unpinKeys();
    };
  });

  const chips = pinnedKeys
    ? pinnedKeys.flatMap((key) => recentFoods.filter((food) => food.key === key))
    : recentFoods;

  function logAgain({ key, draft }: RecentFood) {
    const timeMs = clock.getCurrentTime().getTime();
    const lastTap = lastTapRef.current;
    if (lastTap?.key === key && Math.abs(timeMs - lastTap.timeMs) < REPEAT_TAP_WINDOW_MS) return;
    lastTapRef.current = { key, timeMs };
    setPinnedKeys(chips.map((food) => food.key));
    submitWrite({ ...createAddEntryWrite(draft, { date }), controlKey: getLogAgainKey(key) });
  }

  return { chips, logAgain };
}
