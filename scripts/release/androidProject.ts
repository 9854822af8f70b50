import { AndroidConfig, XML } from 'expo/config-plugins';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../support/expoCli';
import {
  type LinkedPackage,
  listLinkedPackages,
  listSourceBuiltAndroidPackages,
} from './linkedPackages';
import { readMatchingFiles, type SourceFile } from './sourceFiles';

export type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

type ExtractionRules = Partial<
  Record<
    'cloud-backup' | 'device-transfer',
    Partial<Record<'include' | 'exclude', { $: Record<string, string> }[]>>[]
  >
>;

export interface AndroidProject {
  mainManifest: AndroidManifest;
  /** Every manifest that Gradle merges into a release build, apart from the app's main one. */
  mergedManifests: SourceFile<AndroidManifest>[];
  debugManifests: SourceFile<AndroidManifest>[];
  /** The resource that android:dataExtractionRules names, or null without that attribute. */
  extractionRules: ExtractionRules | null;
  gradleProperties: string;
  sourceBuiltPackageNames: string[];
  /** The source in which expo-sqlite defines its default directory. */
  sqliteModuleSource: string;
  linkedPackageNames: string[];
}

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

async function readExtractionRules(mainManifest: AndroidManifest, resourceDirectory: string) {
  const reference = getMainApplicationOrThrow(mainManifest).$['android:dataExtractionRules'];
  if (reference === undefined) {
    return null;
  }
  const document = await XML.readXMLAsync({
    path: path.join(resourceDirectory, `${reference.replace('@', '')}.xml`),
  });
  return document['data-extraction-rules'] as ExtractionRules;
}

export async function readAndroidProject(outputDirectory: string): Promise<AndroidProject> {
  const app = { name: 'android/app', directory: path.join(outputDirectory, 'android/app') };
  const mainDirectory = path.join(app.directory, 'src/main');
  const packages = listLinkedPackages('android');
  const readManifests = (sources: LinkedPackage[], pathPattern: RegExp) =>
    readMatchingFiles(sources, pathPattern, readAndroidManifestAsync);

  const mainManifest = await readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  return {
    mainManifest,
    mergedManifests: [
      ...(await readManifests([app], /^src\/release\/AndroidManifest\.xml$/)),
      ...(await readManifests(packages, /src\/(main|release)\/AndroidManifest\w*\.xml$/)),
    ],
    debugManifests: await readManifests([app], /^src\/debug\w*\/AndroidManifest\.xml$/),
    extractionRules: await readExtractionRules(mainManifest, path.join(mainDirectory, 'res')),
    gradleProperties: await readFile(
      path.join(outputDirectory, 'android/gradle.properties'),
      'utf8',
    ),
    sourceBuiltPackageNames: listSourceBuiltAndroidPackages(),
    sqliteModuleSource: await readFile(
      path.join(
        PROJECT_DIRECTORY,
        'node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
      ),
      'utf8',
    ),
    linkedPackageNames: packages.map(({ name }) => name),
  };
}
