import { isStopWord } from '@/domain/words';

import { splitSearchWords } from './termMatcher';

/**
 * In "Chicken noodle soup, canned, with rice (Campbell's)", soup is the head noun, chicken and
 * noodle are head modifiers, canned is a qualifier, rice is an ingredient and Campbell's a brand.
 */
export type WordRole =
  | 'headNoun'
  | 'headModifier'
  | 'foodClass'
  | 'qualifier'
  | 'flavor'
  | 'specialForm'
  | 'ingredient'
  | 'brand'
  | 'note'
  | 'default'
  | 'negated';

export interface NameWord {
  word: string;
  role: WordRole;
  /** How many words share the role in this part of the name. */
  phraseLength: number;
  /** Counts the qualifiers from 1, and is 0 for the rest of the name. */
  segmentIndex: number;
  /** Set for the "cupcake" of "Cake or cupcake", which can stand in for the word before it. */
  isAlternative: boolean;
}

/** USDA files some foods under a class that people leave out: "Fish, salmon" is salmon. */
const FOOD_CLASS =
  /^(alcoholic beverages?|beverages|candies|cereals( ready-to-eat)?|crustaceans|fast foods?|fish|game meat|leavening agents|lettuce(?=, salad)|mollusks|nuts|restaurant|seeds|snacks|soft drink|spices),/i;

/** Words for the form that a person means when they name a food and nothing else. */
const DEFAULT_WORDS = new Set(
  '100% cooked eaten enriched fresh plain raw regular specified type'.split(' '),
);

/** Words for a form that a person would name if they meant it. */
const SPECIAL_FORM_WORDS = new Set(
  'breaded coated dehydrated dry imitation meatless pickled powder school substitute unprepared vegetarian'.split(
    ' ',
  ),
);

const INGREDIENT_MARKERS = new Set(['with', 'on', 'in']);
const NEGATION_MARKERS = new Set(['no', 'not', 'without', 'excluding']);
/** The chain of "TACO BELL, Bean Burrito". */
const LEADING_BRAND = /^(Mc)?[A-Z][A-Z'&. -]+,/;
const BRAND_NOTE = /^\([A-Z]/;
const NOTE = /\([^)]*\)/g;

function assignSegmentRoles(segment: string, initialRole: WordRole, segmentIndex = 0): NameWord[] {
  let role = initialRole;
  const words = splitSearchWords(segment);
  const roles = words.map((word, index): WordRole => {
    const isNegation = NEGATION_MARKERS.has(word);
    if (isNegation) role = 'negated';
    else if (INGREDIENT_MARKERS.has(word)) role = 'ingredient';
    // "Soft drink, pepper type" is not a pepper.
    if (words[index + 1] === 'type' && role !== 'negated' && !isStopWord(word)) return 'flavor';
    if (role === 'qualifier' && SPECIAL_FORM_WORDS.has(word)) return 'specialForm';
    return isNegation || isStopWord(word) || DEFAULT_WORDS.has(word) ? 'default' : role;
  });

  const isAlternative = (index: number) => words[index - 1] === 'or' && index >= 2;
  const primaryRoles = roles.map((wordRole, index) => (isAlternative(index) ? null : wordRole));
  const headNounIndex = primaryRoles.lastIndexOf('headModifier');
  if (headNounIndex >= 0) primaryRoles[headNounIndex] = 'headNoun';

  return words.map((word, index) => {
    const wordRole = primaryRoles[index] ?? primaryRoles[index - 2] ?? roles[index]!;
    const phraseLength = Math.max(1, primaryRoles.filter((other) => other === wordRole).length);
    return {
      word,
      role: wordRole,
      phraseLength,
      segmentIndex,
      isAlternative: isAlternative(index),
    };
  });
}

export function assignWordRoles(name: string): NameWord[] {
  const foodClass = FOOD_CLASS.exec(name)?.[0] ?? '';
  const brand = LEADING_BRAND.exec(name)?.[0] ?? '';
  const [head = '', ...qualifiers] = name
    .slice(foodClass.length + brand.length)
    .replace(NOTE, ' ')
    .split(',');
  const notes = name.match(NOTE) ?? [];
  return [
    ...assignSegmentRoles(foodClass, 'foodClass'),
    ...assignSegmentRoles(brand, 'brand'),
    ...assignSegmentRoles(head, 'headModifier'),
    ...qualifiers.flatMap((qualifier, index) =>
      assignSegmentRoles(qualifier, 'qualifier', index + 1),
    ),
    ...notes.flatMap((note) => assignSegmentRoles(note, BRAND_NOTE.test(note) ? 'brand' : 'note')),
  ];
}
