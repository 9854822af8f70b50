export { CSV_COLUMNS } from './buildDiaryCsv';
export { createCsvFile } from './createCsvFile';
