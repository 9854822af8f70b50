import { formatInteger } from '@/domain/amountText';
import { countDaysBetween, DAYS_PER_WEEK } from '@/domain/calendarDate';
import { formatDate } from '@/domain/dateText';
import type { DaySummary } from '@/domain/daySummary';
import { ACTIVE_TARGET_MODES, type ActiveTargetMode, type TargetSpan } from '@/domain/target';
import { TARGET_MODE_LABELS } from '@/domain/targetText';
import { calculateChartAxis } from '@/services/chartAxis';

import { listDailyBars, listWeeklyBars, type BarState, type ChartBar } from './chartBars';
import { html, type Html } from './html';
import type { ReportData } from './reportData';
import { DAY_STATE_LABELS } from './reportDayState';
import { isLongRange } from './reportRange';

const WIDTH = 700;
const HEIGHT = 176;
const TOTAL_LABEL_HEIGHT = 15;
const PLOT = { left: 52, right: WIDTH - 14, top: 8, bottom: HEIGHT - 22 };
const DATE_LABEL_Y = HEIGHT - 5;
const BAR_WIDTH_FRACTION = 0.64;
/** Keeps a logged day of 0 mg visible. */
const MIN_BAR_HEIGHT = 1.5;
const MAX_DATE_LABEL_COUNT = 7;
const BAR_LABELS: Record<BarState, string> = { average: 'average', ...DAY_STATE_LABELS };
const BAR_STATES = Object.keys(BAR_LABELS) as BarState[];

interface Scale {
  dayWidth: number;
  /** Returns the left edge of the day at `dayIndex`. */
  getX(dayIndex: number): number;
  getY(valueMg: number): number;
}

export function renderChart({ range, days, weekStart, targetSpans }: ReportData): Html {
  const isWeekly = isLongRange(days.length);
  const bars = isWeekly ? listWeeklyBars(days, weekStart) : listDailyBars(days);
  const title = isWeekly ? 'Weekly average' : 'Sodium per day';
  const valuesMg = [...bars, ...targetSpans].map(({ valueMg }) => valueMg);
  const { maximum, ticks } = calculateChartAxis([0, ...valuesMg]);
  const dayWidth = (PLOT.right - PLOT.left) / days.length;
  const scale: Scale = {
    dayWidth,
    getX: (dayIndex) => PLOT.left + dayIndex * dayWidth,
    getY: (valueMg) => PLOT.bottom - (valueMg / maximum) * (PLOT.bottom - PLOT.top),
  };
  const modes = ACTIVE_TARGET_MODES.filter((mode) =>
    targetSpans.some((span) => span.mode === mode),
  );
  const targetLines = modes.map((mode) => {
    const path = buildTargetPath(
      targetSpans.filter((span) => span.mode === mode),
      range.startDate,
      scale,
    );
    return html`<path class="halo" d="${path}" /><path class="target ${mode}" d="${path}" />`;
  });
  const isOneWeek = days.length <= DAYS_PER_WEEK;
  const height = HEIGHT + (isOneWeek ? TOTAL_LABEL_HEIGHT : 0);
  return html`<section class="chart">
    <div class="heading">
      <h2>${title} <span class="muted">(${isWeekly ? 'mg a day' : 'mg'})</span></h2>
      ${renderLegend(bars, modes)}
    </div>
    <svg viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="Bar chart: ${title}">
      ${ticks.map((tick) => renderGridLine(tick, scale))}
      ${bars.map((bar) => renderBar(bar, scale))} ${targetLines}
      ${isOneWeek ? renderDailyLabels(days, scale) : renderWeeklyLabels(days, scale)}
    </svg>
  </section>`;
}

function renderGridLine(valueMg: number, { getY }: Scale): Html {
  const y = getY(valueMg);
  return html`<path
      class="${valueMg === 0 ? 'axis' : 'grid'}"
      d="M${PLOT.left} ${y}H${PLOT.right}"
    />
    <text x="${PLOT.left - 7}" y="${y + 4}" text-anchor="end">${formatInteger(valueMg)}</text>`;
}

function renderBar({ state, valueMg, firstDayIndex, dayCount }: ChartBar, scale: Scale): Html {
  const width = scale.dayWidth * dayCount * BAR_WIDTH_FRACTION;
  const height = Math.max(PLOT.bottom - scale.getY(valueMg), MIN_BAR_HEIGHT);
  return renderMark(state, scale.getX(firstDayIndex + dayCount / 2), PLOT.bottom, width, height);
}

/** A day or week that is not logged gets a cross, because a missing bar would read as 0 mg. */
function renderMark(state: BarState, x: number, bottom: number, width: number, height: number) {
  if (state === 'empty') {
    const size = Math.min(width, 7);
    const path = `M${x - size / 2} ${bottom - 3}l${size} ${-size}m${-size} 0l${size} ${size}`;
    return html`<path class="empty" d="${path}" />`;
  }
  return html`<path
    class="${state}"
    d="M${x - width / 2} ${bottom}v${-height}h${width}v${height}z"
  />`;
}

/** Totals go below the dates, where the target line cannot cross them. */
function renderDailyLabels(days: DaySummary[], { getX }: Scale): Html[] {
  return days.map(({ date, state, totalMg }, index) => {
    const x = getX(index + 0.5);
    const [className, totalText] =
      state === 'empty' ? ['date', DAY_STATE_LABELS.empty] : ['total', formatInteger(totalMg)];
    return html`${renderDateLabel(formatDate(date, 'shortWeekdayMonthDay'), x)}
      <text class="${className}" x="${x}" y="${DATE_LABEL_Y + TOTAL_LABEL_HEIGHT}"
        >${totalText}</text
      >`;
  });
}

function renderWeeklyLabels(days: DaySummary[], { getX }: Scale): Html[] {
  const weeksPerLabel = Math.ceil(days.length / DAYS_PER_WEEK / MAX_DATE_LABEL_COUNT);
  return days.flatMap(({ date }, index) => {
    const hasLabel = index % (weeksPerLabel * DAYS_PER_WEEK) === 0;
    return hasLabel ? [renderDateLabel(formatDate(date, 'monthDay'), getX(index + 0.5))] : [];
  });
}

function renderDateLabel(text: string, x: number): Html {
  return html`<path class="axis" d="M${x} ${PLOT.bottom}v4" />
    <text class="date" x="${x}" y="${DATE_LABEL_Y}">${text}</text>`;
}

/** Adjacent spans are joined by a vertical step. The line breaks where there was no target. */
function buildTargetPath(spans: TargetSpan[], firstDate: string, { getX, getY }: Scale): string {
  const segments = spans.map(({ startDate, endDate, valueMg }, index) => {
    const previousSpan = spans[index - 1];
    const isJoined = previousSpan && countDaysBetween(previousSpan.endDate, startDate) === 1;
    const startX = getX(countDaysBetween(firstDate, startDate));
    const endX = getX(countDaysBetween(firstDate, endDate) + 1);
    return `${isJoined ? 'L' : 'M'}${startX} ${getY(valueMg)}H${endX}`;
  });
  return segments.join('');
}

function renderLegend(bars: ChartBar[], modes: ActiveTargetMode[]): Html {
  const renderItem = (mark: Html, label: string) =>
    html`<span><svg viewBox="0 0 16 12">${mark}</svg>${label}</span>`;
  const stateItems = BAR_STATES.filter((state) => bars.some((bar) => bar.state === state)).map(
    (state) => renderItem(renderMark(state, 10, 11.5, 10, 10), BAR_LABELS[state]),
  );
  const targetItems = modes.map((mode) =>
    renderItem(
      html`<path class="target ${mode}" d="M0 7h16" />`,
      TARGET_MODE_LABELS[mode].toLowerCase(),
    ),
  );
  return html`<p class="legend">${stateItems}${targetItems}</p>`;
}
