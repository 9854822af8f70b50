import { renderApp } from '../support/renderApp';
import { getHeading } from '../support/screenQueries';
import { pressButton } from '../support/userActions';

test.each([
  ['/nowhere', 'Page not found'],
  ['/entry/deleted', 'Entry not found'],
  ['/food/deleted', 'Food not found'],
  ['/serving-picker?foodId=b-1', 'Food not found'],
  ['/serving-picker', 'Food not found'],
  ['/day/2026-02-30', 'Day not found'],
  ['/day/2026-05-07', 'Day not found'],
  ['/search?date=2026-05-07', 'Day not found'],
  ['/quick-add?date=yesterday', 'Day not found'],
])('%s shows "%s", and "Go back" opens Today', async (url, title) => {
  await renderApp({ url });
  expect(getHeading(title)).toBeOnTheScreen();

  await pressButton('Go back');

  expect(getHeading('Today')).toBeOnTheScreen();
});
