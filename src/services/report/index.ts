export { createReportDocument } from './createReportDocument';
export { getReportRange, REPORT_DAY_COUNTS } from './reportRange';
export type { ReportOptions } from './reportData';
