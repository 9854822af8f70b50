import * as fc from 'fast-check';

import { formatQuantity, parseQuantity } from '@/domain/quantityInput';

import { assertProperty } from '../support/propertyTesting';

test.each([
  ['3', 3],
  [' 0.75 ', 0.75],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['2.', 2],
  ['3/4', 0.75],
  ['1 1/2', 1.5],
  ['¾', 0.75],
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['1⁄4', 0.25],
  ['0.125', 0.125],
  ['1500', 1500],
  ['٢٫٥', 2.5],
  ['๑๕๐', 150],
  ['１／２', 0.5],
])('"%s" is %d', (text, quantity) => {
  expect(parseQuantity(text)).toEqual({ isValid: true, quantity });
});

test.each([
  ['0', /above 0/],
  ['0/4', /above 0/],
  ['-1', /above 0/],
  ['−1', /above 0/],
  ['2-3', /not a range/],
  ['2 – 3', /not a range/],
  ['2 to 3', /not a range/],
  ['1,500', /could mean 1500/],
  ['1.500', /could mean 1500/],
  ['', /such as/],
  ['1/0', /such as/],
  ['1e3', /such as/],
  ['1 2', /such as/],
  ['1,2,3', /such as/],
  ['some', /such as/],
  ['100001', /up to 100,000/],
])('"%s" is rejected with its reason', (text, reason) => {
  expect(parseQuantity(text)).toEqual({ isValid: false, message: expect.stringMatching(reason) });
});

test('a formatted quantity parses to the same value', () => {
  assertProperty(
    {
      numerator: fc.integer({ min: 1, max: 5000 }),
      denominator: fc.constantFrom(1, 2, 3, 4, 7, 8, 16, 100, 1000),
    },
    ({ numerator, denominator }) => {
      expect(parseQuantity(formatQuantity(numerator / denominator)).quantity).toBeCloseTo(
        numerator / denominator,
        3,
      );
    },
  );
});
