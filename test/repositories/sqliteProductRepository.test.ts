import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import productData from '@/data/productData.json';
import { parseUnitText } from '@/domain/amounts/unitText';
import { listGtins } from '@/domain/barcode';
import type { FoodCategory } from '@/domain/foodCategory';
import { calculateProductServingMg, formatProductName } from '@/domain/product';
import { createSqliteProductRepository } from '@/repositories/sqliteProductRepository';

import { createCommittedProductRepository, PRODUCT_FILE_PATH } from '../support/productDatabase';

const repository = createCommittedProductRepository();

function searchProducts(text: string, category: FoodCategory | null = null) {
  return repository.searchProducts({ text, category, limit: 100 });
}

describe('the committed file', () => {
  test('is the one that productData.json describes', () => {
    const bytes = readFileSync(PRODUCT_FILE_PATH);
    expect(productData).toMatchObject({
      byteCount: bytes.length,
      fileVersion: createHash('sha256').update(bytes).digest('hex').slice(0, 12),
    });
  });

  test('holds at least 390,000 products in at most 48 MB', () => {
    expect(productData.productCount).toBeGreaterThanOrEqual(390_000);
    expect(productData.byteCount).toBeLessThanOrEqual(48_000_000);
  });

  test('has serving texts with a parsable count and size', async () => {
    const products = await repository.searchProducts({
      text: 'organic',
      category: null,
      limit: 5000,
    });
    const unparsedProducts = products.filter(({ servingText }) => {
      const { size, name } = parseUnitText(servingText);
      return size === null || /^\d/.test(name);
    });
    expect(products).toHaveLength(5000);
    expect(unparsedProducts).toEqual([]);
  });
});

describe('searchProducts', () => {
  test.each([
    ['gatorade zero', /^Gatorade .*zero/i],
    ['stouffers lasagna', /^Stouffer's .*lasagna/i],
    ['fig newton', /Newtons .*fig/i],
    ['mrs dash', /^Mrs\. Dash /],
    ['babybel', /^Babybel .*cheese/],
    ['liquid iv', /^Liquid I\.V\. /],
    ['campbells chicken noodle', /^Campbell's (Condensed )?chicken noodle soup$/i],
    ['M & M', /^M&M's /],
    ['m&ms', /^M&M's /],
    ['gator', /^Gatorade /],
    ['gatorade z', /^Gatorade /],
    ['oreo cooki', /^Oreo .*cookies/i],
  ])('finds %s first', async (text, expected) => {
    const [product] = await searchProducts(text);
    expect(formatProductName(product!)).toMatch(expected);
  });

  test.each([
    ['blueberry', 'blueberries'],
    ['jalapeno', 'JALAPEÑO'],
    ['campbells soup', 'Campbell’s soup'],
  ])('gives the same first row for %s and %s', async (first, second) => {
    const [expected] = await searchProducts(first);
    expect((await searchProducts(second))[0]!.fdcId).toBe(expected!.fdcId);
  });

  test('applies the category', async () => {
    const products = await searchProducts('chicken', 'Soups');
    expect(products.map(({ category }) => category)).toEqual(Array(100).fill('Soups'));
  });

  test.each(['"oreo', 'oreo*', '-oreo', '(oreo', 'OR oreo', '^oreo:'])(
    'does not parse %s as full-text syntax',
    async (text) => {
      expect(await searchProducts(text)).toEqual(await searchProducts('oreo'));
    },
  );

  test.each(['', ' * ', 'zzqqxx'])('finds nothing for "%s"', async (text) => {
    expect(await searchProducts(text)).toEqual([]);
  });
});

describe('findProductByBarcode', () => {
  test.each(['051000012517', '0051000012517', '00051000012517'])(
    'finds the soup by %s',
    async (digits) => {
      const product = (await repository.findProductByBarcode(listGtins(digits)[0]!))!;
      expect(product).toMatchObject({
        id: 'b-2775416',
        brand: "Campbell's",
        servingText: '1/2 cup condensed soup (120 ml)',
      });
      expect(calculateProductServingMg(product)).toBe(840);
    },
  );

  test('finds a product by its UPC-E', async () => {
    expect(await repository.findProductByBarcode(listGtins('04963406')[0]!)).toMatchObject({
      fdcId: 2743960,
      labelYear: 2025,
    });
  });

  test('returns null for an unknown barcode', async () => {
    expect(await repository.findProductByBarcode('99999999999997')).toBeNull();
  });
});

test('lists products in the given order, without an fdcId that the file lacks', async () => {
  const products = await repository.listProducts([2775416, 2655912, 2743960]);
  expect(products.map(({ fdcId }) => fdcId)).toEqual([2775416, 2743960]);
});

describe('vocabulary', () => {
  test('finds the words that name a brand', async () => {
    const [brand] = await repository.findBrands('(Jimmy Dean) chicken biscuit');
    expect(brand).toMatchObject({ brand: 'Jimmy Dean', words: ['jimmy', 'dean'] });
  });

  test('rates a national brand above a store brand', async () => {
    const brands = await repository.findBrands('kroger gatorade');
    expect(brands.map(({ brand }) => brand)).toEqual(['Gatorade', 'Kroger']);
  });

  test.each([
    ['corona', 3],
    ['gatorad', 0],
    ['', 0],
  ])('counts the products with the whole word "%s"', async (text, expected) => {
    expect(await repository.countProducts(text, 3)).toBe(expected);
  });
});

test('opens the file again after a failure, and then keeps it open', async () => {
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk full'))
    .mockResolvedValue({ getAllAsync: async () => [] });
  const productRepository = createSqliteProductRepository(openDatabase);
  await expect(productRepository.listProducts([1])).rejects.toThrow('disk full');
  await productRepository.listProducts([1]);
  await productRepository.listProducts([1]);
  expect(openDatabase).toHaveBeenCalledTimes(2);
});
