import type { SqlValue } from '@/db/sqlDatabase';
import { createCategoryTerm, splitProductWords, stemWord } from '@/domain/productTerms';

import type { ProductQuery } from '../productRepository';
import { PRODUCT_COLUMNS, PRODUCT_JOINS } from './productRows';

/** The index is in order of popularity, so only this many matches are ranked. */
const CANDIDATE_COUNT = 300;
export const MAX_QUERY_WORDS = 12;
/** A shorter prefix matches too many terms to be fast. */
const MIN_PREFIX_LENGTH = 3;

// In the units of `ranked_products.score`.
const COVERAGE_WEIGHT = 200;
const BRAND_WEIGHT = 300;
const WHOLE_WORD_BONUS = 100;

export interface Statement {
  sql: string;
  parameters: SqlValue[];
}

/** Terms are lowercase letters and digits, so they cannot be full-text operators. */
export function createMatchExpression(terms: string[]): string {
  return [...new Set(terms)].join(' ');
}

/** Returns the statements to try, in order, until one has rows. */
export function listSearchStatements(query: ProductQuery): Statement[] {
  const words = splitProductWords(query.text).slice(0, MAX_QUERY_WORDS);
  const lastWord = words.at(-1);
  if (lastWord === undefined) return [];

  const terms = words.map(stemWord);
  if (lastWord.length >= MIN_PREFIX_LENGTH) return [createStatement(query, terms, lastWord)];
  // While the last word is too short for a prefix, the earlier words keep their results.
  return [terms, terms.slice(0, -1)]
    .filter((candidate) => candidate.length > 0)
    .map((candidate) => createStatement(query, candidate, null));
}

function createStatement(
  { category, limit }: ProductQuery,
  terms: string[],
  prefix: string | null,
): Statement {
  const filterTerms = category ? [createCategoryTerm(category)] : [];
  const searches = [{ terms, bonus: WHOLE_WORD_BONUS }];
  if (prefix) searches.push({ terms: [...terms.slice(0, -1), `${prefix}*`], bonus: 0 });

  const candidates = searches.map(
    ({ bonus }) => `SELECT * FROM (
      SELECT docid, ${bonus} AS bonus FROM product_index WHERE product_index MATCH ?
      LIMIT ${Math.max(CANDIDATE_COUNT, limit)})`,
  );
  const brandTermCount = terms.map(() => '(instr(brands.terms, ?) > 0)').join(' + ');
  // Coverage is the share of the name that the words outside the brand account for. A brand counts
  // as far as its words are rare in other names: "kashi" does, and the brand "Salad" does not.
  const sql = `
    WITH matches AS (
      SELECT fdc_id, docid, score + max(bonus) AS score, word_count
      FROM (${candidates.join(' UNION ALL ')}) CROSS JOIN ranked_products ON rank = docid
      GROUP BY docid
    )
    SELECT ${PRODUCT_COLUMNS}, ${brandTermCount} AS brandTermCount
    FROM matches CROSS JOIN products USING (fdc_id) ${PRODUCT_JOINS}
    ORDER BY
      score
        + ${COVERAGE_WEIGHT} * min(1, (${terms.length} - brandTermCount + 0.5) / (word_count + 0.5))
        + ${BRAND_WEIGHT} * specificity / 100.0
          * max(brand_key = ?, min(1, brandTermCount / max(1.0, term_count))) DESC,
      docid
    LIMIT ?`;
  const parameters = [
    ...searches.map((search) => createMatchExpression([...search.terms, ...filterTerms])),
    ...terms.map((term) => ` ${term} `),
    terms.join(''),
    limit,
  ];
  return { sql, parameters };
}
