import { BUNDLE_CHECKS } from './bundleChecks';
import { exportProductionBundles } from './productionBundles';
import { runChecks } from './releaseCheck';
import { runInTemporaryDirectory } from '../support/temporaryDirectory';

void runInTemporaryDirectory(async (outputDirectory) => {
  for (const bundle of await exportProductionBundles(outputDirectory)) {
    const size = bundle.bytecodeByteCount.toLocaleString('en-US');
    console.log(
      `${bundle.platform}: ${size} bytes of Hermes bytecode, ${bundle.modulePaths.length} modules`,
    );
    runChecks(BUNDLE_CHECKS, bundle);
  }
});
