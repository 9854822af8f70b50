type Replacement = [pattern: RegExp, replacement: string];

const SPACING: Replacement[] = [
  [/\s+/g, ' '],
  [/ ([,)])/g, '$1'],
  [/\( /g, '('],
  [/,(?=[a-z])/gi, ', '],
  [/^ |[ ,]+$/g, ''],
];

/** "NS as to" runs to the next comma, except over a list such as "fresh, smoked or cured". */
const UNSPECIFIED_DETAIL = /,? \(?NS as to (\w+, \w+,? or [^,]+|[^,)]+)\)?/g;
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
  [/for use (on|with|in)\b/, '$1'],
  [/, broilers? or fryers/, ''],
  [/separable (lean|fat)/, '$1'],
  [/, all (grades|classes)/, ''],
];

const PORTION_JARGON: Replacement[] = [
  [/^Quantity not specified/, 'Typical amount'],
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
  [/^(\d+) (\d+)?inch sub/, '$1-inch sub'],
  [/ \(yield after cooking\)|,? yield after cooking$/, ', after cooking'],
  [/\(yield after (cooking, )?/, '('],
  [/,? yields?$/, ', as prepared'],
  [/(without|excluding) refuse/, 'edible part'],
  [/with refuse/, 'as bought'],
  [/\bFO\b/g, 'fl oz'],
  [/\bdia\b\.?/g, 'across'],
  [/\btbsp\b/gi, 'tbsp'],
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
  return applyReplacements(description, SPACING, PORTION_JARGON, UNSPECIFIED_REMOVED, SPACING);
}

/** Descriptions that state what a record covers, and name no food. */
const SCOPE_NOTE = /^(NS as to|NFS$|all |any |other |with or without|store brand|excludes)/i;

/** Returns the additional descriptions that add something to `name`, reworded and sorted. */
export function rewordSynonyms(additionalDescriptions: string[], name: string): string[] {
  const synonyms = additionalDescriptions
    .filter((description) => !SCOPE_NOTE.test(description))
    .map((description) => rewordName(description).replace(/, all (flavors|types|varieties)$/, ''))
    .filter((synonym) => !name.toLowerCase().includes(synonym.toLowerCase()));
  return [...new Set(synonyms)].sort();
}
