import { normalizeHouseholdText } from '../../../scripts/productCatalog/householdText';

test.each([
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
