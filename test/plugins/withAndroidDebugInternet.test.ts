import { addInternetPermission } from '../../plugins/withAndroidDebugInternet';

const OVERLAY_PERMISSION = { $: { 'android:name': 'android.permission.SYSTEM_ALERT_WINDOW' } };
const INTERNET_PERMISSION = {
  $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
};

test('adds INTERNET beside the existing permissions', () => {
  const manifest = { 'uses-permission': [OVERLAY_PERMISSION] };

  addInternetPermission({ manifest });

  expect(manifest['uses-permission']).toEqual([OVERLAY_PERMISSION, INTERNET_PERMISSION]);
});

test('adds no duplicate on a second prebuild', () => {
  const manifest = {};

  addInternetPermission({ manifest });
  addInternetPermission({ manifest });

  expect(manifest['uses-permission']).toEqual([INTERNET_PERMISSION]);
});
