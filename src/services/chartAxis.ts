export interface ChartAxis {
  minimum: number;
  maximum: number;
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 5;
/** A finer step would make a difference of a few mg look large. */
const MIN_STEP_MG = 500;
const STEP_FACTORS = [1, 2, 4];

/** Returns an axis with round ticks that contains every value. `valuesMg` is not empty. */
export function calculateChartAxis(valuesMg: number[]): ChartAxis {
  const lowest = Math.min(...valuesMg);
  const highest = Math.max(...valuesMg);
  for (let magnitude = MIN_STEP_MG; ; magnitude *= 10) {
    for (const factor of STEP_FACTORS) {
      const step = magnitude * factor;
      // The bounds are strict, so that no line is drawn on the edge of the chart, except at 0.
      const firstIndex = Math.max(Math.ceil(lowest / step) - 1, 0);
      const lastIndex = Math.floor(highest / step) + 1;
      if (lastIndex - firstIndex > MAX_INTERVAL_COUNT) continue;
      const length = lastIndex - firstIndex + 1;
      const ticks = Array.from({ length }, (_, index) => (firstIndex + index) * step);
      return { minimum: firstIndex * step, maximum: lastIndex * step, ticks };
    }
  }
}
