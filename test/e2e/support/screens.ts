import { expect } from './fixtures';
import { openScene } from './preview';

/** For each screen's scene, text that appears once its data has loaded. */
export const LOADED_TEXT_BY_SCENE = {
  'today-first-launch': 'Nothing logged today',
  'today-extremes': '12,345',
  'day-detail': 'Log again',
  'recipe-editor': 'mg a serving',
  'recipe-ingredient': 'Remove ingredient',
  'day-note': 'Note (optional)',
  'meal-menu': 'Save as a recipe',
  'picker-past-day': 'Evening',
  'search-results': 'Everyday foods',
  'picker-salt-choice': /over by/,
  'picker-product': 'My label differs',
  'scan-denied': 'Open Settings',
  'picker-other-amount': 'Add 581 mg',
  'quick-add-label': '492 mg sodium',
  'quick-add-salt-and-food': 'Serving',
  'entry-edit': 'Delete entry',
  history: '12,345',
  trends: 'Top sources',
  'my-foods': 'Salt tablet',
  'food-editor': 'Delete food',
  settings: /^[\d,]+ entries$/,
  'target-history': 'No target',
  report: 'Days logged',
  backup: 'From a backup file',
  'restore-preview': 'Add to my diary',
  about: 'Data version',
};

/** The extremes diary has no foods of the user's own, and the first launch has no diary. */
const SCENES_WITH_FIXED_DIARY = [
  'today-first-launch',
  'my-foods',
  'food-editor',
  'recipe-editor',
  'recipe-ingredient',
];

/** Opens a scene on the diary with the longest names and a total of 12,345 mg. */
export async function openScreen(page, sceneName, fontScale) {
  const demoParams = SCENES_WITH_FIXED_DIARY.includes(sceneName) ? {} : { demo: 'extremes' };
  await openScene(page, sceneName, { ...demoParams, fontScale });
  const loadedText = page.getByText(LOADED_TEXT_BY_SCENE[sceneName]).filter({ visible: true });
  await expect(loadedText.first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
}
