import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { listGtins } from '@/domain/barcode';
import { deviceScanner } from '@/services/device/deviceScanner';

const mockCamera = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};
let mockIsLoaded = false;

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  mockIsLoaded = true;
  return { Camera: mockCamera, CameraView: (props) => <View testID="camera" {...props} /> };
});

const wasLoadedOnImport = mockIsLoaded;

/** iOS has no UPC-A type: it reports EAN-13, from which expo-camera strips the leading zero. */
const UPC_A_TYPE = Platform.OS === 'ios' ? 'ean13' : 'upc_a';

const getCameraProps = () => screen.getByTestId('camera').props;

async function renderCamera(isTorchOn = false) {
  const props = { isTorchOn, onScan: jest.fn(), onError: jest.fn() };
  await render(<deviceScanner.Camera {...props} />);
  return props;
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(() => AppState.addEventListener.mock.lastCall[1](state));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
});

test('importing the service does not load expo-camera', () => {
  expect(wasLoadedOnImport).toBe(false);
});

describe.each([
  ['getAccess', mockCamera.getCameraPermissionsAsync],
  ['requestAccess', mockCamera.requestCameraPermissionsAsync],
])('%s', (methodName, libraryMethod) => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    // Android asks again after the first refusal.
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedAccess) => {
    libraryMethod.mockResolvedValueOnce({ status, canAskAgain, granted: status === 'granted' });

    expect(await deviceScanner[methodName]()).toBe(expectedAccess);
  });
});

test('openSettings opens the settings of the app', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await deviceScanner.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('reads only the retail barcode types', async () => {
  await renderCamera();

  expect(getCameraProps().barcodeScannerSettings.barcodeTypes).toEqual([
    'upc_a',
    'upc_e',
    'ean8',
    'ean13',
  ]);
});

test.each([true, false])('passes isTorchOn=%s to the camera', async (isTorchOn) => {
  await renderCamera(isTorchOn);

  expect(getCameraProps().enableTorch).toBe(isTorchOn);
});

test.each([
  [UPC_A_TYPE, '051000012517', '00051000012517'],
  ['ean13', '0051000012517', '00051000012517'],
  // Neither platform expands UPC-E.
  ['upc_e', '04963406', '00049000006346'],
  ['ean8', '96385074', '00000096385074'],
])('a frame with %s %s gives the GTIN %s', async (type, data, expectedGtin) => {
  const { onScan } = await renderCamera();

  getCameraProps().onBarcodeScanned({ type, data });

  expect(listGtins(onScan.mock.lastCall[0])[0]).toBe(expectedGtin);
});

test('reports each repeated frame', async () => {
  const { onScan } = await renderCamera();
  const frame = { type: UPC_A_TYPE, data: '051000012517' };

  getCameraProps().onBarcodeScanned(frame);
  getCameraProps().onBarcodeScanned(frame);

  expect(onScan.mock.calls).toEqual([[frame.data], [frame.data]]);
});

test('ignores a frame without data', async () => {
  const { onScan } = await renderCamera();

  getCameraProps().onBarcodeScanned({ type: 'ean13', data: null });

  expect(onScan).not.toHaveBeenCalled();
});

test('the camera is mounted only in the foreground', async () => {
  await renderCamera();

  await setAppState('background');
  expect(screen.queryByTestId('camera')).toBeNull();

  await setAppState('active');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('reports a missing camera as an error', async () => {
  const { onError } = await renderCamera();

  getCameraProps().onMountError({ message: 'Camera could not be started' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera could not be started'));
});
