import { groupBy } from '../support/groupBy';
import type { Brand } from './brands';
import type { CatalogProduct } from './catalogProduct';
import { isToddlerServing } from './householdText';
import { getRecordYear, listDistinctiveTerms, type PackGroup } from './packs';

export interface RankedProduct {
  product: CatalogProduct;
  score: number;
  /** The distinctive words of the name, without those of the brand. */
  wordCount: number;
}

const PROMINENCE_WEIGHT = 300;
const PACK_WEIGHT = 45;
const UNUSUAL_WORD_WEIGHT = 90;
const YEAR_WEIGHT = 6;
const RECENT_YEAR = 2025;
const UNUSUAL_FORM_PENALTY = 100;
const UNUSUAL_FORM =
  /\b(variety|assorted|assortment|powder|unsalted|no salt|(low|lower|less|reduced) sodium)\b/i;

/** Returns the search rows, the plain products of well-known brands first. */
export function rankProducts(packGroups: PackGroup[], brands: Map<string, Brand>): RankedProduct[] {
  return [...groupBy(packGroups, ({ product }) => product.brandKey)]
    .flatMap(([brandKey, groups]) => scoreBrandProducts(groups, brands.get(brandKey)!))
    .sort(
      (first, second) =>
        second.score - first.score || second.product.record.fdcId - first.product.record.fdcId,
    );
}

function scoreBrandProducts(groups: PackGroup[], brand: Brand): RankedProduct[] {
  const termUses = groupBy(
    groups.flatMap(({ product }) => product.terms),
    (term) => term,
  );
  return groups.map(({ product, packCount }) => {
    const terms = listDistinctiveTerms(product).filter((term) => !brand.terms.includes(term));
    // A word that most of the brand's products have ("thirst quencher") marks no variant.
    const unusualWordCount = terms.reduce(
      (sum, term) => sum + 1 - (termUses.get(term)!.length - 1) / groups.length,
      0,
    );
    const isUnusualForm = UNUSUAL_FORM.test(product.name) || isToddlerServing(product.record);
    const score =
      PROMINENCE_WEIGHT * brand.prominence +
      PACK_WEIGHT * Math.log(packCount) -
      UNUSUAL_WORD_WEIGHT * Math.log(1 + unusualWordCount) -
      YEAR_WEIGHT * Math.max(0, RECENT_YEAR - getRecordYear(product)) -
      (isUnusualForm ? UNUSUAL_FORM_PENALTY : 0);
    return { product, score: Math.round(score), wordCount: terms.length };
  });
}
