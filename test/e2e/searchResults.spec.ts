import { searchFoods } from '../../scripts/screenshots/steps';
import { loadFoodCatalog, queryFoodCatalog } from '../../src/services/foodSearch';
import { expect, test } from './support/fixtures';
import { getSearchResult } from './support/locators';
import { openPreview } from './support/preview';
import { scrollUntilMounted } from './support/scrolling';

test('scrolling the results reaches the hundredth row', async ({ page }) => {
  const query = { text: 'bread', category: null, userFoods: [], logCountByFoodId: new Map() };
  const { food } = queryFoodCatalog(loadFoodCatalog(), query).bundledMatches[99];
  await openPreview(page, '/search');
  await searchFoods('bread')(page);
  const lastRow = getSearchResult(page, food.name);

  await scrollUntilMounted(page, lastRow);

  await expect(lastRow).toBeVisible();
});
