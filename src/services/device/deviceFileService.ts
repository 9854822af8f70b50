import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../appServices';
import { getPdfPageOptions } from './pdfPageOptions';

const FILE_TYPES = {
  'text/csv': { directoryName: 'csv', UTI: 'public.comma-separated-values-text' },
  'application/json': { directoryName: 'backup', UTI: 'public.json' },
  'application/pdf': { directoryName: 'report', UTI: 'com.adobe.pdf' },
};

/**
 * Part of the message with which the directory picker rejects on both platforms. The error's code
 * is derived from a class name, which R8 renames in an Android release build.
 */
const CANCELLATION_MESSAGE = 'was cancelled by the user';

export const deviceFileService: FileService = {
  async shareTextFile({ fileName, mimeType, text }) {
    const { directoryName, UTI } = FILE_TYPES[mimeType];
    const file = prepareCacheFile(directoryName, fileName);
    await writeText(file, text);
    await shareAsync(file.uri, { mimeType, UTI });
  },

  async saveTextFile({ fileName, mimeType, text }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    // Android's document providers number a duplicate name themselves. iOS throws on one.
    const unusedName = Platform.OS === 'ios' ? findUnusedName(directory, fileName) : fileName;
    const file = directory.createFile(unusedName, mimeType);
    try {
      await writeText(file, text);
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    return true;
  },

  async sharePdf({ fileName, html }) {
    const mimeType = 'application/pdf';
    const { directoryName, UTI } = FILE_TYPES[mimeType];
    const file = prepareCacheFile(directoryName, fileName);
    // Expo Go on Android denies access to the file that expo-print writes, so it cannot be moved.
    const { uri, base64 } = await printToFileAsync({ html, base64: true, ...getPdfPageOptions() });
    // expo-print never deletes its output. `exists` is false where access is denied.
    const printedFile = new File(uri);
    if (printedFile.exists) printedFile.delete();
    if (!base64) throw new Error('printToFileAsync returned no base64 content');
    await file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType, UTI });
  },

  async pickFile() {
    // Android's providers report a .json file under several MIME types, so a filter hides backups.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!file) return null;
    // iOS returns a new temporary copy. Android returns the original, which must stay where it is.
    if (Platform.OS === 'ios') await file.move(prepareCacheFile('restore', 'picked.json'));
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};

/** Bytes reach the file unchanged; a native string conversion may drop a byte-order mark. */
function writeText(file: File, text: string): Promise<void> {
  return file.write(new TextEncoder().encode(text));
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (String(error).includes(CANCELLATION_MESSAGE)) return null;
    throw error;
  }
}

/** Returns `fileName`, or the first of "name (1).ext", "name (2).ext" and so on that is unused. */
function findUnusedName(directory: Directory, fileName: string): string {
  let candidateName = fileName;
  for (let copyNumber = 1; new File(directory, candidateName).exists; copyNumber += 1) {
    candidateName = fileName.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return candidateName;
}

/**
 * Deletes the previous file of one kind and returns the location for the next. A file is kept until
 * then because on Android the receiving app reads it after the share sheet has closed.
 */
function prepareCacheFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, 'files', directoryName);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}
