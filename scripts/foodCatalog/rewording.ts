type Replacement = [pattern: RegExp, replacement: string];

export const TYPICAL_AMOUNT_LABEL = 'Typical amount';

const SPACING: Replacement[] = [
  [/\s+/g, ' '],
  [/ ([,)])/g, '$1'],
  [/\( /g, '('],
  [/,(?=[a-z])/gi, ', '],
  [/^ |[ ,]+$/g, ''],
];

/** "NS as to" runs to the next comma, except over a list such as "fresh, smoked or cured". */
const UNSPECIFIED_DETAIL = /,? \(?NS (?:as )?to ((?:fresh|light), \w+,? or [^,]+|[^,)]+)\)?/g;
const UNSPECIFIED_TYPE = /,? (or )?\(?NFS\b\)?/g;

const UNSPECIFIED_REMOVED: Replacement[] = [
  [UNSPECIFIED_DETAIL, ''],
  [UNSPECIFIED_TYPE, ''],
];

const UNSPECIFIED_SPELLED_OUT: Replacement[] = [
  [UNSPECIFIED_DETAIL, ', $1 not specified'],
  [UNSPECIFIED_TYPE, ', type not specified'],
];

const NAME_JARGON: Replacement[] = [
  [/ ?\(Includes foods for USDA's Food Distribution Program\)/gi, ''],
  [/NFS \(.*\)/, 'NFS'],
  [/, NFSMI Recipe No\. .*/, ''],
  [/for use (on|with|in)\b/, '$1'],
  [/, broilers? or fryers/, ''],
  [/separable (lean|fat)/, '$1'],
  [/, variety meats and by-products/, ''],
  [/, (all grades|all classes|imported)/g, ''],
  [/composite of trimmed retail cuts/, 'mixed cuts'],
];

const PORTION_JARGON: Replacement[] = [
  [/^Quantity not specified/, TYPICAL_AMOUNT_LABEL],
  [/^Juice of (1 [^(]*[^( ])/, '$1, juiced'],
  [/^Skin from (1 \w+)$/, '$1 skin'],
  [/^Topping (?:from 1|per) (.*)/, '1 $1, topping only'],
  [/^0\.08 (?!oz)/, '1/12 '],
  [/^0\.12 (?!oz)/, '1/8 '],
  [/^0\.16 (?!oz)/, '1/6 '],
  [/^0\.2 (?!oz)/, '1/5 '],
  [/^0\.25 /, '1/4 '],
  [/^0\.33 /, '1/3 '],
  [/^0\.5 /, '1/2 '],
  [/^0\.6[67] /, '2/3 '],
  [/^0\.75 /, '3/4 '],
  [/ ?\(1 NLEA serving\)/i, ''],
  [/NLEA serving/i, 'serving'],
  [/ ?\(\d{3} x \d{3}\)/, ''],
  [/^1 serving,? (\d[^()]*)$/, '1 serving ($1)'],
  [/^(\d+ oz) \(\1\)/, '$1'],
  [/^1 ([\d.]+ (?:fl )?oz) (\w+)$/, '1 $2 ($1)'],
  [/ 1 serving$/, ''],
  [/\b([a-z]+) \1\b/, '$1'],
  [/^(\d+) (\d+)?inch sub/, '$1-inch sub'],
  [/ \(yield after cooking\)|,? yield after cooking$/, ', after cooking'],
  [/\(yield after (cooking, )?/, '('],
  [/,? yields?$/, ', as prepared'],
  [/\(yield from /, '(from '],
  [/,? (without|excluding) refuse/, ''],
  [/,? with refuse,?/, ''],
  [/\bFO\b/g, 'fl oz'],
  [/\bdia\b\.?/g, 'across'],
];

/** Of the survey's synonyms for one size, the first is kept. Distinct sizes keep both names. */
const PORTION_ABBREVIATIONS: Replacement[] = [
  [/\bmedium( or |\/)regular(\/sandwich size)?/, 'medium'],
  [/\bthin\/very thin/, 'thin'],
  [/\bminiature(\/(bite|fun) size)+|\bminiature\b/, 'mini'],
  [/\b(piece|wedge)\/slice/, '$1'],
  [/\b(tablespoons?|tbsp)\b/gi, 'tbsp'],
  [/\bteaspoons?\b/gi, 'tsp'],
];

function applyReplacements(text: string, ...lists: Replacement[][]): string {
  return lists
    .flat()
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** "Rice, white, cooked, NS as to fat" becomes "Rice, white, cooked". */
export function rewordName(description: string): string {
  return applyReplacements(description, SPACING, NAME_JARGON, UNSPECIFIED_REMOVED, SPACING);
}

/** "Rice, white, cooked, NS as to fat" becomes "Rice, white, cooked, fat not specified". */
export function rewordNameInFull(description: string): string {
  return applyReplacements(description, SPACING, NAME_JARGON, UNSPECIFIED_SPELLED_OUT, SPACING);
}

export function rewordPortion(description: string): string {
  return applyReplacements(
    description,
    SPACING,
    PORTION_JARGON,
    PORTION_ABBREVIATIONS,
    UNSPECIFIED_REMOVED,
    SPACING,
  );
}
