import { act, fireEvent, screen } from '@testing-library/react-native';

import { CAMERA_LABEL } from '../fakes/fakeServices';
import { buildBundledEntry } from '../support/factories';
import { createCommittedProductRepository } from '../support/productDatabase';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getRingLabel,
  getSharedLines,
  getText,
  listButtonLabels,
  listButtons,
  listFoodLabels,
} from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  exportCsv,
  fillFields,
  pressButton,
  resumeAppAt,
  selectOption,
  submitSheet,
} from '../support/userActions';

const SOUP_BARCODE = '051000012517';
const UNKNOWN_BARCODE = '4006381333931';
const products = createCommittedProductRepository();

// The file is opened before the fake timers start.
beforeAll(() => products.listProducts([2775416]));

const renderWithProducts = (options) => renderApp({ products, ...options });
const getCamera = () => screen.getByLabelText(CAMERA_LABEL);
const listSectionTitles = () => screen.getAllByRole('heading', { name: / foods$/ }).map(getText);

/** The camera reports a barcode on every frame. */
async function showBarcode(digits) {
  const { onScan } = getCamera().props;
  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) await act(async () => onScan(digits));
}

async function scanFromToday(digits) {
  await pressButton('Scan a barcode');
  await showBarcode(digits);
}

describe('a scan', () => {
  test('logs a packaged food with two taps from Today', async () => {
    const app = await renderWithProducts();
    await scanFromToday(SOUP_BARCODE);
    await submitSheet('1 serving, 840 mg');

    expect(getRingLabel()).toBe('840 mg sodium so far');
    expect(await app.repository.listEntries()).toMatchObject([
      { source: 'bundled', foodRef: 'b-2775416' },
    ]);
  });

  test('opens the sheet once, with one haptic, and turns the camera off', async () => {
    const app = await renderWithProducts();
    await scanFromToday(SOUP_BARCODE);
    expect(screen.queryByLabelText(CAMERA_LABEL, { includeHiddenElements: true })).toBeNull();

    await submitSheet('Close');

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(app.playHaptic).toHaveBeenCalledTimes(1);
  });

  test('from Day Detail logs to that day', async () => {
    await renderWithProducts({ url: `/day/${YESTERDAY}` });
    await scanFromToday(SOUP_BARCODE);
    await submitSheet(/^1 serving/);

    expect(getRingLabel()).toBe('840 mg sodium');
  });

  test("shows the label's year", async () => {
    await renderWithProducts();
    await scanFromToday('04963406');

    expect(screen.getByText(/Central · 2743960/)).toBeOnTheScreen();
    expect(screen.getByText(/^The maker’s figure, from 20\d\d/)).toBeOnTheScreen();
  });

  test('with a wrong check digit is a misread, and scanning continues', async () => {
    await renderWithProducts();
    await scanFromToday('051000012518');

    expect(getAlert()).toHaveTextContent(/misread/);
    expect(getCamera()).toBeOnTheScreen();
  });

  test.each([
    ['"My label differs"', SOUP_BARCODE, () => pressButton('My label differs')],
    ['an unknown barcode', UNKNOWN_BARCODE, () => fillFields({ Name: 'Mix', Serving: '1 stick' })],
  ])("after %s gives the user's food", async (_event, digits, prepare) => {
    await renderWithProducts();
    await scanFromToday(digits);
    await prepare();
    await enterText('Sodium in mg', '660');
    await pressButton('Save');
    await submitSheet('Close');

    await scanFromToday(digits);

    expect(getButton('1 serving, 660 mg')).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await renderApp({ url: '/scan' });
    await pressButton('Turn the torch on');

    expect(getCamera()).toHaveProp('isTorchOn', true);
  });
});

describe('the camera', () => {
  test('is requested after its rationale is shown', async () => {
    const { scanner } = await renderApp({ url: '/scan', cameraAccess: 'undetermined' });
    expect(screen.getByText(/only to read barcodes/)).toBeOnTheScreen();
    scanner.requestAccess.mockResolvedValue('granted');
    scanner.getAccess.mockResolvedValue('granted');

    await pressButton('Continue');

    expect(getCamera()).toBeOnTheScreen();
  });

  test("starts after access is granted in the system's settings", async () => {
    const { scanner } = await renderApp({ url: '/scan', cameraAccess: 'denied' });
    await pressButton('Open Settings');
    scanner.getAccess.mockResolvedValue('granted');

    await resumeAppAt(`${TODAY}T14:31`);

    expect(scanner.openSettings).toHaveBeenCalled();
    expect(getCamera()).toBeOnTheScreen();
  });

  test('that fails leads to typing the digits', async () => {
    await renderApp({ url: '/scan' });
    await fireEvent(getCamera(), 'error', new Error('No camera'));
    expect(getHeading('No camera to use')).toBeOnTheScreen();

    await pressButton('Type the digits');

    expect(getField('Search foods')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  async function searchText(text, options) {
    const app = await renderWithProducts({ url: '/search', ...options });
    await enterText('Search foods', text);
    return app;
  }

  test('finds a product by its typed barcode', async () => {
    await searchText(`00${SOUP_BARCODE}`);
    await pressButton(/chicken noodle/i);

    expect(getButton('1 serving, 840 mg')).toBeOnTheScreen();
  });

  test.each([
    ['white bread', ['Everyday foods', 'Packaged foods']],
    ['stouffers lasagna', ['Packaged foods']],
  ])('for "%s" starts with the sections %j', async (text, titles) => {
    await searchText(text);

    expect(listSectionTitles().slice(0, titles.length)).toEqual(titles);
  });

  test('ranks a product that was logged before first', async () => {
    await searchText('chicken noodle', { entries: [buildBundledEntry({ foodRef: 'b-2775416' })] });

    expect(listFoodLabels()[0]).toMatch(/^Campbell.*840 mg$/);
  });

  test('drops a late result for earlier text', async () => {
    const searchProducts = async (query) => {
      if (query.text === 'babybel') await new Promise((resolve) => setTimeout(resolve, 50));
      return products.searchProducts(query);
    };
    await searchText('babybel', { products: { ...products, searchProducts } });
    await enterText('Search foods', 'stouffers');
    await advanceTime(200);

    expect(listButtonLabels(/babybel/i)).toEqual([]);
    expect(listButtonLabels(/^Stouffer/)).not.toEqual([]);
  });

  test('adds slow packaged foods below the rows that are shown', async () => {
    const searchProducts = (query) =>
      new Promise((resolve) => setTimeout(() => resolve(products.searchProducts(query)), 2000));
    await searchText('stouffers lasagna', { products: { ...products, searchProducts } });
    await advanceTime(200);
    const initialLabels = listFoodLabels();
    expect(initialLabels).not.toEqual([]);

    await advanceTime(2000);

    expect(listFoodLabels().slice(0, initialLabels.length)).toEqual(initialLabels);
    expect(listButtonLabels(/^Stouffer/)).not.toEqual([]);
  });

  test('keeps its everyday foods when the product file fails, and Retry recovers', async () => {
    const searchProducts = jest
      .fn(products.searchProducts)
      .mockRejectedValueOnce(new Error('disk is full'));
    await searchText('white bread', { products: { ...products, searchProducts } });
    expect(getButton(/^Bread, white, 1 .* mg$/)).toBeOnTheScreen();
    expect(getAlert()).toHaveTextContent(/Couldn't open the packaged foods/);

    await pressButton('Retry');

    expect(getButton('More packaged foods')).toBeOnTheScreen();
  });
});

test("a product's entry is repeated, edited and exported without the product file", async () => {
  const { repository } = await renderWithProducts();
  await scanFromToday(SOUP_BARCODE);
  await submitSheet(/^1 serving/);
  const app = await renderApp({ repository, products: null });

  await pressButton(/^Log again/);
  await fireEvent.press(listButtons(/^Campbell.*840 mg/)[0]);
  await selectOption(/^2 servings/);
  await pressButton('Save');
  await exportCsv();

  expect(
    getSharedLines(app)
      .slice(1)
      .map((line) => line.split(',').slice(-3).join())
      .sort(),
  ).toEqual(['1680,bundled,2775416', '840,bundled,2775416']);
});

describe('"My label differs" after another amount', () => {
  async function correctLabel(fields) {
    await renderWithProducts();
    await scanFromToday(SOUP_BARCODE);
    await pressButton('Other amount');
    await enterText('Amount', '3');
    await pressButton('My label differs');
    await fillFields({ 'Sodium in mg': '660', ...fields });
    await pressButton('Save');
  }

  test('keeps that amount', async () => {
    await correctLabel({});

    expect(getButton('Add 1,980 mg')).toBeOnTheScreen();
  });

  test('drops it if the corrected food lacks its unit', async () => {
    await correctLabel({ Serving: '1 sachet' });

    expect(getButton('1 serving, 660 mg')).toBeOnTheScreen();
  });
});
