import { appendSize } from '@/domain/amounts/unitText';
import { formatBundledFoodId } from '@/domain/bundledFood';
import type { Product } from '@/domain/product';

export interface ProductRow extends Omit<Product, 'id' | 'servingText'> {
  householdText: string;
  sizeUnit: string;
}

export const PRODUCT_COLUMNS = `
  products.fdc_id AS fdcId, brands.name AS brand, products.name AS name,
  categories.name AS category, servings.household_text AS householdText,
  servings.size_unit AS sizeUnit, serving_size AS servingSize,
  sodium_mg_per_100 AS sodiumMgPer100, 2000 + label_year_offset AS labelYear`;

export const PRODUCT_JOINS = `
  CROSS JOIN brands ON brands.id = brand_id
  CROSS JOIN servings ON servings.id = serving_id
  LEFT JOIN categories ON categories.id = category_id`;

export function convertProductRow(row: ProductRow): Product {
  return {
    id: formatBundledFoodId(row.fdcId),
    fdcId: row.fdcId,
    brand: row.brand,
    name: row.name,
    category: row.category,
    servingText: appendSize(row.householdText, row.servingSize, row.sizeUnit),
    servingSize: row.servingSize,
    sodiumMgPer100: row.sodiumMgPer100,
    labelYear: row.labelYear,
  };
}
