import { ANDROID_CHECKS } from './androidChecks';
import { readAndroidProject } from './androidProject';
import { ANDROID_SCANNER_CHECKS } from './androidScannerChecks';
import { generateNativeProjects } from './generateNativeProjects';
import { IOS_CHECKS } from './iosChecks';
import { readIosProject } from './iosProject';
import { runChecks } from './releaseCheck';
import { runInTemporaryDirectory } from '../support/temporaryDirectory';

void runInTemporaryDirectory(async (outputDirectory) => {
  await generateNativeProjects(outputDirectory);
  runChecks(
    [...ANDROID_CHECKS, ...ANDROID_SCANNER_CHECKS],
    await readAndroidProject(outputDirectory),
  );
  runChecks(IOS_CHECKS, await readIosProject(outputDirectory));
});
