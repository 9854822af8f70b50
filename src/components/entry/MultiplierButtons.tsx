import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook, useTheme } from '@/contexts/theme';
import { formatMg, formatMultiplier } from '@/domain/amountText';
import { calculateEntrySodiumMg, MULTIPLIERS, type Multiplier } from '@/domain/entry';

const SPOKEN_MULTIPLIERS: Record<Multiplier, string> = {
  0.5: 'Half a serving',
  1: '1 serving',
  2: '2 servings',
};

export interface MultiplierButtonsProps {
  baseMg: number;
  onPress(multiplier: Multiplier): void;
  /** Makes the buttons a choice. Omit it where a tap adds the entry. */
  selectedMultiplier?: Multiplier;
  getCaption?(sodiumMg: number): string | undefined;
  isDisabled?: boolean;
  /** The button whose write is pending. */
  pendingMultiplier?: Multiplier;
}

export function MultiplierButtons({
  baseMg,
  onPress,
  selectedMultiplier,
  getCaption,
  isDisabled = false,
  pendingMultiplier,
}: MultiplierButtonsProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const textAlign = isLargeText ? undefined : 'center';
  const isChoice = selectedMultiplier !== undefined;
  return (
    <View style={[styles.buttons, !isLargeText && styles.horizontal]}>
      {MULTIPLIERS.map((multiplier) => {
        const sodiumMg = calculateEntrySodiumMg(baseMg, multiplier);
        const caption = getCaption?.(sodiumMg);
        const isSelected = multiplier === selectedMultiplier;
        const isTinted = isSelected || !isChoice;
        return (
          <Pressable
            key={multiplier}
            role={isChoice ? 'radio' : 'button'}
            label={[SPOKEN_MULTIPLIERS[multiplier], formatMg(sodiumMg), caption]
              .filter(Boolean)
              .join(', ')}
            aria-checked={isChoice ? isSelected : undefined}
            disabled={isDisabled}
            aria-busy={multiplier === pendingMultiplier}
            onPress={() => onPress(multiplier)}
            style={[
              styles.button,
              isLargeText ? styles.wideButton : styles.narrowButton,
              isTinted && styles.tintedButton,
              isSelected && styles.selectedButton,
            ]}
          >
            <Text
              variant="screenTitle"
              color={isTinted ? 'accent' : 'textMuted'}
              align="center"
              style={styles.multiplier}
            >
              {formatMultiplier(multiplier)}
            </Text>
            <View style={isLargeText ? styles.wideTexts : styles.narrowTexts}>
              <Text variant="control" align={textAlign}>
                {formatMg(sodiumMg)}
              </Text>
              {caption && (
                <Text variant="caption" color="textMuted" align={textAlign}>
                  {caption}
                </Text>
              )}
            </View>
            {multiplier === pendingMultiplier && (
              <View style={styles.spinner}>
                <Spinner />
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  buttons: { gap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    backgroundColor: colors.surfaceRaised,
    borderColor: 'transparent',
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  narrowButton: { flex: 1, paddingHorizontal: SPACING.xs },
  wideButton: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md },
  tintedButton: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  selectedButton: { borderColor: colors.accent },
  multiplier: { minWidth: 40 },
  narrowTexts: { alignItems: 'center' },
  spinner: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  wideTexts: { flex: 1 },
}));
