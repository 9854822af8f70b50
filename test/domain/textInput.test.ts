import { parseLabel, truncateText } from '@/domain/textInput';

test('a quick add with a blank label is named "Quick add"', () => {
  expect(parseLabel('  ')).toEqual({ isValid: true, text: 'Quick add' });
});

describe('truncateText', () => {
  test('cuts at a word boundary', () => {
    expect(truncateText('Lentil soup, Sunday batch', 16)).toBe('Lentil soup…');
  });

  test('counts an emoji as one character', () => {
    expect(truncateText('Ramen 🍜🍜', 8)).toBe('Ramen 🍜🍜');
  });

  test('does not split a surrogate pair', () => {
    expect(truncateText('🍜'.repeat(5), 4)).toBe('🍜🍜🍜…');
  });
});
