import { screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { ANDROID_FOCUS_DELAY_MS } from '@/hooks/ui/useFocusOnReturn';

import { renderApp } from '../support/renderApp';
import { getHeading, queryButton } from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  openWhiteBread,
  pressAndroidBack,
  pressButton,
  submitSheet,
  waitForSheetToClose,
} from '../support/userActions';

test('a screen reader finds the Close button of a sheet, and not its backdrop', async () => {
  await renderApp();
  await pressButton('Quick add');

  expect(screen.getAllByLabelText('Close')).toEqual([queryButton('Close')]);
});

test('Search requests focus only when the closed sheet no longer blocks it', async () => {
  await renderApp({ url: '/search' });
  await openWhiteBread();
  // As in React Native, only the first request reaches the native view.
  let isBlocked = Platform.OS === 'android';
  let isFocused;
  jest.mocked(TextInput.prototype.focus).mockImplementationOnce(() => (isFocused = !isBlocked));

  await submitSheet(/^1 serving/);
  // react-native-screens lifts the block after the frame that unmounts the sheet.
  await advanceTime(32);
  isBlocked = false;
  await advanceTime(ANDROID_FOCUS_DELAY_MS);

  expect(isFocused).toBe(true);
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test.each([
      ['Quick Add', () => pressButton('Quick add')],
      ['the Serving Picker', openWhiteBread],
    ])('closes %s first, and then the screen under it', async (_sheetName, openSheet) => {
      await renderApp();
      await pressButton('Add food');
      await openSheet();

      await pressAndroidBack();
      await waitForSheetToClose();
      expect(getHeading('Add food')).toBeOnTheScreen();
      await pressAndroidBack();

      expect(getHeading('Today')).toBeOnTheScreen();
    });

    test.each(['/quick-add', '/food/new'])('asks before it discards text on %s', async (url) => {
      await renderApp({ url });
      await enterText('Sodium in mg', '320');

      await pressAndroidBack();

      expect(getHeading('Discard changes?')).toBeOnTheScreen();
    });
  });
}
