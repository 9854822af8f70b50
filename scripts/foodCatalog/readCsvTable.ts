import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** Reads the rows of a CSV file, and throws if it is malformed or lacks one of `columns`. */
export function readCsvTable<Column extends string>(
  filePath: string,
  columns: Column[],
): Record<Column, string>[] {
  const { data, errors, meta } = Papa.parse<Record<Column, string>>(
    readFileSync(filePath, 'utf8'),
    { header: true, delimiter: ',', skipEmptyLines: true },
  );
  const [error] = errors;
  if (error) throw new Error(`${filePath}, row ${error.row}: ${error.message}`);

  const missingColumns = columns.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`${filePath} lacks the columns ${missingColumns.join(', ')}`);
  }
  return data;
}
