import type { BrandedRecord } from '../../../scripts/productCatalog/readBrandedRecords';

export function createRecord(overrides: Partial<BrandedRecord>): BrandedRecord {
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
