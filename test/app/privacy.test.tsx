import { screen } from '@testing-library/react-native';

import { PRIVACY_POLICY_SECTIONS } from '@/components/about/privacyPolicy';
import productData from '@/data/productData.json';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('About names the packaged food data set and its version', async () => {
  await renderApp({ url: '/about' });

  expect(screen.getByRole('link', { name: /USDA Branded Foods/ })).toBeOnTheScreen();
  expect(screen.getByText(productData.dataVersion)).toBeOnTheScreen();
});

test('About opens the whole privacy policy', async () => {
  await renderApp({ url: '/about' });

  await pressButton('Privacy policy');

  for (const { text } of PRIVACY_POLICY_SECTIONS) expect(screen.getByText(text)).toBeOnTheScreen();
});
