import { createKeyRecycler } from '@/components/search/keyRecycler';

describe('createKeyRecycler', () => {
  test('keeps the key of an id that moves', () => {
    const assignKeys = createKeyRecycler();
    assignKeys(['a', 'b']);
    expect(assignKeys(['b', 'a'])).toEqual([1, 0]);
  });

  test('gives new ids the keys of removed ids before it creates keys', () => {
    const assignKeys = createKeyRecycler();
    assignKeys(['a', 'b']);
    expect(assignKeys(['b', 'c', 'd'])).toEqual([1, 0, 2]);
  });
});
