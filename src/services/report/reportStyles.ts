import { html } from './html';
import { PAGE_MARGIN_POINTS } from './pageMargin';

// The page has no fixed size, so that it fits A4 and Letter. Everything is drawn with text, borders
// and SVG in grey, because print engines omit CSS backgrounds and many printers have no colour.
// Every part of page one has a bounded height: fixed line heights, and rows that do not wrap.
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
      12px/16px -apple-system,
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
    font-size: 26px;
    line-height: 30px;
    letter-spacing: -0.5px;
  }
  h2 {
    margin-bottom: 3px;
    font-size: 13px;
    break-after: avoid;
  }
  section {
    margin-top: 14px;
  }
  .muted {
    color: #555;
    font-weight: normal;
  }

  .heading,
  .subject {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    white-space: nowrap;
  }
  header {
    padding-bottom: 8px;
    border-bottom: 2px solid #111;
  }
  .subject {
    margin-top: 8px;
    font-size: 13px;
  }
  .person,
  .blank-line {
    flex: 1;
    min-width: 0;
    margin: 0 24px 0 8px;
  }
  .person {
    max-height: 64px;
    overflow: hidden;
    font-weight: bold;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .blank-line {
    align-self: flex-end;
    height: 22px;
    border-bottom: 1px solid #555;
  }

  .metrics {
    display: flex;
    margin-top: 12px;
    white-space: nowrap;
  }
  .metrics div {
    flex: auto;
  }
  .metrics div + div {
    padding-left: 16px;
    border-left: 1px solid #bbb;
  }
  .label {
    font-weight: bold;
  }
  .value {
    font-size: 13px;
  }
  .value strong {
    font-size: 28px;
    line-height: 34px;
    letter-spacing: -0.5px;
  }
  .note {
    font-size: 11px;
    line-height: 15px;
    color: #333;
  }
  .inclusive-average {
    margin-top: 6px;
    white-space: nowrap;
  }
  .columns {
    display: flex;
  }
  .columns section {
    flex: 1;
  }
  .columns section + section {
    margin-left: 28px;
  }
  .share-bar {
    width: 64px;
    height: 8px;
    fill: #555;
  }
  .track {
    fill: #e6e6e6;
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
    padding: 2px 0 2px 14px;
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
    line-height: 15px;
    white-space: nowrap;
  }
  .name {
    width: 100%;
    max-width: 0;
    overflow: hidden;
    text-overflow: ellipsis;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .inset {
    padding-left: 28px;
  }

  .chart > svg {
    display: block;
    width: 100%;
    font-size: 11px;
  }
  .legend {
    font-size: 10px;
    line-height: 14px;
    text-align: right;
    white-space: normal;
  }
  .legend span {
    display: inline-block;
    margin-left: 8px;
  }
  .legend svg {
    width: 16px;
    height: 12px;
    margin-right: 3px;
    vertical-align: top;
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
  .average,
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
  .partial {
    fill: #fff;
    stroke-dasharray: 2 1.5;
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
    font-size: 12px;
    font-weight: bold;
    fill: #111;
  }

  footer {
    margin-top: 14px;
    font-size: 9.5px;
    line-height: 12px;
    color: #444;
  }
  footer p + p {
    margin-top: 2px;
  }

  .daily-totals {
    margin-top: 0;
    break-before: page;
  }
  .daily-totals h2,
  .notes h2,
  .entries h2 {
    margin-bottom: 8px;
    font-size: 18px;
    line-height: 24px;
  }
  .month {
    break-after: avoid;
  }
  .month th {
    padding-top: 10px;
  }
  .notes,
  .entries {
    margin-top: 28px;
  }
  .notes table {
    border-top: 1px solid #111;
  }
  .note-date {
    width: 96px;
    white-space: nowrap;
  }
  .note-text {
    white-space: pre-line;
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
    width: 66px;
  }
  .serving {
    width: 35%;
  }
  .amount {
    width: 108px;
  }
</style>`;
