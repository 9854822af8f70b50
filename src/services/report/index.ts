export { createReportDocument } from './createReportDocument';
export { getReportRange, REPORT_DAY_COUNTS } from './reportRange';
