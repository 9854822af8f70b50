const NON_ASCII_RUN = /[^\0-\x7f]+/g;
/** The Arabic tatweel only stretches a word. */
const MARKS = /[\p{M}\u0640]/gu;
/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const VARIANT_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const APOSTROPHES = /['‘’`]/g;
/** A number keeps its percent sign, so that "2%" does not match "2 patties". */
const WORD = /\d+%?|\p{L}[\p{L}\d]*/gu;

const STOP_WORDS = new Set(
  'a added and as for from in made n of on only or the to with'.split(' '),
);

/** Removes case and diacritics, in any script. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_RUN, (run) =>
    run
      .normalize('NFD')
      .replace(MARKS, '')
      .replace(VARIANT_LETTER, (letter) => BASE_LETTERS[letter]!),
  );
}

/** Returns the folded words of `text`. "Mom’s mac & cheese" gives moms, mac, cheese. */
export function splitWords(text: string): string[] {
  return foldText(text).replace(APOSTROPHES, '').match(WORD) ?? [];
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

const PLURAL_ENDINGS: [singular: string, plural: string][] = [
  ['', 's'],
  ['o', 'oes'],
  ['ch', 'ches'],
  ['sh', 'shes'],
  ['ss', 'sses'],
  ['x', 'xes'],
  ['y', 'ies'],
  ['i', 'ies'],
  ['f', 'ves'],
];
const MIN_SINGULAR_LENGTH = 3;

/** Returns `word` and its possible singular and plural forms, some of which are not words. */
export function listInflections(word: string): string[] {
  if (word.length < MIN_SINGULAR_LENGTH) return [word];

  const singulars = [word];
  for (const [singularEnding, pluralEnding] of PLURAL_ENDINGS) {
    if (!word.endsWith(pluralEnding)) continue;
    const singular = word.slice(0, -pluralEnding.length) + singularEnding;
    if (singular.length >= MIN_SINGULAR_LENGTH) singulars.push(singular);
  }

  // Going through the singular also connects "tomatos" to "tomatoes".
  const forms = new Set(singulars);
  for (const singular of singulars) {
    for (const [singularEnding, pluralEnding] of PLURAL_ENDINGS) {
      if (!singular.endsWith(singularEnding)) continue;
      forms.add(singular.slice(0, singular.length - singularEnding.length) + pluralEnding);
    }
  }
  return [...forms];
}
