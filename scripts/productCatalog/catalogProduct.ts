import type { FoodCategory } from '@/domain/foodCategory';

import type { BrandedRecord } from './readBrandedRecords';

/** A record with its normalized brand, name and category. */
export interface CatalogProduct {
  record: BrandedRecord;
  brandKey: string;
  name: string;
  /** The distinct terms of `name`. */
  terms: string[];
  category: FoodCategory | null;
}
