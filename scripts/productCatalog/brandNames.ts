import { createBrandKey } from '@/domain/productTerms';

import { groupBy } from '../support/groupBy';
import type { BrandedRecord } from './readBrandedRecords';

const PLACEHOLDER = /^(no manufacturer|not a branded item|no brand|unbranded|none|n\/?a|null)$/i;
const LEGAL_SUFFIX =
  /([, ]+(inc|incorporated|llc|l\.l\.c|ltd|limited|corp|corporation|(?<!& )co|(?<!& )company|usa?)\.?)+$/i;
const MINOR_WORDS = new Set(['and', 'of', 'the', 'de', 'by', 'for', 'in', 'on', 'to']);
const ACRONYM = /^(?!(mrs?|dr|st|mt|jr)$)([b-df-hj-np-tv-xz]{2,4}|iga|usa)$/;

/** Returns the record's brand, or else its owner, or an empty string. */
export function readBrand({
  brandName,
  brandOwner,
}: Pick<BrandedRecord, 'brandName' | 'brandOwner'>): string {
  const candidates = [
    brandName.replace(/,? (inc|llc)\.?$/i, ''),
    brandOwner.trim().replace(LEGAL_SUFFIX, ''),
  ].map((text) =>
    text
      .replace(/[®™©\ufffd"]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/^[ ,]+|[ ,]+$/g, ''),
  );
  const brand = candidates.find((text) => createBrandKey(text) && !PLACEHOLDER.test(text)) ?? '';
  // "Coca-Cola light/diet Coke" lists two names of one brand.
  return brand.replace(/^.{8,}\/(?=\S+ \S+$)/, '');
}

/** Returns the most frequent spelling of each brand key, with any variant's apostrophe and case. */
export function chooseBrandNames(spellings: string[]): Map<string, string> {
  const spellingsByFrequency = [...groupBy(spellings, (spelling) => spelling)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([spelling]) => spelling);
  const names = new Map<string, string>();
  for (const [key, variants] of groupBy(spellingsByFrequency, createBrandKey)) {
    const [mostFrequent] = variants as [string];
    const punctuated = variants.find(
      (variant) => variant.includes("'") && isSameText(variant.replaceAll("'", ''), mostFrequent),
    );
    const spelling = punctuated ?? mostFrequent;
    const mixedCase = variants.find(
      (variant) => isSameText(variant, spelling) && /^\P{Ll}.*\p{Ll}/u.test(variant),
    );
    names.set(key, mixedCase ?? convertToTitleCase(spelling));
  }
  return names;
}

function isSameText(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function convertToTitleCase(text: string): string {
  return text.toLowerCase().replace(/\d*\p{L}[\p{L}']*/gu, (word, offset: number) => {
    if (offset > 0 && MINOR_WORDS.has(word)) return word;
    if (ACRONYM.test(word)) return word.toUpperCase();
    return word
      .replace(/^(mc|[odl]')(\p{L})(?=\p{L})/u, (_, start, letter) => start + letter.toUpperCase())
      .replace(/^\p{L}/u, (letter) => letter.toUpperCase());
  });
}
