import { createReadStream } from 'node:fs';
import Papa from 'papaparse';

/**
 * Passes each row to `handleRow`. Rejects if the file is malformed or lacks one of `columns`.
 * Every other column is optional.
 */
export function streamCsvTable<Column extends string>(
  filePath: string,
  columns: Column[],
  handleRow: (row: Record<Column, string> & Partial<Record<string, string>>) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<Record<Column, string>>(createReadStream(filePath, 'utf8'), {
      header: true,
      delimiter: ',',
      skipEmptyLines: true,
      step({ data, errors: [error], meta }, parser) {
        const missingColumns = columns.filter((column) => !meta.fields?.includes(column));
        if (!error && missingColumns.length === 0) return handleRow(data);
        const reason = error?.message ?? `lacks the columns ${missingColumns.join(', ')}`;
        reject(new Error(`${filePath}: ${reason}`));
        parser.abort();
      },
      complete: () => resolve(),
      error: reject,
    });
  });
}
