import { findCategory } from '../../../scripts/productCatalog/categories';

test.each([
  ['Canned Condensed Soup', 'Tomato soup', 'Soups'],
  ['Nut & Seed Butters', 'Peanut butter', 'Beans & nuts'],
  ['Popcorn, Peanuts, Seeds & Related Snacks', 'Popcorn', 'Snacks'],
  ['', 'Oysters', null],
])('maps the category "%s"', (usdaCategory, name, expected) => {
  expect(findCategory(usdaCategory, name)).toBe(expected);
});
