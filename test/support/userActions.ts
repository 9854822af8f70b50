import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { createBackupFile } from '@/services/backup';

import { PICKER_LABEL } from '../fakes/fakeServices';
import { buildSnapshot } from './factories';
import { createPickedFile } from './pickedFile';
import { getButton, getField, listButtons, listVisibleElements } from './screenQueries';

/** iOS has no tab role: a tab is a button inside a tab bar. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const waitForSheetToClose = () => advanceTime(DURATION_MS.sheet);

export const pressButton = (name) => fireEvent.press(getButton(name));
export const openTab = (name) => fireEvent.press(screen.getByRole(TAB_ROLE, { name }));
export const selectOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));
export const toggleSwitch = (name) => fireEvent.press(screen.getByRole('switch', { name }));
export const enterText = (label, text) => fireEvent.changeText(getField(label), text);
export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
}

export function runAccessibilityAction(element, actionName) {
  expect(element.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
  return fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export const deleteRow = (name) => runAccessibilityAction(getButton(name), 'delete');

/** Presses a button that closes the open sheet. */
export async function submitSheet(buttonName = 'Save') {
  await pressButton(buttonName);
  await waitForSheetToClose();
}

export async function addQuickEntry(amountText, label = '') {
  await pressButton('Quick add');
  await fillFields({ 'Sodium in mg': amountText, 'Label (optional)': label });
  await submitSheet();
}

export async function addQuickEntryWithFood(amountText, name) {
  await pressButton('Quick add');
  await toggleSwitch('Also save as my food');
  await fillFields({ 'Sodium in mg': amountText, Name: name, Serving: '1 bowl' });
  await submitSheet();
}

/** Types `text` in Search and opens the first result whose label matches `rowName`. */
export async function openSearchResult(text, rowName) {
  await enterText('Search foods', text);
  await fireEvent.press(listButtons(rowName)[0]);
}

export const openWhiteBread = () => openSearchResult('white bread', /^Bread, white, 1 /);

/** Logs "Bread, white", 126 mg a serving, from a day's screen and returns to that screen. */
export async function addWhiteBread() {
  await pressButton('Add food');
  await openWhiteBread();
  await submitSheet(/^1 serving/);
  await pressButton('Done');
}

export async function exportCsv() {
  await openTab('Settings');
  await pressButton(/^Export CSV/);
}

export async function saveTarget(modeName, amountText) {
  await selectOption(modeName);
  if (amountText !== undefined) await enterText('Daily target in mg', amountText);
  await pressButton('Save target');
}

/** Opens the "Date" or "Time" picker and confirms the local time `dateTimeText`. */
export async function pickDateTime(fieldName, dateTimeText, whileOpen) {
  await pressButton(new RegExp(`^${fieldName}: `));
  await whileOpen?.();
  await fireEvent(screen.getByLabelText(PICKER_LABEL), 'valueChange', new Date(dateTimeText));
  if (Platform.OS === 'ios') await pressButton('Set');
}

/** Moves the clock with no timer firing, as in the background, and then resumes the app. */
export async function resumeAppAt(dateTimeText) {
  jest.setSystemTime(new Date(dateTimeText));
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(() => activeCalls.forEach(([, listener]) => listener('active')));
}

/** Lays out the virtualized list on screen with rows of `rowHeight` and scrolls to its end. */
export async function scrollListToEnd(rowHeight = 400) {
  const [list] = listVisibleElements(({ props }) => props.data && props.onScroll);
  const viewport = { x: 0, y: 0, width: 390, height: 800 };
  await fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  const rowCount = list.props.data.length;
  const contentSize = { width: viewport.width, height: rowCount * rowHeight };
  await fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: contentSize.height - viewport.height },
      contentSize,
      layoutMeasurement: viewport,
    },
  });
  // The list mounts its rows in batches, each after a timeout.
  for (let batchIndex = 0; batchIndex < rowCount; batchIndex += 1) await advanceTime(50);
}

/** Presses Restore and waits for the check of the picked file, which yields through timers. */
export async function chooseBackupFile() {
  await pressButton('Restore');
  await advanceTime(100);
}

/** Chooses a backup file that holds the records in `diary`. */
export async function previewBackup({ files }, diary) {
  const { text } = createBackupFile(buildSnapshot(diary), new Date());
  files.pickFile.mockResolvedValue(createPickedFile(text));
  await chooseBackupFile();
}
