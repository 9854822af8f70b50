import { useState } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';

import { TEXT_PRESETS } from '@/constants/typography';
import { useTheme } from '@/contexts/theme';
import type { WeeklyAverage } from '@/domain/weeklyAverages';

import { TrendDrawing } from './TrendDrawing';
import { calculateTrendGeometry } from './trendGeometry';
import type { TrendLayout } from './trendLayout';

const CHART_HEIGHT = 184;
const MAX_LABEL_SCALE = 1.3;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendChartProps {
  layout: TrendLayout;
  label: string;
  valueText: string;
  selectedIndex: number;
  onSelectWeek(week: WeeklyAverage): void;
}

/** One control: a tap selects the nearest point, and a screen reader steps through the points. */
export function TrendChart({
  layout,
  label,
  valueText,
  selectedIndex,
  onSelectWeek,
}: TrendChartProps) {
  const { fontScale } = useTheme();
  const [width, setWidth] = useState(0);
  // The system does not scale SVG text.
  const labelSize = TEXT_PRESETS.caption.size * Math.min(fontScale, MAX_LABEL_SCALE);
  const size = { width, height: CHART_HEIGHT, labelSize };
  const geometry = calculateTrendGeometry(layout, size);

  function selectIndex(index: number) {
    const point = layout.points[index];
    if (point) onSelectWeek(point.week);
  }

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    const distances = geometry.points.map(({ x }) => Math.abs(x - nativeEvent.locationX));
    selectIndex(distances.indexOf(Math.min(...distances)));
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={stepSelection}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestPoint}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <TrendDrawing geometry={geometry} size={size} selectedIndex={selectedIndex} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' } });
