import { Platform, StyleSheet } from 'react-native';

import { buildConsecutiveDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { DAY_LABEL_PATTERN, getLabel, listVisibleElements } from '../support/screenQueries';
import {
  deleteRow,
  enterText,
  pressButton,
  previewBackup,
  toggleSwitch,
} from '../support/userActions';

const MIN_SIZE = Platform.OS === 'android' ? 48 : 44;

const DIARY = {
  entries: [
    ...buildConsecutiveDays(YESTERDAY, 30),
    buildBundledEntry({ id: 'bread' }),
    buildEntry({ id: 'tea', nameSnapshot: 'Tea' }),
  ],
  userFoods: [buildUserFood({ id: 'soup' })],
  targets: [buildTarget()],
};

const isTextInput = ({ type }) => type === 'TextInput';
// Gesture Handler's scroll view observes touches through a view that has no box.
const hasBox = ({ props }) => StyleSheet.flatten(props.style)?.display !== 'contents';
const isControl = (element) =>
  isTextInput(element) ||
  (element.type === 'View' && element.props.onResponderRelease && hasBox(element));

function listProblems(control) {
  const { role, accessibilityRole, style } = control.props;
  const { minWidth = 0, minHeight = 0, height = 0 } = StyleSheet.flatten(style);
  const label = getLabel(control);
  // Text fields and the chart take their width from the screen.
  const isWidthExempt =
    isTextInput(control) || accessibilityRole === 'adjustable' || DAY_LABEL_PATTERN.test(label);
  const checks = {
    role: isTextInput(control) || role || accessibilityRole,
    label,
    height: Math.max(minHeight, height) >= MIN_SIZE,
    width: isWidthExempt || minWidth >= MIN_SIZE,
  };
  return Object.keys(checks)
    .filter((name) => !checks[name])
    .map((name) => `${label}: ${name}`);
}

test.each([
  { name: 'Today with a toast', url: '/', prepare: () => deleteRow(/^Tea/) },
  { name: 'Day Detail', url: `/day/${YESTERDAY}` },
  { name: 'Search', url: '/search', prepare: () => enterText('Search foods', 'brocolli') },
  { name: 'the Serving Picker', url: '/serving-picker?foodId=b-2708408' },
  {
    name: 'Other amount',
    url: '/serving-picker?foodId=b-2708408',
    prepare: () => pressButton('Other amount'),
  },
  { name: 'Scan', url: '/scan' },
  { name: 'Quick Add', url: '/quick-add', prepare: () => toggleSwitch('Also save as my food') },
  { name: 'Entry Edit of a food', url: '/entry/bread' },
  { name: 'Entry Edit with a picker', url: '/entry/tea', prepare: () => pressButton(/^Date: /) },
  { name: 'History', url: '/history' },
  { name: 'History at large text', url: '/history', fontScale: 2 },
  { name: 'Trends', url: '/trends' },
  { name: 'My Foods with a dialog', url: '/my-foods', prepare: () => deleteRow(/^Soup X/) },
  { name: 'the Food Editor', url: '/food/soup' },
  { name: 'Settings', url: '/settings' },
  { name: 'the target history', url: '/target-history' },
  { name: 'the report', url: '/report' },
  { name: 'a restore', url: '/backup', prepare: (app) => previewBackup(app, DIARY) },
  { name: 'the privacy policy', url: '/privacy' },
  { name: 'the later entries', url: '/later-entries' },
  { name: 'About', url: '/about' },
  { name: 'a missing page', url: '/nowhere' },
])(
  'every control of $name has a role, a label and a minimum touch size',
  async ({ url, fontScale, prepare }) => {
    const app = await renderApp({ url, fontScale, ...DIARY });
    await prepare?.(app);

    const controls = listVisibleElements(isControl);

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.flatMap(listProblems)).toEqual([]);
  },
);
