import { getLocales } from 'expo-localization';
import type { FilePrintOptions } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '../report/pageMargin';

const LETTER_SIZE_POINTS = { width: 612, height: 792 };
const A4_SIZE_POINTS = { width: 595, height: 842 };

/** The regions whose paper size is US Letter in Unicode CLDR's measurement data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPdfPageOptions(): FilePrintOptions {
  const usesLetter = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
  const margin = PAGE_MARGIN_POINTS;
  return {
    ...(usesLetter ? LETTER_SIZE_POINTS : A4_SIZE_POINTS),
    // iOS only. Android takes its margins from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's WebView otherwise applies the system's text size to the page.
    textZoom: 100,
  };
}
