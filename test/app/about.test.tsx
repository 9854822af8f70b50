import { fireEvent, screen } from '@testing-library/react-native';

import { PRIVACY_POLICY_SECTIONS } from '@/components/about/privacyPolicy';
import productData from '@/data/productData.json';
import { MEDICAL_DISCLAIMER } from '@/domain/notices';
import { loadFoodCatalog } from '@/services/foodSearch';

import { renderApp } from '../support/renderApp';
import { getLabel } from '../support/screenQueries';
import { pressButton } from '../support/userActions';

test('names the sources, the data version and the disclaimer', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('About Sodiary');

  expect(screen.getAllByRole('link').map(getLabel).join('\n')).toMatch(
    /USDA FoodData Central[^]*Dietary Studies[^]*Standard Reference[^]*What We Eat in America/,
  );
  expect(screen.getByText(loadFoodCatalog().dataVersion)).toBeOnTheScreen();
  expect(screen.getByText(MEDICAL_DISCLAIMER)).toBeOnTheScreen();
});

test('opens a link only on a tap', async () => {
  const app = await renderApp({ url: '/about' });
  expect(app.openLink).not.toHaveBeenCalled();

  await fireEvent.press(screen.getByRole('link', { name: /^USDA FoodData Central/ }));

  expect(app.openLink.mock.calls).toEqual([['https://fdc.nal.usda.gov/']]);
});

test('shows an error when no browser opens', async () => {
  const app = await renderApp({ url: '/about' });
  app.openLink.mockRejectedValue(new Error('No browser is installed'));

  await fireEvent.press(screen.getByRole('link', { name: /^Inter/ }));

  expect(screen.getByText("Couldn't open a browser")).toBeOnTheScreen();
});

test('names the packaged food data set and its version', async () => {
  await renderApp({ url: '/about' });

  expect(screen.getByRole('link', { name: /USDA Branded Foods/ })).toBeOnTheScreen();
  expect(screen.getByText(productData.dataVersion)).toBeOnTheScreen();
});

test('opens the whole privacy policy', async () => {
  await renderApp({ url: '/about' });

  await pressButton('Privacy policy');

  for (const { text } of PRIVACY_POLICY_SECTIONS) expect(screen.getByText(text)).toBeOnTheScreen();
});
