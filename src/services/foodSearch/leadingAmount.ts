/** splitWords gives "1/4" and "1.5" as two numbers each, and keeps "2%" distinct from "2". */
const NUMBER =
  '\\d+|an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|dozen|half|quarter|couple|few|some';
const SIZE = 'small|medium|large|big';
const UNIT = [
  'tsp|teaspoon|tbsp|tbs|tablespoon|spoon|spoonful|cup|fl oz|oz|ounce|pint|ml|liter|litre',
  'g|gram|lb|pound|pinch|dash|handful|scoop|serving|portion|slice|piece|strip|stick',
  'bowl|plate|glass|mug|can|bottle|bag|packet',
].join('|');

const COUNT = `(?:(?:${NUMBER}) (?:of |and )?)+`;
const MEASURE = `(?:(?:${SIZE}) )?(?:${UNIT})(?:e?s)? `;
/** A unit with no count needs its "of", so that "pound cake" and "strip steak" stay whole. */
const LEADING_AMOUNT = new RegExp(
  `^(?:${COUNT}(?:${MEASURE}(?:of )?|(?:${SIZE}) )?|${MEASURE}of )`,
);

/** "half a cup of rice" gives "rice". The last word always remains. */
export function removeLeadingAmount(words: string[]): string[] {
  const amount = LEADING_AMOUNT.exec(words.join(' '))?.[0];
  return amount ? words.slice(amount.trim().split(' ').length) : words;
}
