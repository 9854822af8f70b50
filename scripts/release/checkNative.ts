import { ANDROID_CHECKS } from './androidChecks';
import { ANDROID_SCANNER_CHECKS } from './androidScannerChecks';
import { IOS_CHECKS } from './iosChecks';
import { generateNativeProjects, readAndroidProject, readIosProject } from './nativeProjects';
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
