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

export const deviceFileService: FileService = {
  async shareTextFile({ fileName, mimeType, text }) {
    const { directoryName, UTI } = FILE_TYPES[mimeType];
    const file = prepareCacheFile(directoryName, fileName);
    // Bytes reach the file unchanged; a native string conversion may drop a byte-order mark.
    await file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType, UTI });
  },

  async sharePdf({ fileName, html }) {
    const mimeType = 'application/pdf';
    const { directoryName, UTI } = FILE_TYPES[mimeType];
    const file = prepareCacheFile(directoryName, fileName);
    const { uri } = await printToFileAsync({ html, ...getPdfPageOptions() });
    // expo-print gives its output a random name and never deletes it.
    await new File(uri).move(file);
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
