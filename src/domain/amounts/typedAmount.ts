import { normalizeNumberText } from '@/domain/numberText';
import { parseQuantity } from '@/domain/quantityInput';
import type { UserFood } from '@/domain/userFood';
import { listInflections, splitWords } from '@/domain/words';

import type { Measure } from './unitText';

/** An amount that was written before or after a food's name. */
export interface TypedAmount {
  quantity: number;
  /** A measure, the singular word for a piece or a container, or null for a bare number. */
  unitName: string | null;
  sizeWord: string | null;
}

export interface SearchText {
  foodText: string;
  amount: TypedAmount | null;
}

const MEASURE_SPELLINGS: [pattern: string, measure: Measure, factor?: number][] = [
  ['fl\\.? ?oz|fluid ounces?', 'fl oz'],
  ['oz|ounces?', 'oz'],
  ['lbs?|pounds?', 'oz', 16],
  ['g|gr|gms?|grams?', 'g'],
  ['kg|kilos?', 'g', 1000],
  ['ml|millilit(?:er|re)s?', 'ml'],
  ['l|lit(?:er|re)s?', 'ml', 1000],
  ['tsps?|teaspoons?', 'tsp'],
  ['tbsps?|tbs|tablespoons?', 'tbsp'],
  ['cups?', 'cup'],
];
const PIECE_WORDS =
  'slice piece strip stick link clove capsule tablet sachet scoop can bottle glass mug bowl plate bag packet container serving portion pinch dash handful'.split(
    ' ',
  );
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const QUANTITY_BY_WORD = new Map<string, number>([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ['a', 1],
  ['an', 1],
  ['half', 0.5],
  ['quarter', 0.25],
  ['dozen', 12],
]);

const NUMBER = '(?:\\d+ (?:and )?)?\\d+/\\d+|(?:\\d+ ?)?[¼-¾⅐-⅞]|\\d*[.,]?\\d+';
const QUANTITY = `(${NUMBER}|(?:an? )?(?:${[...QUANTITY_BY_WORD.keys()].join('|')})\\b)( and a half)?(?: (?:of )?an?\\b)?`;
const SIZE = '(small|medium|large)';
const UNIT = `(${MEASURE_SPELLINGS.map(([pattern]) => pattern).join('|')}|(?:${PIECE_WORDS.join('|')})(?:e?s)?)\\.?`;
const LEADING_AMOUNT = new RegExp(
  `^${QUANTITY}(?: ?[x×](?= ))?(?: ${SIZE})?(?: ?${UNIT})?(?: of)?(?: |$)`,
  'i',
);
const LEADING_UNIT = new RegExp(`^()()(?:${SIZE} )?${UNIT} of `, 'i');
const TRAILING_AMOUNT = new RegExp(
  `(?:[,:]? (?:- )?| ?\\()${QUANTITY}(?: ${SIZE})? ?${UNIT}\\)?$`,
  'i',
);
const TRAILING_COUNT = new RegExp(`(?: [x×] ?|(?<=s) )(${NUMBER})$`, 'i');
/** After a bare number, these words make it part of a name: "7 up", "12 grain", "half and half". */
const NAME_CONTINUATION =
  /^(up|grain|bean(?!s)|cheese (pizza|blend)|hour|island|inch|percent|layer|musketeers|pounder|spice|minute|calorie|proof|and half|[&n] half|1)\b/i;

/** The names and servings of `userFoods` decide what is a name and what is a unit. */
export function splitSearchText(input: string, userFoods: UserFood[] = []): SearchText {
  const text = normalizeNumberText(input);
  const match = [LEADING_AMOUNT, LEADING_UNIT, TRAILING_AMOUNT, TRAILING_COUNT]
    .map((pattern) => pattern.exec(text))
    .find((candidate) => candidate && !isPartOfName(candidate, text));
  const amount = match && toTypedAmount(match);
  const startsName = ({ name }: UserFood) => name.toLowerCase().startsWith(text.toLowerCase());
  if (!match || !amount || userFoods.some(startsName)) return { foodText: input, amount: null };

  const foodText = text.replace(match[0], '').trim();
  const [firstWord = '', ...nameWords] = foodText.toLowerCase().split(' ');
  return amount.unitName === null && isOwnUnit(firstWord, nameWords.join(' '), userFoods)
    ? { foodText: nameWords.join(' '), amount: { ...amount, unitName: firstWord } }
    : { foodText, amount };
}

/** In "2 biscuits weetabix", biscuits is a unit if the user's Weetabix is served in biscuits. */
function isOwnUnit(word: string, nameText: string, userFoods: UserFood[]): boolean {
  const forms = listInflections(word);
  return (
    nameText !== '' &&
    userFoods.some(
      ({ name, servingText }) =>
        name.toLowerCase().includes(nameText) &&
        splitWords(servingText).some((servingWord) => forms.includes(servingWord)),
    )
  );
}

function isPartOfName(
  { 0: matchedText, 4: unitText, index }: RegExpExecArray,
  text: string,
): boolean {
  const remainder = text.slice(matchedText.length);
  // A lone word such as "a" or "quarter" may be the start of a name that is still being typed.
  return index === 0 && !unitText && (remainder === '' || NAME_CONTINUATION.test(remainder));
}

function toTypedAmount([
  ,
  quantityText = '',
  half,
  sizeWord,
  unitText = '',
]: RegExpExecArray): TypedAmount | null {
  const number = parseQuantity(quantityText.replace('and ', '') || '1');
  const quantity = number.isValid
    ? number.quantity
    : QUANTITY_BY_WORD.get(quantityText.toLowerCase().replace(/^an? /, ''));
  if (quantity === undefined) return null;

  const [, measure, factor = 1] =
    MEASURE_SPELLINGS.find(([pattern]) => new RegExp(`^(${pattern})$`, 'i').test(unitText)) ?? [];
  return {
    quantity: (quantity + (half ? 0.5 : 0)) * factor,
    unitName:
      measure ?? PIECE_WORDS.find((word) => unitText.toLowerCase().startsWith(word)) ?? null,
    sizeWord: sizeWord?.toLowerCase() ?? null,
  };
}
