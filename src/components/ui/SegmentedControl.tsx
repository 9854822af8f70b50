import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Dims the control and ignores taps while a change is being saved. */
  isBusy?: boolean;
  maxTextScale?: number;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isBusy = false,
  maxTextScale,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    // Without the outer view, Yoga stretches the growing segments across a parent row.
    <View style={styles.container}>
      <View
        role="radiogroup"
        aria-label={label}
        aria-busy={isBusy}
        style={[styles.group, isBusy && styles.busyGroup]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              label={option.label}
              accessibilityHint={label}
              aria-checked={isSelected}
              disabled={isBusy}
              onPress={() => !isSelected && onChange(option.value)}
              style={styles.segment}
            >
              {/* Android drops the radius of a flattened view when it gains a background. */}
              <View collapsable={false} style={[styles.thumb, isSelected && styles.selectedThumb]}>
                <Text
                  variant="secondary"
                  weight="semibold"
                  color={isSelected ? 'text' : 'textMuted'}
                  align="center"
                  maxScale={maxTextScale}
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const THUMB_INSET = SPACING.xs;

const useStyles = createStylesHook((colors) => ({
  container: { maxWidth: '100%' },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceRaised,
  },
  busyGroup: { opacity: 0.5 },
  segment: { minWidth: 52, flexGrow: 1, flexShrink: 1, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field - THUMB_INSET,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
