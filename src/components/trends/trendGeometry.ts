import type { TrendLayout } from './trendLayout';

export interface ChartSize {
  width: number;
  height: number;
  labelSize: number;
}

export type TrendGeometry = ReturnType<typeof calculateTrendGeometry>;

/** Converts `layout` to pixels and SVG paths. The margins and label widths scale with the labels. */
export function calculateTrendGeometry(
  layout: TrendLayout,
  { width, height, labelSize }: ChartSize,
) {
  const { axis, targetSteps } = layout;
  const plot = {
    left: labelSize * (axis.maximum >= 10_000 ? 4 : 3.4),
    right: width,
    top: labelSize,
    bottom: height - labelSize * 2,
  };
  const toX = (fraction: number) => plot.left + fraction * (plot.right - plot.left);
  const toY = (valueMg: number) =>
    plot.bottom -
    ((valueMg - axis.minimum) / (axis.maximum - axis.minimum)) * (plot.bottom - plot.top);

  const points = layout.points.map((point) => ({
    ...point,
    x: toX(point.x),
    y: toY(point.week.averageMg),
  }));
  const segments = points.flatMap((end, index) => {
    const start = points[index - 1];
    return start ? [{ start, end, path: `M${start.x},${start.y}L${end.x},${end.y}` }] : [];
  });
  const solidSegments = segments.filter(({ end }) => !end.followsGap);

  const labelWidth = labelSize * 3.8;
  const dateLabels: { x: number; week: (typeof points)[number]['week'] }[] = [];
  // Labels are chosen from the newest point backward, so that it always has one.
  for (const { x, week } of [...points].reverse()) {
    const labelX = Math.min(x, width - labelWidth / 2);
    const nextLabelX = dateLabels.at(-1)?.x ?? Infinity;
    if (nextLabelX - labelX >= labelWidth * 1.3) dateLabels.push({ x: labelX, week });
  }

  return {
    plot,
    points,
    dateLabels,
    ticks: axis.ticks.map((valueMg) => ({ valueMg, y: toY(valueMg) })),
    linePath: solidSegments.map(({ path }) => path).join(''),
    gapPath: segments
      .filter(({ end }) => end.followsGap)
      .map(({ path }) => path)
      .join(''),
    areaPath: solidSegments.map(({ start, path }) => `${path}V${plot.bottom}H${start.x}Z`).join(''),
    targetLines: targetSteps.map(({ mode, startX, endX, valueMg }, index) => {
      // A riser joins two amounts of one mode. A change of mode starts a new line.
      const previousStep = targetSteps[index - 1];
      const isJoined = previousStep?.endX === startX && previousStep.mode === mode;
      const startY = toY(isJoined ? previousStep.valueMg : valueMg);
      return { mode, path: `M${toX(startX)},${startY}V${toY(valueMg)}H${toX(endX)}` };
    }),
  };
}
