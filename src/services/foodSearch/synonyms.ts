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
const QUERY_EXPANSIONS: Record<string, string[]> = {
  lowsodium: ['unsalted'],
  lowfat: ['reduced fat', 'light'],
  aubergine: ['eggplant'],
  bbq: ['barbecue'],
  barbeque: ['barbecue'],
  beetroot: ['beets'],
  'bell pepper': ['sweet peppers'],
  'black coffee': ['coffee brewed'],
  burger: ['hamburger', 'cheeseburger'],
  catsup: ['ketchup'],
  cafe: ['coffee'],
  chile: ['chili'],
  chilli: ['chili'],
  courgette: ['zucchini'],
  crisps: ['potato chips'],
  decaf: ['decaffeinated'],
  donut: ['doughnut'],
  filet: ['fillet'],
  frank: ['hot dog'],
  garbanzo: ['chickpeas'],
  'garbanzo bean': ['chickpeas'],
  homemade: ['home recipe'],
  'kosher salt': ['table salt'],
  lasagne: ['lasagna'],
  lite: ['light'],
  mac: ['macaroni'],
  mayo: ['mayonnaise'],
  mince: ['ground'],
  'no sugar': ['unsweetened', 'sugar free'],
  oatmeal: ['cereals oats cooked'],
  oats: ['oatmeal'],
  oj: ['orange juice'],
  omelette: ['omelet'],
  pb: ['peanut butter'],
  'pb j': ['peanut butter jelly sandwich'],
  pbj: ['peanut butter jelly sandwich'],
  porridge: ['oatmeal'],
  prawn: ['shrimp'],
  'protein bar': ['nutrition bar'],
  roast: ['roasted', 'baked broiled roasted'],
  roasted: ['baked broiled roasted'],
  'sea salt': ['table salt'],
  soda: ['soft drink'],
  spaghetti: ['pasta'],
  sparkling: ['carbonated'],
  stock: ['broth'],
  sub: ['submarine'],
  toast: ['bread toasted'],
  tofu: ['soybean curd'],
  veggie: ['vegetable'],
  wiener: ['hot dog'],
  'wild rice': ['rice wild 100%'],
  yoghurt: ['yogurt'],
  zucchini: ['summer squash green'],
};

export const EXPANSIONS_BY_PHRASE: ReadonlyMap<string, string[][]> = new Map(
  Object.entries(QUERY_EXPANSIONS).map(([typedPhrase, phrases]) => [
    typedPhrase,
    phrases.map((phrase) => phrase.split(' ')),
  ]),
);

const GROUP_PHRASES = Object.entries(EQUIVALENT_PHRASES).flatMap(([key, phrases]) =>
  phrases.map((phrase) => ({ key, phraseWords: phrase.split(' ') })),
);
const PHRASE_FIRST_WORDS = new Set(GROUP_PHRASES.map(({ phraseWords }) => phraseWords[0]));

interface PhraseLocation {
  key: string;
  start: number;
  end: number;
}

/** Locates in `words` each phrase that belongs to a group of equivalent phrases. */
export function findGroupPhrases(words: string[]): PhraseLocation[] {
  const locations: PhraseLocation[] = [];
  for (let start = 0; start < words.length; start++) {
    if (!PHRASE_FIRST_WORDS.has(words[start])) continue;
    const phrase = GROUP_PHRASES.find(({ phraseWords }) =>
      phraseWords.every((word, offset) => words[start + offset] === word),
    );
    if (!phrase) continue;
    locations.push({ key: phrase.key, start, end: start + phrase.phraseWords.length });
    start += phrase.phraseWords.length - 1;
  }
  return locations;
}

/** Returns the phrase of `words` that means low sodium, as it was typed. */
export function findLowSodiumPhrase(words: string[]): string | undefined {
  const phrase = findGroupPhrases(words).find(({ key }) => key === 'lowsodium');
  return phrase && words.slice(phrase.start, phrase.end).join(' ');
}
