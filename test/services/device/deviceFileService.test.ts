import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileService } from '@/services/device/deviceFileService';

import {
  contentByUri,
  DENIED_DIRECTORY_URI,
  Directory,
  File,
  resetFileSystem,
} from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'diary.csv', mimeType: 'text/csv', text: '\uFEFFé' };
const BACKUP_FILE = { fileName: 'backup.json', mimeType: 'application/json', text: '{}' };
const REPORT = { fileName: 'report.pdf', html: '<p>Report</p>' };

const listFileNames = () => [...contentByUri.keys()].map((uri) => uri.split('/').at(-1));
const getSharedContent = () => contentByUri.get(shareAsync.mock.lastCall[0]);

function pickFileAt(uri, text = '{}') {
  contentByUri.set(uri, Buffer.from(text));
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(uri) });
  return deviceFileService.pickFile();
}

function setPrintDirectory(directoryUri) {
  printToFileAsync.mockImplementation(async ({ html, base64 }) => {
    const uri = `${directoryUri}/Print/${printToFileAsync.mock.calls.length}.pdf`;
    contentByUri.set(uri, Buffer.from(html));
    return { uri, base64: base64 ? Buffer.from(html).toString('base64') : undefined };
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFileSystem();
  getLocales.mockReturnValue([{ regionCode: 'US' }]);
  setPrintDirectory('file:///cache');
});

describe('shareTextFile', () => {
  test('leaves UTF-8 with its byte-order mark for the receiving app', async () => {
    await deviceFileService.shareTextFile(CSV_FILE);
    expect(getSharedContent().toString('hex')).toBe('efbbbfc3a9');
  });

  test.each([
    [CSV_FILE, 'public.comma-separated-values-text'],
    [BACKUP_FILE, 'public.json'],
  ])('shares %j under its name and type', async (file, UTI) => {
    await deviceFileService.shareTextFile(file);
    const { fileName, mimeType } = file;
    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(fileName), { mimeType, UTI });
  });

  test('deletes the previous file of the same kind only', async () => {
    await deviceFileService.shareTextFile(BACKUP_FILE);
    await deviceFileService.shareTextFile(CSV_FILE);
    await deviceFileService.shareTextFile({ ...CSV_FILE, fileName: 'later.csv' });
    expect(listFileNames()).toEqual(['backup.json', 'later.csv']);
  });

  test('rejects without sharing if the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));
    await expect(deviceFileService.shareTextFile(CSV_FILE)).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('rejects if the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Failed to share'));
    await expect(deviceFileService.shareTextFile(CSV_FILE)).rejects.toThrow('Failed to share');
  });
});

describe.each([
  ['ios', 'file:///picked', 'File picking was cancelled by the user'],
  ['android', 'content://picked', 'The file picker was cancelled by the user'],
])('saveTextFile on %s', (platform, directoryUri, cancellationMessage) => {
  const listFiles = () =>
    [...contentByUri].map(([uri, content]) => [
      uri.replace(`${directoryUri}/`, ''),
      String(content),
    ]);
  const rejectPicker = (message) =>
    Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    const directory = new Directory(directoryUri);
    directory.create();
    Directory.pickDirectoryAsync.mockResolvedValue(directory);
  });

  test('writes the file to the picked directory', async () => {
    expect(await deviceFileService.saveTextFile(BACKUP_FILE)).toBe(true);
    expect(listFiles()).toEqual([['backup.json', '{}']]);
  });

  test('overwrites no file of the same name', async () => {
    for (const text of ['a', 'b', 'c'])
      await deviceFileService.saveTextFile({ ...BACKUP_FILE, text });
    expect(listFiles()).toEqual([
      ['backup.json', 'a'],
      ['backup (1).json', 'b'],
      ['backup (2).json', 'c'],
    ]);
  });

  test('resolves to false if the picker is cancelled', async () => {
    rejectPicker(cancellationMessage);
    expect(await deviceFileService.saveTextFile(BACKUP_FILE)).toBe(false);
  });

  test('rejects if the picker fails', async () => {
    rejectPicker('No activity found');
    await expect(deviceFileService.saveTextFile(BACKUP_FILE)).rejects.toThrow('No activity found');
  });

  test('rejects and deletes only the new file if the write fails', async () => {
    await deviceFileService.saveTextFile(BACKUP_FILE);
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));
    await expect(deviceFileService.saveTextFile(BACKUP_FILE)).rejects.toThrow('No space left');
    expect(listFiles()).toEqual([['backup.json', '{}']]);
  });
});

describe('sharePdf', () => {
  test('shares the printed document', async () => {
    await deviceFileService.sharePdf(REPORT);
    expect(getSharedContent().toString()).toBe(REPORT.html);
  });

  test('shares the document in Expo Go, where the printed file is inaccessible', async () => {
    setPrintDirectory(DENIED_DIRECTORY_URI);
    await deviceFileService.sharePdf(REPORT);
    expect(getSharedContent().toString()).toBe(REPORT.html);
  });

  test('keeps one PDF, under the name of the document', async () => {
    await deviceFileService.sharePdf(REPORT);
    await deviceFileService.sharePdf(REPORT);
    expect(listFileNames()).toEqual(['report.pdf']);
  });

  test.each([
    ['US', 612, 792],
    ['DE', 595, 842],
    [null, 595, 842],
  ])('prints in region %s on paper of %i × %i points', async (regionCode, width, height) => {
    getLocales.mockReturnValue([{ regionCode }]);
    await deviceFileService.sharePdf(REPORT);
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width, height });
  });

  test('rejects without sharing if printing fails', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('PDF not rendered'));
    await expect(deviceFileService.sharePdf(REPORT)).rejects.toThrow('PDF not rendered');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  test('resolves to null if the picker is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
    expect(await deviceFileService.pickFile()).toBeNull();
  });

  test('offers files of every type', async () => {
    await pickFileAt('file:///tmp/backup.json');
    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  test.each(['ios', 'android'])('returns the size and the text on %s', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const file = await pickFileAt('file:///tmp/backup.json', '"é"');
    expect([file.sizeBytes, await file.readText()]).toEqual([4, '"é"']);
  });

  test('keeps only the latest copy on iOS', async () => {
    await pickFileAt('file:///tmp/first.json');
    await pickFileAt('file:///tmp/second.json');
    expect(contentByUri.size).toBe(1);
  });

  test("does not move the user's original file on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await pickFileAt('content://downloads/1');
    await pickFileAt('content://downloads/2');
    expect([...contentByUri.keys()]).toEqual(['content://downloads/1', 'content://downloads/2']);
  });
});
