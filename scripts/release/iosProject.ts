import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../support/expoCli';
import { listLinkedPackages } from './linkedPackages';
import { readMatchingFiles, type SourceFile } from './sourceFiles';

export interface PrivacyManifest {
  NSPrivacyTracking?: boolean;
  NSPrivacyTrackingDomains?: string[];
  NSPrivacyCollectedDataTypes?: unknown[];
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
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

async function readPlist<Content>(filePath: string): Promise<Content> {
  return plist.parse(await readFile(filePath, 'utf8')) as Content;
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
