import { listSynonyms } from '../../../scripts/foodCatalog/synonyms';

test('keeps brands as synonyms, without scope notes or repeats of the name', () => {
  const descriptions = ['Pepsi', 'NS as to caffeine', 'all flavors', 'cola, NFS', 'Coke'];
  expect(listSynonyms(descriptions, 'Soft drink, cola')).toEqual(['Coke', 'Pepsi']);
});

test('drops a no-salt synonym from a food whose value includes salt', () => {
  expect(listSynonyms(['salt free'], 'Rice cake')).toEqual([]);
});

test('keeps a no-salt synonym on a reduced-sodium food', () => {
  expect(listSynonyms(['no salt added'], 'Corn, reduced sodium')).toEqual(['no salt added']);
});
