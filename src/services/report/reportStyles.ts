import { html } from './html';
import { PAGE_MARGIN_POINTS } from './pageMargin';

// The page has no fixed size, so that it fits A4 and Letter. Everything is drawn with text, borders
// and SVG in grey, because print engines omit CSS backgrounds and many printers have no colour.
export const REPORT_STYLES = html`<style>
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right {
      content: 'Sodium report · page ' counter(page) ' of ' counter(pages);
      font:
        10px Roboto,
        Helvetica,
        Arial,
        sans-serif;
      color: #555;
    }
  }
  body {
    margin: 0;
    font:
      13px/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: #111;
    -webkit-text-size-adjust: 100%;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 30px;
    line-height: 1.15;
    letter-spacing: -0.5px;
  }
  h2 {
    margin-bottom: 5px;
    font-size: 15px;
    break-after: avoid;
  }
  section {
    margin-top: 20px;
  }
  .muted {
    color: #555;
    font-weight: normal;
  }

  header,
  .heading {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
  }
  header {
    padding-bottom: 12px;
    border-bottom: 2.5px solid #111;
  }
  .period {
    margin-top: 3px;
    font-size: 16px;
  }
  .origin {
    text-align: right;
    color: #555;
    font-size: 12px;
  }
  .origin strong {
    color: #111;
    font-size: 16px;
  }

  .metrics {
    display: flex;
    margin-top: 16px;
    font-size: 12px;
  }
  .metrics div {
    flex: 1;
  }
  .metrics div + div {
    padding-left: 20px;
    border-left: 1px solid #bbb;
  }
  .label {
    font-size: 13px;
    font-weight: bold;
  }
  .value {
    font-size: 15px;
  }
  .value strong {
    font-size: 34px;
    line-height: 1.25;
    letter-spacing: -0.5px;
  }

  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  .chart,
  footer,
  .entries table {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4px 0 4px 14px;
    text-align: left;
    vertical-align: baseline;
    overflow-wrap: anywhere;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  th {
    border-bottom: 1px solid #111;
  }
  td {
    border-bottom: 1px solid #d4d4d4;
  }
  .list {
    border-top: 1px solid #111;
  }
  .name {
    width: 100%;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .list .number {
    padding-left: 22px;
  }
  .inset {
    padding-left: 36px;
  }

  .chart > svg {
    display: block;
    width: 100%;
    font-size: 11px;
  }
  .legend {
    margin-bottom: 6px;
    font-size: 12px;
  }
  .legend span {
    margin-left: 10px;
  }
  .legend svg {
    width: 16px;
    height: 12px;
    margin-right: 5px;
    vertical-align: -1px;
  }
  path {
    fill: none;
    stroke: #111;
  }
  text {
    fill: #333;
  }
  .grid {
    stroke: #ccc;
    stroke-width: 0.6;
  }
  .met,
  .noTarget {
    fill: #bdbdbd;
    stroke: #666;
    stroke-width: 0.6;
  }
  .noTarget {
    fill: #f2f2f2;
    stroke: #333;
    stroke-width: 0.8;
  }
  .notMet {
    fill: #444;
    stroke-width: 0.6;
  }
  .halo {
    stroke: #fff;
    stroke-width: 3.8;
  }
  .target {
    stroke-width: 1.8;
  }
  .atLeast {
    stroke-dasharray: 6 3;
  }
  .date,
  .total {
    text-anchor: middle;
  }
  .total {
    font-size: 13px;
    font-weight: bold;
    fill: #111;
  }

  footer {
    margin-top: 20px;
    font-size: 11px;
    color: #444;
  }
  footer p + p {
    margin-top: 4px;
  }

  .daily-totals {
    margin-top: 0;
    break-before: page;
  }
  .daily-totals h2,
  .entries h2 {
    font-size: 20px;
  }
  .daily-totals table,
  .entries table {
    font-size: 12px;
    line-height: 15px;
  }
  .daily-totals td,
  .entries td {
    padding-top: 2px;
    padding-bottom: 2px;
  }
  .entries {
    margin-top: 28px;
  }
  .entries table {
    margin-bottom: 12px;
    table-layout: fixed;
  }
  .entries th {
    font-size: 13px;
  }
  .entries .muted th {
    border-color: #d4d4d4;
    font-weight: normal;
  }
  .time {
    width: 62px;
  }
  .serving {
    width: 35%;
  }
  .amount {
    width: 84px;
  }
</style>`;
