import { formatAmount } from './amounts/amount';
import { formatCount } from './amountText';
import type { CalendarDate } from './calendarDate';
import { formatMealName } from './dayParts';
import type { EntryDraft } from './entry';
import { abbreviateAmong, splitEntryName } from './foodNames';
import type { RecentFood, RepeatableMeal } from './recentFoods';
import { createIngredient } from './recipe';

/** What one tile of Log again shows and logs. */
export interface RepeatTile {
  key: string;
  name: string;
  /** `name`, shortened so that it differs from the other tiles within two lines. */
  shortName: string;
  amountText: string;
  drafts: EntryDraft[];
}

export const MEAL_TILE_KEY = 'meal';

export function listRepeatTiles(
  recentFoods: RecentFood[],
  usualMeal: RepeatableMeal | undefined,
  today: CalendarDate,
): RepeatTile[] {
  const titles = recentFoods.map(({ draft }) => splitEntryName(draft).title);
  const names = titles.map((title, index) =>
    titles.indexOf(title) === titles.lastIndexOf(title)
      ? title
      : recentFoods[index]!.draft.nameSnapshot,
  );
  const foodTiles = recentFoods.map(({ key, draft }, index) => ({
    key,
    name: draft.nameSnapshot,
    shortName: abbreviateAmong(names[index]!, names),
    amountText: formatShortAmount(draft),
    drafts: [draft],
  }));
  if (!usualMeal) return foodTiles;
  const { drafts } = usualMeal;
  const name = formatMealName(usualMeal, today);
  return [
    {
      key: MEAL_TILE_KEY,
      name,
      shortName: name,
      amountText: formatCount(drafts.length, 'food'),
      drafts,
    },
    ...foodTiles,
  ];
}

/** Starts with the quantity and omits the weight, because a tile shows only the first few words. */
function formatShortAmount(draft: EntryDraft): string {
  if (draft.servingTextSnapshot === null) return '';
  return formatAmount(createIngredient(draft).amount).replace(/ \(.*\)$/, '');
}
