import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chooseBrandNames, readBrand } from '../../scripts/productCatalog/brandNames';
import { findCategory } from '../../scripts/productCatalog/categories';
import { createProductCatalog } from '../../scripts/productCatalog/createProductCatalog';
import { createProductFile } from '../../scripts/productCatalog/createProductFile';
import { normalizeHouseholdText } from '../../scripts/productCatalog/householdText';
import { normalizeGtin } from '../../scripts/productCatalog/normalizeGtin';
import { normalizeProductName } from '../../scripts/productCatalog/productNames';
import {
  type BrandedRecord,
  readBrandedRecords,
} from '../../scripts/productCatalog/readBrandedRecords';

function createRecord(overrides: Partial<BrandedRecord>): BrandedRecord {
  return {
    fdcId: 1,
    description: 'RAMEN',
    brandName: 'TEST',
    brandOwner: '',
    gtin: null,
    servingSize: 40,
    sizeUnit: 'g',
    householdText: '',
    usdaCategory: 'Other Soups',
    sodiumMgPer100: 1500,
    modifiedDate: '2020-01-01',
    publicationDate: '',
    ...overrides,
  };
}

describe('text', () => {
  it.each([
    ["TRADER JOE'S, MINI PITA POCKETS, WHEAT", "TRADER JOE'S", 'Mini pita pockets, wheat'],
    ['EGGO WAFFLES HOMESTYLE 1.23OZ 120CT', 'Eggo', 'Waffles homestyle'],
    ['TERIYAKI BEEF JERKY, TERIYAKI', "JACK LINK'S", 'Teriyaki beef jerky'],
    ['Hunts Four Cheese Pasta Sauce, 24 oz. Can', "Hunt's", 'Four cheese pasta sauce'],
    ['2% ITALIAN BBQ DIP', '', '2% Italian BBQ dip'],
  ])('normalizes the name %s', (description, brand, expected) => {
    expect(normalizeProductName(description, brand)).toBe(expected);
  });

  it.each([
    [["CAMPBELL'S"], "Campbell's"],
    [['Welchs', 'Welchs', "WELCH'S"], "Welch's"],
    [['MCCORMICK'], 'McCormick'],
    [['SKINNYPOP', 'SKINNYPOP', 'SkinnyPop'], 'SkinnyPop'],
  ])('chooses one brand name for %j', (spellings, expected) => {
    expect([...chooseBrandNames(spellings).values()]).toEqual([expected]);
  });

  it.each([
    ['Goya Foods, Inc.', 'Goya Foods'],
    ['NOT A BRANDED ITEM', ''],
  ])('reads the owner %s where there is no brand', (brandOwner, expected) => {
    expect(readBrand({ brandName: '', brandOwner })).toBe(expected);
  });

  it.each([
    ['8 OZA', 240, '8 fl oz'],
    ['1 ONZ', 28, '1 oz'],
    ['0.33 cup', 40, '1/3 cup'],
    ['11/4 Cup', 40, '1 1/4 cup'],
    ['2 Waffles | null', 70, '2 waffles'],
    ['1/2 cup (120mL) condensed soup', 120, '1/2 cup condensed soup'],
    ['3/4 cup (20g) (age 1-3 years)', 20, '3/4 cup, for toddlers'],
    ['70 GRM', 70, '1 serving'],
    ['Amount/serving', 30, '1 serving'],
    ['12 ONZ', 28, '1 serving'],
  ])('normalizes the serving %s', (householdText, servingSize, expected) => {
    expect(normalizeHouseholdText({ householdText, servingSize, sizeUnit: 'g' })).toBe(expected);
  });

  it.each([
    ['Canned Condensed Soup', 'Tomato soup', 'Soups'],
    ['Nut & Seed Butters', 'Peanut butter', 'Beans & nuts'],
    ['Popcorn, Peanuts, Seeds & Related Snacks', 'Popcorn', 'Snacks'],
    ['', 'Oysters', null],
  ])('maps the category "%s"', (usdaCategory, name, expected) => {
    expect(findCategory(usdaCategory, name)).toBe(expected);
  });
});

it.each([
  ['51000012517', '00051000012517'],
  ['05100001251', '00051000012517'],
  ['04963406', '00049000006346'],
  ['051000012518', null],
])('normalizes the barcode %s', (barcode, expected) => {
  expect(normalizeGtin(barcode)).toBe(expected);
});

describe('plausibility', () => {
  const peers = Array.from({ length: 20 }, (_, index) => createRecord({ fdcId: index + 2 }));

  it.each<[string, Partial<BrandedRecord>]>([
    ['negative or more sodium than salt', { sodiumMgPer100: 60_000, servingSize: 1 }],
    ['over 5,000 mg a serving', { servingSize: 400 }],
    ['far below similar products', { sodiumMgPer100: 2 }],
    ['far above similar products', { sodiumMgPer100: 9000 }],
  ])('omits and counts a value that is %s', (rule, overrides) => {
    const catalog = createProductCatalog([createRecord(overrides), ...peers], []);
    expect(catalog.omittedCounts[rule]).toBe(1);
    expect(catalog.products.map(({ record }) => record)).toEqual(peers);
  });

  it.each<Partial<BrandedRecord>>([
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

  it('gives one row, the newest, for many packs', () => {
    const { rankedProducts } = createProductCatalog(records, []);
    expect(rankedProducts.map(({ product }) => product.record.fdcId)).toEqual([1]);
  });

  it('puts a brand that the everyday foods name first', () => {
    const { rankedProducts } = createProductCatalog(
      [createRecord({ brandName: 'MARUCHAN' }), createRecord({ fdcId: 2 })],
      [{ name: 'Soup, ramen', synonyms: ['Maruchan'] }],
    );
    expect(rankedProducts[0]!.product.brandKey).toBe('maruchan');
  });

  it('writes the same bytes twice', async () => {
    const createBytes = async () =>
      Buffer.from(await createProductFile(createProductCatalog(records, [])));
    expect((await createBytes()).equals(await createBytes())).toBe(true);
  });
});

describe("USDA's full layout", () => {
  let directory: string;
  const writeTable = (name: string, lines: string[]) =>
    writeFileSync(path.join(directory, name), lines.join('\n'));

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'branded-'));
    writeTable('food.csv', ['publication_date,description,fdc_id', ',OLD,1', ',NEW,2', ',GONE,3']);
    writeTable('food_nutrient.csv', [
      'id,fdc_id,nutrient_id,amount',
      '1,1,1093,10',
      '2,2,1093,20',
      '3,2,1003,99',
      '4,3,1093,30',
    ]);
    writeTable('branded_food.csv', [
      'fdc_id,gtin_upc,serving_size,serving_size_unit,discontinued_date,brand_owner,brand_name,household_serving_fulltext,branded_food_category,modified_date',
      '2,00051000012517,120,MLT,,,,,,',
      '1,051000012517,120,ml,,,,,,',
      '3,04963406,355,ml,2020-01-01,,,,,',
      '4,016000275287,20,g,,,,,,',
    ]);
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  it('keeps the newest record of each current barcode that has sodium', async () => {
    expect(await readBrandedRecords(directory)).toMatchObject({
      records: [{ fdcId: 2, description: 'NEW', sodiumMgPer100: 20, sizeUnit: 'ml' }],
      omittedCounts: { 'no sodium or serving size': 1, superseded: 1, discontinued: 1 },
    });
  });

  it('names a missing column', async () => {
    writeTable('food.csv', ['fdc_id,publication_date', '2,']);
    await expect(readBrandedRecords(directory)).rejects.toThrow('lacks the columns description');
  });
});
