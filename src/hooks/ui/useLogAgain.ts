import { useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DayPart } from '@/domain/dayParts';
import { MEAL_TILE_KEY, type RepeatTile } from '@/domain/repeatTiles';
import { useCreateEntriesWrite } from '@/hooks/queries/additions';
import { useControlWrite } from '@/hooks/queries/controlWrite';

const REPEAT_TAP_WINDOW_MS = 500;

export function getLogAgainKey(tileKey: string): string {
  return `logAgain:${tileKey}`;
}

interface PinnedTiles {
  tiles: RepeatTile[];
  hasLoggedMeal: boolean;
  /** The date and the part of the day that the tiles add to. */
  mealKey: string;
}

/** From the first tap until the screen, the app, `date` or `part` is left, `tiles` keeps its order. */
export function useLogAgain(
  currentTiles: RepeatTile[],
  date: CalendarDate | undefined,
  part: DayPart,
) {
  const { clock } = useServices();
  const createEntriesWrite = useCreateEntriesWrite();
  const submitWrite = useControlWrite();
  const mealKey = `${date}:${part}`;
  const [pinned, setPinned] = useState<PinnedTiles | null>(null);
  if (pinned && pinned.mealKey !== mealKey) setPinned(null);
  const lastTapRef = useRef<{ key: string; timeMs: number } | null>(null);
  useFocusEffect(() => {
    const unpinTiles = () => setPinned(null);
    const subscription = AppState.addEventListener('change', unpinTiles);
    return () => {
      subscription.remove();
      unpinTiles();
    };
  });

  // Logging a food ends the offer of the meal, whose tile stays so that the others do not move.
  const tiles =
    pinned?.tiles.flatMap(
      (pinnedTile) =>
        currentTiles.find(({ key }) => key === pinnedTile.key) ??
        (pinnedTile.key === MEAL_TILE_KEY && !pinned.hasLoggedMeal ? pinnedTile : []),
    ) ?? currentTiles;

  function logAgain({ key, drafts }: RepeatTile) {
    const timeMs = clock.getCurrentTime().getTime();
    const lastTap = lastTapRef.current;
    if (lastTap?.key === key && Math.abs(timeMs - lastTap.timeMs) < REPEAT_TAP_WINDOW_MS) return;
    lastTapRef.current = { key, timeMs };
    setPinned({
      mealKey,
      tiles: pinned?.tiles ?? tiles,
      hasLoggedMeal: pinned?.hasLoggedMeal || key === MEAL_TILE_KEY,
    });
    submitWrite({ ...createEntriesWrite(drafts, { date }), controlKey: getLogAgainKey(key) });
  }

  return { tiles, logAgain };
}
