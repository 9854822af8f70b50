import { createProductCatalog } from '../../../scripts/productCatalog/createProductCatalog';
import { createProductFile } from '../../../scripts/productCatalog/createProductFile';
import type { BrandedRecord } from '../../../scripts/productCatalog/readBrandedRecords';
import { createRecord } from './brandedFixture';

describe('plausibility', () => {
  const peers = Array.from({ length: 20 }, (_, index) => createRecord({ fdcId: index + 2 }));

  test.each<[string, Partial<BrandedRecord>]>([
    ['negative or more sodium than salt', { sodiumMgPer100: 60_000, servingSize: 1 }],
    ['over 5,000 mg a serving', { servingSize: 400 }],
    ['far below similar products', { sodiumMgPer100: 2 }],
    ['far above similar products', { sodiumMgPer100: 9000 }],
  ])('omits and counts a record by the rule "%s"', (rule, overrides) => {
    const catalog = createProductCatalog([createRecord(overrides), ...peers], []);
    expect(catalog.omittedCounts[rule]).toBe(1);
    expect(catalog.products.map(({ record }) => record)).toEqual(peers);
  });

  test.each<Partial<BrandedRecord>>([
    { description: 'SALT', sodiumMgPer100: 42_143, servingSize: 1.4 },
    { description: 'BOUILLON', sodiumMgPer100: 24_000, servingSize: 4 },
    { description: 'ELECTROLYTE MIX', sodiumMgPer100: 16_000, servingSize: 6 },
    { description: 'NO SALT ADDED RAMEN', sodiumMgPer100: 0 },
  ])('keeps $description', (overrides) => {
    const { products } = createProductCatalog([createRecord(overrides), ...peers], []);
    expect(products).toHaveLength(peers.length + 1);
  });
});

describe('search rows', () => {
  const records = [
    createRecord({ fdcId: 1, description: 'BEEF RAMEN 3OZ', modifiedDate: '2024-01-01' }),
    createRecord({ fdcId: 2, description: 'RAMEN, BEEF, 12 PACK', modifiedDate: '2018-01-01' }),
  ];

  test('merges the packs of a product into the row of the newest', () => {
    const { rankedProducts } = createProductCatalog(records, []);
    expect(rankedProducts.map(({ product }) => product.record.fdcId)).toEqual([1]);
  });

  test('ranks first a brand that an everyday food names', () => {
    const { rankedProducts } = createProductCatalog(
      [createRecord({ brandName: 'MARUCHAN' }), createRecord({ fdcId: 2 })],
      [{ name: 'Soup, ramen', synonyms: ['Maruchan'] }],
    );
    expect(rankedProducts[0]!.product.brandKey).toBe('maruchan');
  });

  test('writes the same bytes twice', async () => {
    const createBytes = async () =>
      Buffer.from(await createProductFile(createProductCatalog(records, [])));
    expect((await createBytes()).equals(await createBytes())).toBe(true);
  });
});
