import { use, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { FONT_FAMILIES, TEXT_PRESETS } from '@/constants/typography';
import { createStylesHook, useTheme } from '@/contexts/theme';

import { FieldFocusContext } from './fieldFocusContext';
import { FieldLabel } from './FieldLabel';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  /** Set where the surroundings or the placeholder already name the field. */
  isLabelHidden?: boolean;
  /** `number` is for amounts. `search` sits on the screen background. */
  appearance?: 'text' | 'number' | 'search';
  error?: string;
  /** The number of submits, so that a repeated error is announced again. */
  attemptCount?: number;
  hint?: string;
  /** Shown at the end of the field. `label` names it for screen readers. */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  appearance = 'text',
  error,
  attemptCount = 0,
  hint,
  unit,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const reportFocus = use(FieldFocusContext);
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [bottomY, setBottomY] = useState(0);
  useEffect(() => {
    if (isFocused) reportFocus?.(bottomY);
  }, [isFocused, bottomY, reportFocus]);
  const fontVariant = appearance === 'number' && inputProps.value ? 'number' : 'control';

  return (
    <View
      onLayout={
        reportFocus
          ? ({ nativeEvent: { layout } }) => setBottomY(layout.y + layout.height)
          : undefined
      }
      style={styles.field}
    >
      {!isLabelHidden && <FieldLabel text={label} />}
      <View
        style={[
          styles.box,
          appearance === 'search' && styles.searchBox,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {leading}
        <TextInput
          returnKeyType="done"
          {...inputProps}
          aria-label={label}
          maxFontSizeMultiplier={TEXT_PRESETS[fontVariant].maxScale}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            appearance === 'number' && styles.largeInput,
            fontVariant === 'number' ? styles.numberFont : styles.controlFont,
          ]}
        />
        {unit !== undefined && (
          <Text aria-hidden variant="control" weight="regular" color="textMuted" maxScale={1.4}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      {error !== undefined && <InlineError message={error} attemptCount={attemptCount} />}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textMuted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  note: { paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.surfaceRaised,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  searchBox: { paddingRight: 0, backgroundColor: colors.surface, borderColor: colors.border },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: colors.text,
  },
  largeInput: { minHeight: 64 },
  // A line height misaligns the text of a single-line input on iOS.
  controlFont: { fontFamily: FONT_FAMILIES.regular, fontSize: TEXT_PRESETS.control.size },
  numberFont: {
    fontFamily: FONT_FAMILIES[TEXT_PRESETS.number.weight],
    fontSize: TEXT_PRESETS.number.size,
  },
}));
