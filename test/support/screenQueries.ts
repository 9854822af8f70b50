import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';

const ENTRY_LABEL_PATTERN = /^(?!Time: ).* mg, .*\d:\d\d(\s[AP]M)?$/;
export const DAY_LABEL_PATTERN = /^\w+day, \w+ \d+, \d{4}, /;

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const listButtons = (name) => screen.queryAllByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });
export const getOption = (name) => screen.getByRole('radio', { name });
export const getField = (label) => screen.getByLabelText(label);
export const getAlert = () => screen.getByRole('alert');

/** Returns what a screen reader speaks for `element`, with no-break spaces as spaces. */
export const getLabel = (element) =>
  (element.props['aria-label'] ?? element.props.accessibilityLabel)?.replaceAll('\u00A0', ' ');

export const getText = (element) => element.children.join('');

export const listButtonLabels = (pattern) =>
  listButtons(undefined)
    .map(getLabel)
    .filter((label) => pattern.test(label));
export const listEntryLabels = () => listButtonLabels(ENTRY_LABEL_PATTERN);
/** Returns the labels of the week strip's chips or of the calendar's cells. */
export const listDayLabels = () => listButtonLabels(DAY_LABEL_PATTERN);
/** Returns the labels of the rows in Search or My Foods. */
export const listFoodLabels = () => listButtonLabels(/ mg$/);
export const listMonthTitles = () =>
  screen.getAllByRole('heading', { name: /^\w+ \d{4}$/ }).map(getText);
export const listWeekLabels = () => screen.getAllByLabelText(/days logged/).map(getLabel);

export const getRing = () => screen.getByRole('img', { name: /mg sodium/ });
export const getRingLabel = () => getLabel(getRing());

/** Returns the filled fraction and the colour token of a ring's arc, or null if it has no arc. */
export function getRingArc() {
  const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};
  const endCap = getRing()
    .queryAll(
      (element) =>
        getStyle(element).borderRadius === RADIUS.pill && getStyle(element.parent).transform,
    )
    .at(-1);
  const degrees = parseFloat(getStyle(endCap.parent).transform[0].rotate);
  if (degrees === 0) return null;
  const color = ['metFill', 'notMetFill'].find(
    (token) => COLORS.light[token] === getStyle(endCap).backgroundColor,
  );
  return { fill: Number((degrees / 360).toFixed(3)), color };
}

export function listAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    jest.mocked(AccessibilityInfo);
  return [announceForAccessibility, announceForAccessibilityWithOptions].flatMap(({ mock }) =>
    mock.calls.map(([message]) => message),
  );
}

/** Returns the lines of the last file that was shared, without the byte-order mark. */
export function getSharedLines({ files }) {
  return files.shareTextFile.mock.lastCall[0].text.replace(/^\uFEFF/, '').split('\r\n');
}

export function getCalendarColumnIndex(cellName) {
  const column = getButton(cellName).parent;
  return column.parent.children.indexOf(column);
}

/** Returns the host elements that satisfy `predicate` and that the user can reach. */
export function listVisibleElements(predicate) {
  return screen.container.queryAll(
    (element) => predicate(element) && !isHiddenFromAccessibility(element),
  );
}
