import { normalizeGtin } from '../../../scripts/productCatalog/normalizeGtin';

test.each([
  ['51000012517', '00051000012517'],
  ['05100001251', '00051000012517'],
  ['04963406', '00049000006346'],
  ['051000012518', null],
])('normalizes the barcode %s', (barcode, expected) => {
  expect(normalizeGtin(barcode)).toBe(expected);
});
