import { findBarcodeDigits, formatGtin, listGtins } from '@/domain/barcode';

test.each(['051000012517', '0051000012517', '00051000012517'])('%s is the same GTIN', (digits) => {
  expect(listGtins(digits)).toEqual(['00051000012517']);
});

test.each([
  ['04963406', '00049000006346'],
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('the UPC-E %s expands to %s', (digits, gtin) => {
  expect(listGtins(digits)[0]).toBe(gtin);
});

test('an EAN-8 is padded', () => {
  expect(listGtins('96385074')).toEqual(['00000096385074']);
});

test('a wrong check digit gives no GTIN', () => {
  expect(listGtins('051000012518')).toEqual([]);
});

test.each([
  [' 0 51000-01251 7', '051000012517'],
  ['٠٤٩٦٣٤٠٦', '04963406'],
  ['1234567', null],
  ['7 up', null],
])('the barcode in "%s" is %s', (text, digits) => {
  expect(findBarcodeDigits(text)).toBe(digits);
});

test.each(['96385074', '051000012517', '4006381333931', '10051000012514'])(
  '%s is formatted as it is printed',
  (digits) => {
    expect(formatGtin(listGtins(digits)[0])).toBe(digits);
  },
);
