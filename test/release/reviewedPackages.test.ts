import { findUnreviewedPackages } from '../../scripts/release/reviewedPackages';

test('reports a linked package that has not been reviewed', () => {
  expect(findUnreviewedPackages({ linkedPackageNames: ['expo-sqlite', 'expo-updates'] })).toEqual([
    expect.stringContaining('expo-updates'),
  ]);
});
