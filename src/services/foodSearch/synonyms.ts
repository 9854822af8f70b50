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
  'back bacon': ['canadian bacon'],
  banger: ['sausage'],
  barbeque: ['barbecue'],
  bbq: ['barbecue'],
  beetroot: ['beets'],
  'bell pepper': ['sweet peppers'],
  'black coffee': ['coffee brewed'],
  burger: ['hamburger', 'cheeseburger'],
  cafe: ['coffee'],
  capsicum: ['sweet peppers'],
  catsup: ['ketchup'],
  chile: ['chili'],
  chilli: ['chili'],
  choc: ['chocolate'],
  cornflour: ['cornstarch'],
  'cottage pie': ['shepherds pie'],
  courgette: ['summer squash green'],
  crisps: ['potato chips'],
  decaf: ['decaffeinated'],
  'digestive biscuit': ['cookie digestive', 'graham crackers'],
  donut: ['doughnut'],
  'double cream': ['cream heavy'],
  'egg noodle': ['noodles cooked'],
  filet: ['fillet'],
  'fish finger': ['fish stick'],
  'fizzy drink': ['soft drink'],
  frank: ['hot dog'],
  gammon: ['ham'],
  garbanzo: ['chickpeas'],
  'garbanzo bean': ['chickpeas'],
  homemade: ['home recipe'],
  'ice lolly': ['popsicle'],
  'jacket potato': ['potato baked'],
  lasagne: ['lasagna'],
  lite: ['light'],
  loaf: ['bread', 'cake'],
  mac: ['macaroni'],
  mangetout: ['snowpeas'],
  mayo: ['mayonnaise'],
  mince: ['ground'],
  minced: ['ground'],
  'mixed drink': ['cocktail'],
  'no sugar': ['unsweetened', 'sugar free'],
  oatmeal: ['cereals oats cooked'],
  oats: ['oatmeal'],
  oj: ['orange juice'],
  omelette: ['omelet'],
  'oven chip': ['french fries baked'],
  pb: ['peanut butter'],
  'pb j': ['peanut butter jelly sandwich'],
  pbj: ['peanut butter jelly sandwich'],
  peppermint: ['mint'],
  pitta: ['bread pita'],
  porridge: ['oatmeal'],
  prawn: ['shrimp'],
  'protein bar': ['nutrition bar'],
  roast: ['roasted', 'baked broiled roasted'],
  roasted: ['baked broiled roasted'],
  rocket: ['arugula'],
  sauteed: ['cooked'],
  'sea salt': ['table salt'],
  'semi skimmed': ['reduced fat'],
  'single cream': ['cream light'],
  skimmed: ['skim'],
  slider: ['burger'],
  soda: ['soft drink'],
  spaghetti: ['pasta'],
  sparkling: ['carbonated'],
  'spring onion': ['onions green'],
  steamed: ['cooked'],
  stock: ['broth'],
  'stock cube': ['broth cubes'],
  'streaky bacon': ['pork bacon'],
  sub: ['submarine', 'sandwich'],
  sultana: ['raisins'],
  swede: ['rutabaga'],
  sweetcorn: ['corn'],
  tinned: ['canned'],
  toast: ['bread toasted'],
  tofu: ['soybean curd'],
  veg: ['vegetable'],
  veggie: ['vegetable'],
  wholemeal: ['whole wheat'],
  wiener: ['hot dog'],
  wingette: ['wing'],
  ww: ['whole wheat'],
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
