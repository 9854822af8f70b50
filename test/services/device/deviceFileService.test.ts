import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileService } from '@/services/device/deviceFileService';

import { contentByUri, File, resetFileSystem } from './fakeFileSystem';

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

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFileSystem();
  getLocales.mockReturnValue([{ regionCode: 'US' }]);
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = `file:///cache/Print/${printToFileAsync.mock.calls.length}.pdf`;
    contentByUri.set(uri, Buffer.from(html));
    return { uri };
  });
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

describe('sharePdf', () => {
  test('shares the printed document', async () => {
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

  test("leaves the user's original file alone on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await pickFileAt('content://downloads/1');
    await pickFileAt('content://downloads/2');
    expect([...contentByUri.keys()]).toEqual(['content://downloads/1', 'content://downloads/2']);
  });
});
