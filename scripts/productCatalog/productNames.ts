import { createBrandKey, listProductTerms } from '@/domain/productTerms';

const NUMBER = String.raw`(?:\d+ \d\/\d|\d+\/\d+|\d*\.?\d+)`;
const UNIT = String.raw`(?:(?:fl\.? ?|fluid )?(?:oza?|onz|ounces?)|z|fo|lbs?|pounds?|kg|g(?! (?:of )?(?:protein|fiber|sugar|net))|grams?(?! (?:of )?protein)|ml|l|lt|ltr|lit(?:er|re)s?|gal|gallons?|qt|quarts?|pt|pints?|ct|cnt|count|pk|packs?|pcs?|ea|ctn)`;
const CONTAINER = String.raw`(?:(?:plastic|glass|aluminum|resealable|microwavable|squeeze|stand up) )?(?:bottle|can|bag|box|jar|carton|pouch|tub|canister|tray|package|case|jug)(?:e?s)?`;
const PACK_PATTERNS = [
  String.raw`(?<![\w/.])(?:\d+ ?[x/-] ?)*${NUMBER}[ -]?${UNIT}\b\.?(?: ${CONTAINER}\b)?`,
  String.raw`\b(?:(?:family|party|value|giant|large|mega|club|sharing) size|multi-?pack|fridge pack|(?:pack|case) of \d+|\d+x\d[\d.x]*)\b`,
].map((pattern) => new RegExp(pattern, 'g'));
const TRAILING_CONTAINER = new RegExp(String.raw`(?<!\b(?:a|the|in|tea))(?:^| )${CONTAINER}$`);
const UPPERCASE_WORDS = /\b(bbq|blt|usda|mct|dha|gmo|pb|ipa|a2|b12|d3)\b|(?<=vitamins? )[a-e]\b/g;
const PROPER_WORDS =
  /\b(italian|french|greek|swiss|mexican|american|asian|thai|chinese|japanese|korean|indian|english|belgian|spanish|cajun|caesar|dijon|california|texas|hawaiian|mediterranean|atlantic|pacific|alaskan?|monterey|vienna|irish|polish|german|new york)\b/g;

/** Returns `description` in sentence case, without the brand, pack sizes and repeated parts. */
export function normalizeProductName(description: string, brand: string): string {
  const text = description
    .toLowerCase()
    .replace(/[®™©\ufffd*]/g, '')
    .replace(/\s+/g, ' ');
  const hasPackSize = PACK_PATTERNS.some((pattern) => text.search(pattern) >= 0);
  const parts = PACK_PATTERNS.reduce((name, pattern) => name.replace(pattern, ' '), text)
    .replace(/\([^\p{L}]*\)/gu, '')
    .split(/,(?!\d{3})|;| - |\|/)
    .map(trimPart)
    .map((part) => (hasPackSize ? part.replace(TRAILING_CONTAINER, '') : part))
    .map((part) => trimPart(removeBrand(part, brand)));
  return convertToSentenceCase(removeRepeatedParts(parts).join(', '));
}

function trimPart(part: string): string {
  return part.replace(/\s+/g, ' ').replace(/^[ .:&/!-]+|[ .:&/-]+$/g, '');
}

/** Removes the first run of words that spells `brand`. */
function removeBrand(part: string, brand: string): string {
  const brandKey = createBrandKey(brand);
  if (!brandKey) return part;
  const words = part.split(' ');
  const keys = words.map(createBrandKey);
  for (let start = 0; start < words.length; start += 1) {
    let key = '';
    for (let end = start; end < words.length && brandKey.startsWith(key); end += 1) {
      key += keys[end];
      if (key !== brandKey || (start > 0 && !keys[start])) continue;
      return [...words.slice(0, start), ...words.slice(end + 1)].join(' ');
    }
  }
  // "Bush's baked beans" of the brand "Bush's Best".
  const startsWithMaker = words[0]!.endsWith("'s") && keys[0] === listProductTerms(brand)[0];
  return startsWithMaker ? words.slice(1).join(' ') : part;
}

/** Drops each part whose words all occur in the parts before it, or all in one later part. */
function removeRepeatedParts(parts: string[]): string[] {
  const termLists = parts.map(listProductTerms);
  const seenTerms = new Set<string>();
  return parts.filter((_, index) => {
    const terms = termLists[index]!;
    const isInLaterPart = termLists
      .slice(index + 1)
      .some((later) => later.length > terms.length && terms.every((term) => later.includes(term)));
    if (isInLaterPart || terms.every((term) => seenTerms.has(term))) return false;
    terms.forEach((term) => seenTerms.add(term));
    return true;
  });
}

function convertToSentenceCase(text: string): string {
  return text
    .replace(UPPERCASE_WORDS, (word) => word.toUpperCase())
    .replace(PROPER_WORDS, (words) => words.replace(/\b\w/g, (letter) => letter.toUpperCase()))
    .replace(/^\p{L}/u, (letter) => letter.toUpperCase());
}
