import { selectTopSources } from '@/domain/sodiumSources';

const buildSource = (name, totalMg) => ({ name, totalMg, entryCount: 1 });

test('each of the five top sources has its share of all the sodium', () => {
  const sources = [...'ABCDEFGHIJ'].map((name) => buildSource(name, 100));
  expect(selectTopSources(sources).map(({ share }) => share)).toEqual(Array(5).fill(0.1));
});

test('names that differ in case and spacing are one source', () => {
  const sources = [
    buildSource('Ramen', 1202),
    buildSource('Chili', 900),
    buildSource('chili ', 800),
  ];
  expect(selectTopSources(sources)).toMatchObject([
    { name: 'Chili', totalMg: 1700, entryCount: 2 },
    { name: 'Ramen' },
  ]);
});
