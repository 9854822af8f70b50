import { normalizeProductName } from '../../../scripts/productCatalog/productNames';

test.each([
  ["TRADER JOE'S, MINI PITA POCKETS, WHEAT", "TRADER JOE'S", 'Mini pita pockets, wheat'],
  ['EGGO WAFFLES HOMESTYLE 1.23OZ 120CT', 'Eggo', 'Waffles homestyle'],
  ['TERIYAKI BEEF JERKY, TERIYAKI', "JACK LINK'S", 'Teriyaki beef jerky'],
  ['Hunts Four Cheese Pasta Sauce, 24 oz. Can', "Hunt's", 'Four cheese pasta sauce'],
  ['2% ITALIAN BBQ DIP', '', '2% Italian BBQ dip'],
])('normalizes the name %s', (description, brand, expected) => {
  expect(normalizeProductName(description, brand)).toBe(expected);
});
