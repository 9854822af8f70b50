import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/contexts/theme';
import { formatInteger } from '@/domain/amountText';
import { formatDate } from '@/domain/dateText';

import { TARGET_LINE_PROPS } from './TargetLineLegend';
import type { ChartSize, TrendGeometry } from './trendGeometry';

interface TrendDrawingProps {
  geometry: TrendGeometry;
  size: ChartSize;
  selectedIndex: number;
}

export function TrendDrawing({ geometry, size, selectedIndex }: TrendDrawingProps) {
  const { colors } = useTheme();
  const { plot } = geometry;
  const labelProps = {
    fill: colors.textMuted,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: size.labelSize,
  };
  const lineProps = { fill: 'none', stroke: colors.accent, strokeLinecap: 'round' } as const;

  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <LinearGradient
          id="area"
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={plot.top}
          x2={0}
          y2={plot.bottom}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {geometry.ticks.map(({ valueMg, y }) => (
        <G key={valueMg}>
          <Line x1={plot.left} y1={y} x2={plot.right} y2={y} stroke={colors.track} />
          <Text {...labelProps} x={0} y={y + size.labelSize / 3}>
            {formatInteger(valueMg)}
          </Text>
        </G>
      ))}
      {geometry.dateLabels.map(({ x, week }) => (
        <Text key={week.startDate} {...labelProps} x={x} y={size.height - 4} textAnchor="middle">
          {formatDate(week.startDate, 'monthDay')}
        </Text>
      ))}
      <Path d={geometry.areaPath} fill="url(#area)" />
      {geometry.targetLines.map(({ mode, path }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={colors.metFill}
          {...TARGET_LINE_PROPS[mode]}
        />
      ))}
      <Path d={geometry.gapPath} {...lineProps} strokeWidth={1.5} strokeDasharray={[1, 5]} />
      <Path d={geometry.linePath} {...lineProps} strokeWidth={2.5} />
      {geometry.points.map(({ x, y, week }, index) =>
        index === selectedIndex ? (
          <G key={week.startDate}>
            <Circle cx={x} cy={y} r={10} fill={colors.accent} fillOpacity={0.2} />
            <Circle cx={x} cy={y} r={5.5} fill={colors.accent} />
          </G>
        ) : (
          <Circle
            key={week.startDate}
            cx={x}
            cy={y}
            r={3.2}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ),
      )}
    </Svg>
  );
}
