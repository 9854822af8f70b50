import { screen } from '@testing-library/react-native';

import { PRIVACY_POLICY_SECTIONS } from '@/components/about/privacyPolicy';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('About opens the whole privacy policy', async () => {
  await renderApp({ url: '/about' });

  await pressButton('Privacy policy');

  for (const { text } of PRIVACY_POLICY_SECTIONS) expect(screen.getByText(text)).toBeOnTheScreen();
});
