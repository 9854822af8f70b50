import { rewordName, rewordPortion } from '../../../scripts/foodCatalog/rewording';

test.each([
  ['Cheese, NFS', 'Cheese'],
  ['Hot dog sandwich, NFS, on white bun', 'Hot dog sandwich, on white bun'],
  ['Fish, NS as to type, baked or broiled', 'Fish, baked or broiled'],
  ['Pork bacon, NS as to fresh, smoked or cured, cooked', 'Pork bacon, cooked'],
  ['Cream, NS as to light, heavy, or half and half', 'Cream'],
  ['Bread, high fiber, white or NFS, toasted', 'Bread, high fiber, white, toasted'],
  ['Pizza,  medium crust ', 'Pizza, medium crust'],
  ['Lettuce, for use on a sandwich', 'Lettuce, on a sandwich'],
])('rewords the name "%s" as "%s"', (description, expectedName) => {
  expect(rewordName(description)).toBe(expectedName);
});

test.each([
  ['1 fl oz (NFS)', '1 fl oz'],
  ['1 pretzel, NS as to size', '1 pretzel'],
  ['1 medium or regular slice', '1 medium slice'],
  ['1 small or thin/very thin slice', '1 small or thin slice'],
  ['1 miniature/bite size pancake', '1 mini pancake'],
  ['1 large piece/slice', '1 large piece'],
  ['2 tablespoons', '2 tbsp'],
  ['1 teaspoon', '1 tsp'],
  ['Juice of 1 lime (2" dia)', '1 lime, juiced (2" across)'],
  ['Skin from 1 small', '1 small skin'],
  ['Topping from 1 piece', '1 piece, topping only'],
  ['0.5 cup', '1/2 cup'],
  ['1 cup (1 NLEA serving)', '1 cup'],
  ['1 6 oz container', '1 container (6 oz)'],
  ['1 oz, dry, yields', '1 oz, dry, as prepared'],
])('rewords the portion "%s" as "%s"', (description, expectedText) => {
  expect(rewordPortion(description)).toBe(expectedText);
});
