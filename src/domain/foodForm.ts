import { PER_100_SERVING_TEXT, type LabelBasis } from './amounts/labelAmount';
import { appendSize, parseUnitText } from './amounts/unitText';
import type { Gtin } from './barcode';
import type { FoodEntryDraft } from './entry';
import type { FoodCategory } from './foodCategory';
import { MAX_NAME_LENGTH, MAX_SERVING_TEXT_LENGTH } from './limits';
import { formatQuantity } from './quantityInput';
import { toSodiumInput, type SodiumInput, type SodiumUnit } from './sodiumInput';
import { truncateText } from './textInput';
import type { UserFoodFields } from './userFood';

export interface FoodFormValues {
  name: string;
  category: FoodCategory | null;
  basis: Exclude<LabelBasis, 'total'>;
  servingText: string;
  weightText: string;
  sodium: SodiumInput;
  barcode: Gtin | null;
}

const SALT_CLAIM_PATTERN = /,? [^,]*\b(salt|salted|unsalted|sodium)\b[^,]*/gi;

export function toFoodFormValues(
  fields: Partial<UserFoodFields>,
  sodiumUnit: SodiumUnit,
): FoodFormValues {
  const { name = '', category = null, servingText = '', servingGrams, sodiumMgPerServing } = fields;
  const isPer100 = servingText === PER_100_SERVING_TEXT;
  return {
    name,
    category,
    barcode: fields.barcode ?? null,
    basis: isPer100 ? 'per100' : 'serving',
    servingText: isPer100 ? '' : servingText,
    weightText: servingGrams === undefined ? '' : formatQuantity(servingGrams),
    sodium: toSodiumInput(sodiumUnit, sodiumMgPerServing),
  };
}

/** Copies one serving of `draft`, with its texts shortened to the limits of a user food. */
export function copyDraftToFood(draft: FoodEntryDraft): UserFoodFields {
  return {
    name: shortenName(draft.nameSnapshot),
    category: draft.categorySnapshot,
    servingText: shortenServingText(draft.servingTextSnapshot ?? ''),
    sodiumMgPerServing: draft.baseMg,
  };
}

/** Keeps the name's last claim about salt, without which the value would look wrong. */
function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const claim =
    name.match(SALT_CLAIM_PATTERN)?.findLast(({ length }) => length <= MAX_NAME_LENGTH / 2) ?? '';
  return truncateText(name.replace(claim, ''), MAX_NAME_LENGTH - claim.length) + claim;
}

/** Drops the note but keeps the weight: "1 piece (1/6 of pan, 206 g)" → "1 piece (206 g)". */
function shortenServingText(servingText: string): string {
  if (servingText.length <= MAX_SERVING_TEXT_LENGTH) return servingText;
  const { size, sizeUnit } = parseUnitText(servingText);
  const sizeSuffix = appendSize('', size, sizeUnit);
  return (
    truncateText(servingText.replace(/ \(.*$/, ''), MAX_SERVING_TEXT_LENGTH - sizeSuffix.length) +
    sizeSuffix
  );
}
