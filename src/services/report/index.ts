export { createReportDocument } from './createReportDocument';
export type { ReportOptions } from './reportData';
export { getReportRange, REPORT_DAY_COUNTS } from './reportRange';
