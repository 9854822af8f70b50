import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceProductDatabase } from '@/services/device/deviceProductDatabase';

import { contentByUri, Directory, File, Paths, resetFileSystem } from './fakeFileSystem';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@/data/productData.json', () => ({ fileVersion: 'v2', byteCount: 8 }));
jest.mock('@/data/products.db', () => 1);

const ASSET_CONTENT = Buffer.from('products');
const DIRECTORY_URI = 'file:///cache/products';
const COPY_URI = `${DIRECTORY_URI}/products-v2.db`;
const IOS_ASSET_URI = 'file:///Sodiary.app/assets/products.db';
const ANDROID_ASSET_URI = 'file:///cache/ExponentAsset-hash.db';

const downloadAsync = jest.fn();
const execAsync = jest.fn();

function listCachedUris() {
  return [...contentByUri.keys()].filter((uri) => uri.startsWith(Paths.cache.uri));
}

function writeExistingFile(fileName, content) {
  new Directory(DIRECTORY_URI).create();
  return new File(DIRECTORY_URI, fileName).write(content);
}

function createDownload(localUri, content) {
  return async () => {
    contentByUri.set(localUri, content);
    return { localUri };
  };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  resetFileSystem();
  Paths.availableDiskSpace = 1e9;
  Asset.fromModule.mockReturnValue({ downloadAsync });
  openDatabaseAsync.mockResolvedValue({ execAsync });
});

describe.each([
  ['iOS', IOS_ASSET_URI],
  ['Android', ANDROID_ASSET_URI],
])('on %s', (_platform, assetUri) => {
  beforeEach(() => downloadAsync.mockImplementation(createDownload(assetUri, ASSET_CONTENT)));

  test('the first open leaves exactly one copy', async () => {
    await openDeviceProductDatabase();

    expect(listCachedUris()).toEqual([COPY_URI]);
    expect(contentByUri.get(COPY_URI)).toEqual(ASSET_CONTENT);
  });

  test('opens the copy read-only', async () => {
    await openDeviceProductDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'products-v2.db',
      expect.anything(),
      DIRECTORY_URI,
    );
    expect(execAsync).toHaveBeenCalledWith('PRAGMA query_only = ON');
  });

  test('a later open does not read the asset', async () => {
    await openDeviceProductDatabase();
    await openDeviceProductDatabase();

    expect(downloadAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the previous version', 'products-v1.db', 'previous'],
    ['an interrupted copy of full length', 'products-v2.db.tmp', 'prod\0\0\0\0'],
    ['a truncated file', 'products-v2.db', 'prod'],
  ])('replaces %s', async (_description, fileName, content) => {
    await writeExistingFile(fileName, content);

    await openDeviceProductDatabase();

    expect(listCachedUris()).toEqual([COPY_URI]);
    expect(contentByUri.get(COPY_URI)).toEqual(ASSET_CONTENT);
  });

  test('rejects without writing if the disk is almost full', async () => {
    Paths.availableDiskSpace = 1_000;

    await expect(openDeviceProductDatabase()).rejects.toThrow('free disk space');
    expect(listCachedUris()).toEqual([]);
  });

  test('rejects a truncated asset and keeps no file', async () => {
    downloadAsync.mockImplementationOnce(createDownload(assetUri, Buffer.from('prod')));

    await expect(openDeviceProductDatabase()).rejects.toThrow('has 4 bytes, expected 8');
    expect(listCachedUris()).toEqual([]);
  });

  test('the call after a failure succeeds', async () => {
    downloadAsync.mockRejectedValueOnce(new Error('Unable to download asset'));
    await expect(openDeviceProductDatabase()).rejects.toThrow('Unable to download asset');

    await openDeviceProductDatabase();

    expect(contentByUri.get(COPY_URI)).toEqual(ASSET_CONTENT);
  });
});

test('the asset stays in the iOS app bundle', async () => {
  downloadAsync.mockImplementation(createDownload(IOS_ASSET_URI, ASSET_CONTENT));

  await openDeviceProductDatabase();

  expect(contentByUri.has(IOS_ASSET_URI)).toBe(true);
});

test('a disk that fills during the copy keeps no partial file', async () => {
  downloadAsync.mockImplementation(createDownload(IOS_ASSET_URI, ASSET_CONTENT));
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    await destination.write('prod');
    throw new Error('No space left on device');
  });

  await expect(openDeviceProductDatabase()).rejects.toThrow('No space left');
  expect(listCachedUris()).toEqual([]);
});
