export { createReportDocument } from './createReportDocument';
export { readReportPreview, type ReportPreview } from './readReportPreview';
export type { ReportOptions } from './reportData';
export {
  getLastReportDate,
  getReportRange,
  REPORT_DAY_COUNTS,
  validateReportRange,
} from './reportRange';
