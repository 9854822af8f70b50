import { parseQuantity } from '@/domain/quantityInput';

/** An amount that was written before or after a food's name. */
export interface TypedAmount {
  /** Null if the text states an amount that has no single meaning. */
  quantity: number | null;
  /** A measure, the singular word for another unit, or null for a bare number. */
  unitName: string | null;
}

/** One number with its unit, such as "2 large slices". */
export interface AmountPhrase {
  amount: TypedAmount & { quantity: number };
  isLeading: boolean;
  /** The text without the phrase. */
  remainder: string;
}

/** These units apply only to a food that has a serving of that name. A pint differs by country. */
const SERVING_WORDS =
  `slice rasher piece strip stick link clove capsule tablet sachet scoop can tin bottle glass mug
  bowl plate bag packet pack container carton jar tub ladle spoonful spoon serving portion pinch
  dash handful pint quart gallon`.split(/\s+/);
const UNIT_SPELLINGS: [pattern: string, unitName: string, factor?: number][] = [
  ['fl\\.? ?oz|fluid ounces?', 'fl oz'],
  ['oz|ounces?', 'oz'],
  ['lbs?|pounds?', 'oz', 16],
  ['g|gr|gms?|grams?', 'g'],
  ['kg|kilos?', 'g', 1000],
  ['ml|millilit(?:er|re)s?', 'ml'],
  ['cl', 'ml', 10],
  ['dl', 'ml', 100],
  ['l|lit(?:er|re)s?', 'ml', 1000],
  ['tsps?|teaspoons?', 'tsp'],
  ['tbsps?|tbs|tablespoons?', 'tbsp'],
  ['cups?', 'cup'],

  // No food has these units, but their number must not count servings.
  ['k?cals?|calories|kj', 'kcal'],
  ['mg', 'mg'],
  ...SERVING_WORDS.map((word): [string, string] => [`${word}(?:e?s)?`, word]),
];

export const SIZE_WORDS = ['small', 'medium', 'large'];
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
/** These words multiply a number before them, as in "three quarters" and "2 dozen". */
const FACTOR_BY_WORD = { half: 1 / 2, third: 1 / 3, quarter: 1 / 4, dozen: 12, hundred: 100 };
const QUANTITY_BY_WORD = new Map<string, number>([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ...Object.entries(FACTOR_BY_WORD),
  ['thirds', FACTOR_BY_WORD.third],
  ['quarters', FACTOR_BY_WORD.quarter],
  ['a', 1],
  ['an', 1],
]);

const NUMBER = '(?:\\d+ (?:and )?)?\\d+/\\d+|(?:\\d+ ?)?[¼-¾⅐-⅞]|\\d*[.,]?\\d+';
const QUANTITY = `(${NUMBER}|(?:an? )?(?:${[...QUANTITY_BY_WORD.keys()].join('|')})\\b)( and a half)?(?: (?:of )?an?\\b)?`;
const SIZE = `(?:${SIZE_WORDS.join('|')})`;
const UNIT = `(${UNIT_SPELLINGS.map(([pattern]) => pattern).join('|')})\\.?`;
/** Each pattern captures the quantity, "and a half" and the unit, in that order. */
const PHRASE_PATTERNS = [
  `^${QUANTITY}(?: ?[x×](?= ))?(?: ${SIZE})?(?: ?(?:whole )?${UNIT})?(?: of)?(?: |$)`,
  `^()()(?:${SIZE} |whole )?${UNIT} of `,
  '^()()(pinch|handful) ',
  `(?:[,:]? (?:- )?| ?\\()${QUANTITY}(?: ${SIZE})? ?${UNIT}\\)?$`,
  `(?: [x×] ?|(?<=s) )(${NUMBER})$`,
].map((pattern) => new RegExp(pattern, 'i'));
const UNIT_MATCHERS = UNIT_SPELLINGS.map(([pattern, unitName, factor = 1]) => ({
  pattern: new RegExp(`^(${pattern})$`, 'i'),
  unitName,
  factor,
}));
const LEADING_FACTOR = new RegExp(`^(${Object.keys(FACTOR_BY_WORD).join('|')})s?\\b`, 'i');
/** After a bare number, these words make it part of a name: "7 up", "12 grain", "half and half". */
const NAME_CONTINUATION =
  /^(up|grain|bean(?!s)|cheese (pizza|blend)|hour|island|inch|percent|layer|musketeers|pounders?|spice|minute|calorie|proof|and half|[&n] half|1)\b/i;

/** Returns the amount at the start of `text`, or else the one at its end. */
export function findAmountPhrase(text: string): AmountPhrase | null {
  const match = PHRASE_PATTERNS.map((pattern) => pattern.exec(text)).find(
    (candidate) => candidate && !isPartOfName(candidate, text),
  );
  if (!match) return null;
  const [phrase, quantityText = '', half, unitText = ''] = match;
  const quantity = parseQuantityText(quantityText);
  if (quantity === undefined) return null;

  const unit = UNIT_MATCHERS.find(({ pattern }) => pattern.test(unitText));
  return {
    amount: {
      quantity: (quantity + (half ? 0.5 : 0)) * (unit?.factor ?? 1),
      unitName: unit?.unitName ?? null,
    },
    isLeading: match.index === 0,
    remainder: (text.slice(0, match.index) + text.slice(match.index + phrase.length)).trim(),
  };
}

export function startsWithFactorWord(text: string): boolean {
  return LEADING_FACTOR.test(text);
}

function isPartOfName({ 0: phrase, 3: unitText, index }: RegExpExecArray, text: string): boolean {
  const remainder = text.slice(phrase.length);
  // A lone word such as "a" or "quarter" may be the start of a name that is still being typed.
  return index === 0 && !unitText && (remainder === '' || NAME_CONTINUATION.test(remainder));
}

function parseQuantityText(text: string): number | undefined {
  const result = parseQuantity(text.replace('and ', '') || '1');
  return result.isValid
    ? result.quantity
    : QUANTITY_BY_WORD.get(text.toLowerCase().replace(/^an? /, ''));
}
