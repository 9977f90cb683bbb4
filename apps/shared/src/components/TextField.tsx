import { useState, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useIsRightToLeft } from '../i18n';
import { CONTROL_HEIGHT, createThemedStyles, fontFamilies, radii, useTheme } from '../theme';
import { Text } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A text input in the theme's font and colors, without a frame. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, { textAlign }, style]}
      {...props}
    />
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Shown in place of hint. */
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="bodySmall" weight="semibold">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.frame,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
      {!!note && (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textMuted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: 4 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 8,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
}));
