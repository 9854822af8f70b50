import type { FoodCategory } from '@/domain/foodCategory';

import type { BrandedRecord } from './readBrandedRecords';

/** A record with its tidied texts. */
export interface CatalogProduct {
  record: BrandedRecord;
  brandKey: string;
  name: string;
  /** The distinct terms of `name`. */
  terms: string[];
  category: FoodCategory | null;
}
