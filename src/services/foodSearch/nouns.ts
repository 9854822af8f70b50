import type { BundledFood } from '@/domain/bundledFood';
import type { FoodCategory } from '@/domain/foodCategory';

import { assignWordRoles, type NameWord, type WordRole } from './nameRoles';

type NamedFood = Pick<BundledFood, 'name' | 'category' | 'synonyms'>;

const CLASS_BY_CATEGORY: Partial<Record<FoodCategory, string>> = {
  Meat: 'meat',
  Seafood: 'seafood',
  Vegetables: 'vegetable',
  Fruit: 'fruit',
};
/** A word that qualifies more kinds of food, such as "instant", is an adjective. */
const MAX_QUALIFIED_HEAD_COUNT = 3;

/** The egg of "Egg omelet or scrambled egg" is a modifier too, and does not count. */
export function listHeadNouns(nameWords: NameWord[]): string[] {
  const listWords = (role: WordRole) =>
    nameWords.filter((nameWord) => nameWord.role === role).map(({ word }) => word);
  return listWords('headNoun').filter((word) => !listWords('headModifier').includes(word));
}

/**
 * Maps each word that names a food alone to its class, which may be "". Such a word is a head noun,
 * a synonym, or a kind like the pita of "Bread, pita". The most commonly eaten food sets the class.
 */
export function mapNounClasses(foods: readonly NamedFood[]): Map<string, string> {
  const headsByQualifier = new Map<string, Set<string>>();
  for (const { name, synonyms = [] } of foods) {
    const [head = '', ...qualifiers] = name.toLowerCase().split(', ');
    for (const qualifier of [...qualifiers, ...synonyms]) {
      headsByQualifier.set(
        qualifier,
        (headsByQualifier.get(qualifier) ?? new Set<string>()).add(head),
      );
    }
  }
  const isKind = (text: string) =>
    /^[a-z]+$/.test(text) &&
    !text.endsWith('ed') &&
    headsByQualifier.get(text)!.size <= MAX_QUALIFIED_HEAD_COUNT;

  const classByNoun = new Map<string, string>();
  for (const { name, category, synonyms = [] } of [...foods].reverse()) {
    const [head, kind = ''] = name.toLowerCase().split(', ');
    const cheeseClass = head === 'cheese' ? head : '';
    for (const synonym of synonyms.filter(isKind)) classByNoun.set(synonym, '');
    if (isKind(kind)) classByNoun.set(kind, cheeseClass);
    for (const noun of listHeadNouns(assignWordRoles(name))) {
      classByNoun.set(noun, CLASS_BY_CATEGORY[category] ?? cheeseClass);
    }
  }
  return classByNoun;
}
