import { addBackupExclusion } from '../../plugins/withIosBackupExclusion';

const APP_DELEGATE_SOURCE = `  ) -> Bool {
    let delegate = ReactNativeDelegate()
  }`;

test('sets the exclusion before React Native starts', () => {
  expect(addBackupExclusion(APP_DELEGATE_SOURCE)).toMatch(
    /-> Bool \{.*isExcludedFromBackup = true.*ReactNativeDelegate\(\)/s,
  );
});

test('changes nothing on a second prebuild', () => {
  const modifiedSource = addBackupExclusion(APP_DELEGATE_SOURCE);

  expect(addBackupExclusion(modifiedSource)).toBe(modifiedSource);
});

test('throws when the template no longer has the anchor line', () => {
  expect(() => addBackupExclusion('class AppDelegate {}')).toThrow('Failed to match');
});
