import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { cp, readdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from '../support/expoCli';
import {
  type LinkedPackage,
  listLinkedPackages,
  listSourceBuiltAndroidPackages,
} from './linkedPackages';

export type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

export type ExtractionRules = Partial<
  Record<
    'cloud-backup' | 'device-transfer',
    Partial<Record<'include' | 'exclude', { $: Record<string, string> }[]>>[]
  >
>;

export interface PrivacyManifest {
  NSPrivacyTracking?: boolean;
  NSPrivacyTrackingDomains?: string[];
  NSPrivacyCollectedDataTypes?: unknown[];
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

/** A parsed file, with the name by which messages refer to it. */
export interface SourceFile<Content> {
  name: string;
  content: Content;
}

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

export interface IosProject {
  infoPlist: Record<string, unknown>;
  privacyManifest: PrivacyManifest;
  libraryPrivacyManifests: SourceFile<PrivacyManifest>[];
  appDelegateSource: string;
  releaseBuildSettings: Record<string, unknown>;
  /** The source in which expo-sqlite defines its default directory. */
  sqliteModuleSource: string;
  linkedPackageNames: string[];
}

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'plugins',
];

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Writes android/ and ios/ into a copy of the project, because prebuild also edits package.json. */
export async function generateNativeProjects(outputDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpoCommand('cli', ['prebuild', '--no-install'], outputDirectory);
}

async function readMatchingFiles<Content>(
  packages: LinkedPackage[],
  pathPattern: RegExp,
  parseFile: (filePath: string) => Promise<Content>,
): Promise<SourceFile<Content>[]> {
  const files: SourceFile<Content>[] = [];
  for (const { name, directory } of packages) {
    const relativePaths = await readdir(directory, { recursive: true });
    for (const relativePath of relativePaths.filter((candidate) => pathPattern.test(candidate))) {
      const content = await parseFile(path.join(directory, relativePath));
      files.push({ name: `${name}/${relativePath}`, content });
    }
  }
  return files;
}

async function readPlist<Content>(filePath: string): Promise<Content> {
  return plist.parse(await readFile(filePath, 'utf8')) as Content;
}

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

export async function readIosProject(outputDirectory: string): Promise<IosProject> {
  const appDirectory = path.join(outputDirectory, 'ios/Sodiary');
  const packages = listLinkedPackages('ios');
  return {
    infoPlist: await readPlist(path.join(appDirectory, 'Info.plist')),
    privacyManifest: await readPlist(path.join(appDirectory, 'PrivacyInfo.xcprivacy')),
    libraryPrivacyManifests: await readMatchingFiles(
      packages,
      /\.xcprivacy$/,
      readPlist<PrivacyManifest>,
    ),
    appDelegateSource: await readFile(path.join(appDirectory, 'AppDelegate.swift'), 'utf8'),
    releaseBuildSettings: IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      IOSConfig.XcodeUtils.getPbxproj(outputDirectory),
      { buildConfiguration: 'Release' },
    ).buildSettings,
    sqliteModuleSource: await readFile(
      path.join(PROJECT_DIRECTORY, 'node_modules/expo-sqlite/ios/SQLiteModule.swift'),
      'utf8',
    ),
    linkedPackageNames: packages.map(({ name }) => name),
  };
}
