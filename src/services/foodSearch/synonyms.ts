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
  'air fried': ['baked'],
  aubergine: ['eggplant'],
  bbq: ['barbecue'],
  barbeque: ['barbecue'],
  beetroot: ['beets'],
  'bell pepper': ['sweet peppers'],
  'black coffee': ['coffee brewed'],
  burger: ['hamburger', 'cheeseburger'],
  catsup: ['ketchup'],
  cafe: ['coffee'],
  choc: ['chocolate'],
  chile: ['chili'],
  chilli: ['chili'],
  capsicum: ['sweet peppers'],
  courgette: ['summer squash green'],
  crisps: ['potato chips'],
  decaf: ['decaffeinated'],
  'digestive biscuit': ['cookie digestive', 'graham crackers'],
  donut: ['doughnut'],
  'egg noodle': ['noodles cooked'],
  filet: ['fillet'],
  frank: ['hot dog'],
  garbanzo: ['chickpeas'],
  'garbanzo bean': ['chickpeas'],
  homemade: ['home recipe'],
  'jacket potato': ['potato baked'],
  lasagne: ['lasagna'],
  lite: ['light'],
  loaf: ['bread', 'cake'],
  mac: ['macaroni'],
  mayo: ['mayonnaise'],
  mince: ['ground'],
  minced: ['ground'],
  'no sugar': ['unsweetened', 'sugar free'],
  'mixed drink': ['cocktail'],
  oatmeal: ['cereals oats cooked'],
  oats: ['oatmeal'],
  oj: ['orange juice'],
  omelette: ['omelet'],
  pb: ['peanut butter'],
  'pb j': ['peanut butter jelly sandwich'],
  pbj: ['peanut butter jelly sandwich'],
  peppermint: ['mint'],
  porridge: ['oatmeal'],
  prawn: ['shrimp'],
  'protein bar': ['nutrition bar'],
  roast: ['roasted', 'baked broiled roasted'],
  roasted: ['baked broiled roasted'],
  'sea salt': ['table salt'],
  rocket: ['arugula'],
  'semi skimmed': ['reduced fat'],
  skimmed: ['skim'],
  sauteed: ['cooked'],
  slider: ['burger'],
  soda: ['soft drink'],
  spaghetti: ['pasta'],
  sparkling: ['carbonated'],
  steamed: ['cooked'],
  stock: ['broth'],
  sub: ['submarine', 'sandwich'],
  swede: ['rutabaga'],
  sweetcorn: ['corn'],
  toast: ['bread toasted'],
  tofu: ['soybean curd'],
  veg: ['vegetable'],
  veggie: ['vegetable'],
  wiener: ['hot dog'],
  wholemeal: ['whole wheat'],
  ww: ['whole wheat'],
  wingette: ['wing'],
  yoghurt: ['yogurt'],
  zucchini: ['summer squash green'],
};

/** Alcohol has no nutrition label, so the packaged foods lack these brands. */
const BEER_BRANDS = 'budweiser coors corona guinness heineken michelob modelo stella'.split(' ');

export const EXPANSIONS_BY_PHRASE: ReadonlyMap<string, string[][]> = new Map(
  [
    ...Object.entries(QUERY_EXPANSIONS),
    ...BEER_BRANDS.map((brand) => [brand, ['beer']] as const),
  ].map(([typedPhrase, phrases]) => [typedPhrase, phrases.map((phrase) => phrase.split(' '))]),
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

export function isSodiumClaim(word: string): boolean {
  return word === 'lowsodium' || word === 'unsalted';
}
