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
  /** The brands that `text` names in full, most prominent first. */
  findBrands(text: string): Promise<BrandMatch[]>;
  /** Counts the products that have every word of `text`, in full, stopping at `limit`. */
  countProducts(text: string, limit: number): Promise<number>;
}

export interface BrandMatch {
  brand: string;
  /** The consecutive words of `splitProductWords(text)` that name the brand. */
  words: string[];
  /** One product in many packs counts once. */
  productCount: number;
  /** From 0 to 1. Above 0.5 for most national brands; below it for store and small brands. */
  prominence: number;
  /**
   * Of the products that have `words`, the share that have them as their brand and not in their
   * name. Near 1 for "gatorade", near 0 for a brand that is named after a food.
   */
  specificity: number;
}
