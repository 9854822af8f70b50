import { chooseBrandNames, readBrand } from '../../../scripts/productCatalog/brandNames';

test.each([
  [["CAMPBELL'S"], "Campbell's"],
  [['Welchs', 'Welchs', "WELCH'S"], "Welch's"],
  [['MCCORMICK'], 'McCormick'],
  [['SKINNYPOP', 'SKINNYPOP', 'SkinnyPop'], 'SkinnyPop'],
])('chooses one brand name for %j', (spellings, expected) => {
  expect([...chooseBrandNames(spellings).values()]).toEqual([expected]);
});

test.each([
  ['Goya Foods, Inc.', 'Goya Foods'],
  ['NOT A BRANDED ITEM', ''],
])('reads the owner %s where there is no brand', (brandOwner, expected) => {
  expect(readBrand({ brandName: '', brandOwner })).toBe(expected);
});
