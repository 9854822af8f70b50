import { screen, within } from '@testing-library/react-native';

import { buildEntry } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { getAlert } from '../support/screenQueries';
import { pressButton } from '../support/userActions';

test.each([
  ['/settings', /^Export CSV/, 'shareTextFile', "Couldn't export — try again"],
  ['/backup', 'Share the file', 'shareTextFile', "Couldn't create the backup — try again"],
  ['/report', 'Share PDF', 'sharePdf', "Couldn't create the report — try again"],
  ['/backup', 'Restore', 'pickFile', "Couldn't read that file — try again"],
])('on %s, a failure of %s changes nothing and can be retried', async (url, name, method, text) => {
  const app = await renderApp({ url, entries: [buildEntry({ date: YESTERDAY })] });
  const initialSnapshot = await app.repository.readSnapshot();
  app.files[method].mockRejectedValueOnce(new Error('Injected file fault'));

  await pressButton(name);
  expect(within(getAlert()).getByText(text)).toBeOnTheScreen();
  expect(await app.repository.readSnapshot()).toEqual(initialSnapshot);
  await pressButton(name);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(app.files[method]).toHaveBeenCalledTimes(2);
});
