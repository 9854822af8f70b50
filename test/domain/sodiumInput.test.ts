import * as fc from 'fast-check';

import {
  formatSaltEquivalent,
  parseSodiumInput,
  parseSodiumMg,
  parseTargetInput,
  switchSodiumUnit,
  toSodiumInput,
} from '@/domain/sodiumInput';

import { assertProperty } from '../support/propertyTesting';

const parseSaltGrams = (text) => parseSodiumInput({ unit: 'gramsSalt', text });

const separatorArbitrary = fc.constantFrom('.', ',');

describe('mg of sodium', () => {
  test('every whole number in range is accepted, plain, grouped, padded or with its unit', () => {
    assertProperty({ sodiumMg: fc.nat(20_000) }, ({ sodiumMg }) => {
      const groupedText = sodiumMg.toLocaleString('en-US');
      for (const text of [`${sodiumMg}`, groupedText, ` ${sodiumMg} `, `${groupedText} mg`]) {
        expect(parseSodiumMg(text)).toEqual({ isValid: true, sodiumMg });
      }
    });
  });

  test('a number with one or two decimals is rejected', () => {
    assertProperty(
      { whole: fc.nat(20_000), separator: separatorArbitrary, decimals: fc.nat(99) },
      ({ whole, separator, decimals }) => {
        expect(parseSodiumMg(`${whole}${separator}${decimals}`).isValid).toBe(false);
      },
    );
  });

  test.each(['', '-1', '20001', '1.500', '0,500', '1,50,0', '1e3', '0x10', '<5', '5 g', '1 2'])(
    '"%s" is rejected',
    (text) => expect(parseSodiumMg(text).isValid).toBe(false),
  );
});

describe('grams of salt', () => {
  test('every value with two decimals is 400 mg a gram, with either separator', () => {
    assertProperty(
      { centigrams: fc.nat(5000), separator: separatorArbitrary },
      ({ centigrams, separator }) => {
        const text = (centigrams / 100).toFixed(2).replace('.', separator);
        expect(parseSaltGrams(text)).toEqual({ isValid: true, sodiumMg: centigrams * 4 });
      },
    );
  });

  test.each(['1,500', '1.500', '12,000'])('"%s" is rejected as a possible value in mg', (text) => {
    expect(parseSaltGrams(text).message).toMatch(/could be a figure in mg/);
  });

  test.each([
    ['0.125', 50],
    ['.5', 200],
    ['1.2 g', 480],
    ['50', 20_000],
  ])('"%s" is %d mg', (text, sodiumMg) => {
    expect(parseSaltGrams(text)).toEqual({ isValid: true, sodiumMg });
  });

  test.each(['', '.', '-1', '50.01', '1.2.3', '5 mg', 'trace'])('"%s" is rejected', (text) => {
    expect(parseSaltGrams(text).isValid).toBe(false);
  });

  test('the salt equivalent of 2,300 mg is 5.75 g', () => {
    expect(formatSaltEquivalent(2300)).toBe('5.75 g');
  });
});

test('any text gives either a message or a whole number from 0 to 20,000', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,- emg'), maxLength: 7 });
  assertProperty(
    { text, parse: fc.constantFrom(parseSodiumMg, parseSaltGrams) },
    ({ text, parse }) => {
      const { isValid, sodiumMg, message } = parse(text);
      const isInRange = Number.isInteger(sodiumMg) && sodiumMg >= 0 && sodiumMg <= 20_000;
      expect(isValid ? isInRange : message.length > 0).toBe(true);
    },
  );
});

test.each([
  ['99', false],
  ['100', true],
  ['20,000', true],
  ['20,001', false],
])('a target of %s mg has validity %s', (text, isValid) => {
  expect(parseTargetInput({ unit: 'mgSodium', text }).isValid).toBe(isValid);
});

test.each(['١٢٠٠', '۱۲۰۰', '๑๒๐๐', '１，２００'])('"%s" is 1,200 mg', (text) => {
  expect(parseSodiumMg(text).sodiumMg).toBe(1200);
});

test('Arabic digits and their decimal separator are parsed as grams of salt', () => {
  expect(parseSaltGrams('١٫٢').sodiumMg).toBe(480);
});

test('a stored value survives a switch of unit exactly', () => {
  assertProperty({ storedMg: fc.nat(20_000) }, ({ storedMg }) => {
    expect(
      parseSodiumInput(switchSodiumUnit(toSodiumInput('mgSodium', storedMg), 'gramsSalt')).sodiumMg,
    ).toBe(storedMg);
  });
});

test('"<0.01" grams of salt is parsed as its upper bound', () => {
  expect(parseSaltGrams('<0.01 g')).toEqual({ isValid: true, sodiumMg: 4 });
});
