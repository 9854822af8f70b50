import type { Gtin } from '@/domain/barcode';
import type { FoodCategory } from '@/domain/foodCategory';
import type { Product } from '@/domain/product';

export interface ProductQuery {
  /** As typed. The last word may be unfinished. */
  text: string;
  category: FoodCategory | null;
  limit: number;
}

/** The packaged foods. The first call opens the file; if that fails, the next call tries again. */
export interface ProductRepository {
  /** Best first. One product in many packs is one result, with its newest value. */
  searchProducts(query: ProductQuery): Promise<Product[]>;
  findProductByBarcode(gtin: Gtin): Promise<Product | null>;
  /** In the order of `fdcIds`. Unknown ids are left out. */
  listProducts(fdcIds: number[]): Promise<Product[]>;
}
