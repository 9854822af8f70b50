import * as fc from 'fast-check';

import { splitMatchedText } from '@/services/foodSearch';

test.each([
  ['Bread, white', 'white bread', ['Bread', 'white']],
  ['Banana, raw', 'bana', ['Banana']],
  ['Strawberries, raw', 'strawberry', ['Strawberries']],
  ['Mom’s jalapeño soup', 'moms jalapeno', ['Mom’s', 'jalapeño']],
  ['Hot dog, beef', 'hotdog', ['Hot', 'dog']],
  ['Rice, without salt', 'unsalted', ['without', 'salt']],
  ['Bread, white', '', []],
  ['Milk (2%)', '(', []],
])('marks in "%s" the words that "%s" matches', (name, text, expectedWords) => {
  const matchedSegments = splitMatchedText(name, text).filter(({ isMatch }) => isMatch);
  expect(matchedSegments.map((segment) => segment.text)).toEqual(expectedWords);
});

test('returns segments that join back to the name', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  const property = fc.property(textArbitrary, textArbitrary, (name, text) => {
    const segments = splitMatchedText(name, text + name.slice(0, 2));
    expect(segments.map((segment) => segment.text).join('')).toBe(name);
  });
  fc.assert(property, { seed: 20270110 });
});
