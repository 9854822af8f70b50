import { findPhrase } from './words';

/**
 * Ways to say the same thing. A name or a query that holds any phrase of a group also matches by
 * the group's key. Phrases are tried in order, so a phrase comes before any that it contains.
 */
const EQUIVALENT_PHRASES: Record<string, string[]> = {
  unsalted: [
    'no salt added',
    'no added salt',
    'no sodium added',
    'no added sodium',
    'without salt added',
    'without added salt',
    'without added sodium',
    'salt not added',
    'without salt',
    'no salt',
    'no sodium',
    'salt free',
    'sodium free',
    'unsalted',
  ],
  lowsodium: [
    'low sodium',
    'lower sodium',
    'reduced sodium',
    'less sodium',
    'light sodium',
    'low salt',
    'lower salt',
    'reduced salt',
    'less salt',
    'lightly salted',
  ],
  salted: ['with salt added', 'with added salt', 'with salt', 'salted'],
  nonfat: ['fat free', 'non fat', 'nonfat'],
  lowfat: ['low fat', 'lowfat'],
};

/** What people type, and USDA's words for it. These apply in one direction only. */
const USDA_WORDING: Record<string, string[]> = {
  lowsodium: ['unsalted'],
  lowfat: ['reduced fat', 'light'],
  aubergine: ['eggplant'],
  bbq: ['barbecue'],
  barbeque: ['barbecue'],
  beetroot: ['beets'],
  burger: ['hamburger', 'cheeseburger'],
  catsup: ['ketchup'],
  chile: ['chili'],
  chilli: ['chili'],
  courgette: ['zucchini'],
  crisps: ['potato chips'],
  decaf: ['decaffeinated'],
  donut: ['doughnut'],
  filet: ['fillet'],
  frank: ['hot dog'],
  garbanzo: ['chickpeas'],
  homemade: ['home recipe'],
  lite: ['light'],
  mac: ['macaroni'],
  mayo: ['mayonnaise'],
  mince: ['ground'],
  oj: ['orange juice'],
  omelette: ['omelet'],
  pb: ['peanut butter'],
  pbj: ['peanut butter jelly'],
  porridge: ['oatmeal'],
  prawn: ['shrimp'],
  soda: ['soft drink'],
  sparkling: ['carbonated'],
  stock: ['broth'],
  sub: ['submarine'],
  toast: ['bread toasted'],
  veggie: ['vegetable'],
  wiener: ['hot dog'],
  yoghurt: ['yogurt'],
};

const PHRASE_GROUPS = Object.entries(EQUIVALENT_PHRASES).map(([key, phrases]) => ({
  key,
  phrases: phrases.map((phrase) => phrase.split(' ')),
}));

export const USDA_WORDS_BY_TERM: ReadonlyMap<string, string[][]> = new Map(
  Object.entries(USDA_WORDING).map(([term, phrases]) => [
    term,
    phrases.map((phrase) => phrase.split(' ')),
  ]),
);

interface GroupPhrase {
  key: string;
  start: number;
  end: number;
}

/** Locates in `words` the first phrase of each group of equivalent phrases. */
export function findGroupPhrases(words: string[]): GroupPhrase[] {
  return PHRASE_GROUPS.flatMap(({ key, phrases }) => {
    for (const phrase of phrases) {
      const start = findPhrase(words, phrase);
      if (start >= 0) return [{ key, start, end: start + phrase.length }];
    }
    return [];
  });
}
