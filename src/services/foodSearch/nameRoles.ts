import { isStopWord, splitWords } from './words';

/**
 * In "Chicken noodle soup, canned, with rice (Campbell's)", soup is the head noun, chicken and
 * noodle are head modifiers, canned is a qualifier, rice is an ingredient and the brand is a note.
 */
export type WordRole =
  | 'headNoun'
  | 'headModifier'
  | 'foodClass'
  | 'qualifier'
  | 'ingredient'
  | 'note'
  | 'default'
  | 'negated';

export interface NameWord {
  word: string;
  role: WordRole;
}

/** USDA files some foods under a class that people leave out: "Fish, salmon" is salmon. */
const FOOD_CLASS =
  /^(alcoholic beverages?|beverages|candies|cereals( ready-to-eat)?|crustaceans|fast foods?|fish|game meat|leavening agents|mollusks|nuts|restaurant|seeds|snacks|spices),/i;

/** Words for the form that a person means when they name a food and nothing else. */
const DEFAULT_WORDS = new Set(
  'cooked eaten fresh from made not plain raw regular specified type'.split(' '),
);

const INGREDIENT_MARKERS = new Set(['with', 'on', 'in']);
const NEGATION_MARKERS = new Set(['no', 'not', 'without', 'excluding']);
const NOTE = /\([^)]*\)/g;

function assignSegmentRoles(segment: string, isHead: boolean): NameWord[] {
  let role: WordRole = isHead ? 'headModifier' : 'qualifier';
  const nameWords: NameWord[] = [];
  for (const word of splitWords(segment)) {
    if (INGREDIENT_MARKERS.has(word)) role = 'ingredient';
    const isNegation = NEGATION_MARKERS.has(word);
    const isDefault = isNegation || isStopWord(word) || DEFAULT_WORDS.has(word);
    nameWords.push({ word, role: isDefault ? 'default' : role });
    if (isNegation) role = 'negated';
  }

  const headNoun = nameWords.filter((nameWord) => nameWord.role === 'headModifier').pop();
  if (headNoun) headNoun.role = 'headNoun';
  return nameWords;
}

function assignRole(text: string, role: WordRole): NameWord[] {
  return splitWords(text).map((word) => ({ word, role: isStopWord(word) ? 'default' : role }));
}

export function assignWordRoles(name: string): NameWord[] {
  const foodClass = FOOD_CLASS.exec(name)?.[0] ?? '';
  const segments = name.slice(foodClass.length).replace(NOTE, '').split(',');
  return [
    ...assignRole(foodClass, 'foodClass'),
    ...segments.flatMap((segment, index) => assignSegmentRoles(segment, index === 0)),
    ...(name.match(NOTE) ?? []).flatMap((note) => assignRole(note, 'note')),
  ];
}
