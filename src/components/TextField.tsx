import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { BODY_FONT_SCALE, ControlText } from './AppText';
import { ErrorText } from './ErrorText';
import { createThemedStyles, FONTS, getSurfaceStyle, RADIUS, SPACING, useColors } from './theme';

/** The character counter appears once this fraction of `maxLength` is used. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Pick<
  TextInputProps,
  'multiline' | 'placeholder' | 'selectTextOnFocus' | 'returnKeyType'
> {
  label: string;
  value: string;
  maxLength: number;
  error?: string;
  isInSheet?: boolean;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function TextField({
  label,
  error,
  isInSheet = false,
  onFocusChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={styles.container}>
      <View
        style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <View aria-hidden style={styles.labelRow}>
          <ControlText variant="caption" color="textMuted">
            {label}
          </ControlText>
          {value.length >= maxLength * COUNTER_THRESHOLD && (
            <ControlText variant="caption" color="textMuted" isTabular>
              {value.length}/{maxLength}
            </ControlText>
          )}
        </View>
        <Input
          accessibilityLabel={label}
          maxFontSizeMultiplier={BODY_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={[
            styles.input,
            multiline ? styles.multilineInput : styles.singleLineInput,
            isInSheet && styles.sheetInput,
          ]}
          {...inputProps}
        />
      </View>
      {error !== undefined && <ErrorText text={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  field: { ...getSurfaceStyle(colors, RADIUS.button), overflow: 'hidden' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.accent },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingTop: SPACING.sm,
  },
  input: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    paddingHorizontal: 14,
    paddingBottom: 10,
  },
  // The input extends under the label, so that the whole field is its touch target.
  singleLineInput: { marginTop: -SPACING.xl, paddingTop: SPACING.xl + 3, minHeight: 58, zIndex: 1 },
  multilineInput: {
    paddingTop: 2,
    minHeight: 76,
    maxHeight: 210,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  sheetInput: { maxHeight: 112 },
}));
