import { listGtins, type Gtin } from '@/domain/barcode';
import type { Product } from '@/domain/product';
import type { UserFood } from '@/domain/userFood';
import type { AppServices } from '@/services/appServices';

export type BarcodeResult =
  | { status: 'misread' }
  | { status: 'unknown'; gtin: Gtin }
  | { status: 'found'; gtin: Gtin; food: UserFood | Product };

/** The user's food takes precedence over USDA's product, and is found without opening the product file. */
export async function lookUpBarcode(
  { repository, products }: Pick<AppServices, 'repository' | 'products'>,
  digits: string,
): Promise<BarcodeResult> {
  const gtins = listGtins(digits);
  if (gtins[0] === undefined) return { status: 'misread' };
  for (const findFood of [repository.findUserFoodByBarcode, products.findProductByBarcode]) {
    for (const gtin of gtins) {
      const food = await findFood(gtin);
      if (food) return { status: 'found', gtin, food };
    }
  }
  return { status: 'unknown', gtin: gtins[0] };
}
