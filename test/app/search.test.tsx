import { screen } from '@testing-library/react-native';
import { processColor, TextInput } from 'react-native';

import { COLORS } from '@/constants/colors';
import { ANDROID_FOCUS_DELAY_MS } from '@/hooks/ui/useFocusOnReturn';

import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import {
  getButton,
  getField,
  getOption,
  getText,
  listAnnouncements,
  listButtons,
  listEntryLabels,
  listFoodLabels,
  listVisibleElements,
} from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  fillFields,
  openWhiteBread,
  pressButton,
  selectOption,
  submitSheet,
} from '../support/userActions';

const mockRecordRender = jest.fn();
const NO_MATCH_ROW = /^No match — add your own food/;

// Every text on a screen passes through this component, so its renders show what has rendered.
jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text: function RecordingText(props) {
      mockRecordRender(props.children);
      return <Text {...props} />;
    },
  };
});

describe('after a save', () => {
  async function logFromSearch(options) {
    const app = await renderApp({ url: '/search', ...options });
    await selectOption('Bakery');
    await openWhiteBread();
    jest.mocked(TextInput.prototype.focus).mockClear();
    await submitSheet(/^2 servings/);
    return app;
  }

  test('Search stays open with its field cleared and focused', async () => {
    await logFromSearch();
    await advanceTime(ANDROID_FOCUS_DELAY_MS);

    expect(getField('Search foods')).toHaveDisplayValue('');
    expect(getOption('All')).toBeChecked();
    expect(TextInput.prototype.focus).toHaveBeenCalled();
  });

  test("the footer shows the day's running total", async () => {
    await logFromSearch({ targets: [buildTarget()], entries: [buildEntry({ sodiumMg: 1000 })] });

    expect(screen.getByText('Today 1,252 mg')).toBeOnTheScreen();
    expect(screen.getByText('748 mg left')).toBeOnTheScreen();
  });

  test('an announced toast offers Undo', async () => {
    await logFromSearch();
    expect(listAnnouncements()).toContain('Added 252 mg · Bread, white');

    await pressButton('Undo');

    expect(screen.getByText('Today 0 mg')).toBeOnTheScreen();
  });
});

test('dismissing the Serving Picker keeps the search text', async () => {
  await renderApp({ url: '/search' });
  await openWhiteBread();

  await submitSheet('Close');

  expect(getField('Search foods')).toHaveDisplayValue('white bread');
});

test('an empty field lists recent foods, then common ones', async () => {
  await renderApp({ url: '/search', entries: [buildBundledEntry()] });

  expect(screen.getAllByRole('heading', { name: /Recent|Common foods/ }).map(getText)).toEqual([
    'Recent',
    'Common foods',
  ]);
  expect(listFoodLabels()[0]).toBe('Bread, white, 1 medium slice (28 g), 126 mg');
});

test('a category combines with the text, for user foods too', async () => {
  await renderApp({
    url: '/search',
    userFoods: [
      buildUserFood({ name: 'Chicken broth', category: 'Soups' }),
      buildUserFood({ name: 'Chicken wrap', category: 'Sandwiches' }),
    ],
  });

  await enterText('Search foods', 'chicken');
  await selectOption('Soups');

  const [firstLabel, ...otherLabels] = listFoodLabels().slice(0, 3);
  expect(firstLabel).toMatch(/^Chicken broth/);
  expect(otherLabels).not.toHaveLength(0);
  expect(otherLabels.filter((label) => !/soup|broth|stew|ramen/i.test(label))).toEqual([]);
});

test('a row that matched through a synonym shows it', async () => {
  await renderApp({ url: '/search' });

  await enterText('Search foods', 'oreo');

  expect(listButtons(/^Cookie, chocolate sandwich/)[0]).toHaveTextContent(/Also: Oreo/);
});

test('a staple that has an unsalted record says that it includes salt', async () => {
  await renderApp({ url: '/search' });

  await enterText('Search foods', 'white rice');

  expect(getButton(/^Rice, white, cooked, no added fat/)).toHaveTextContent(/includes salt/);
});

test('a misspelling shows the nearest spelling, labelled', async () => {
  await renderApp({ url: '/search' });

  await enterText('Search foods', 'brocolli');

  expect(screen.getByText('Showing results for “broccoli”')).toBeOnTheScreen();
  expect(listFoodLabels()[0]).toMatch(/^Broccoli/);
});

test.each(['Zzyzx', 'Zzyzx% qxz&zqx=qqz #zzq (xqx/qzq)+?'])(
  'no match for "%s" opens the Food Editor with that name',
  async (name) => {
    await renderApp({ url: '/search' });
    await enterText('Search foods', name);

    await pressButton(NO_MATCH_ROW);

    expect(getField('Name')).toHaveDisplayValue(name);
  },
);

test('a food created from Search is logged at once to the date being viewed', async () => {
  await renderApp({ url: `/day/${YESTERDAY}` });
  await pressButton('Add food');
  await enterText('Search foods', 'Zzyzx');
  await pressButton(NO_MATCH_ROW);

  await fillFields({ Serving: '1 jar', 'Sodium in mg': '640' });
  await pressButton('Save');
  expect(getButton('Date: Yesterday')).toBeOnTheScreen();
  await submitSheet(/^1 serving/);

  expect(screen.getByText('May 5 · 640 mg')).toBeOnTheScreen();
  await pressButton('Done');
  expect(listEntryLabels()).toEqual(['Zzyzx, 640 mg, 1 jar × 1 · 2:30 PM']);
});

test('a keystroke renders the results, and not the header, the categories or the footer', async () => {
  await renderApp();
  await pressButton('Add food');
  mockRecordRender.mockClear();

  await enterText('Search foods', 'b');

  const renderedTexts = mockRecordRender.mock.calls.map(([text]) => text);
  const otherTexts = ['Add food', 'Quick add', 'All', 'Bakery', 'Today 0 mg', 'Done', 'History'];
  expect(renderedTexts).toContain('Everyday foods');
  expect(otherTexts.filter((text) => renderedTexts.includes(text))).toEqual([]);
});

describe('search text', () => {
  const userFoods = ["Mom's soup", 'Jalapeño dip', 'Yogurt (daily breakfast)'].map((name) =>
    buildUserFood({ name }),
  );

  test.each([
    ['white bread', /^Bread, white, 1 /],
    ['mom’s', /^Mom's soup/],
    ["mom's", /^Mom's soup/],
    ['moms', /^Mom's soup/],
    ['daily', /^Yogurt \(daily breakfast\)/],
    ['2%', /\(2%\)/],
  ])('"%s" lists %s first', async (text, expectedLabel) => {
    await renderApp({ url: '/search', userFoods });

    await enterText('Search foods', text);

    expect(listFoodLabels()[0]).toMatch(expectedLabel);
  });

  test.each(['jalapeno', 'jalapeño'])('"%s" finds both spellings', async (text) => {
    await renderApp({ url: '/search', userFoods });

    await enterText('Search foods', text);

    expect(getButton(/^Jalapeño dip/)).toBeOnTheScreen();
    expect(getButton(/^Peppers, jalapenos/)).toBeOnTheScreen();
  });

  test.each(['(', '\\'])('"%s" leaves Search usable', async (text) => {
    await renderApp({ url: '/search', userFoods });

    await enterText('Search foods', text);

    expect(getField('Search foods')).toHaveDisplayValue(text);
  });
});

test("with no target, the footer's ring is an empty track", async () => {
  await renderApp({ url: '/search', entries: [buildEntry()] });

  const circles = listVisibleElements(({ type }) => type === 'RNSVGCircle');
  expect(circles.map(({ props }) => props.stroke.payload)).toEqual([
    processColor(COLORS.light.track),
  ]);
});
