import { Text, TextInput } from '@dorobar/shared/components';
import { foldDigits, useFormatters } from '@dorobar/shared/format';
import { useIsRightToLeft } from '@dorobar/shared/i18n';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  /** Receives at most CODE_LENGTH ASCII digits, whatever was typed or pasted. */
  onChange: (code: string) => void;
}

/** One box per digit under a single invisible input, so that paste and autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { formatDigits } = useFormatters();
  const isRightToLeft = useIsRightToLeft();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={[styles.boxes, isRightToLeft && styles.reversed]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5} isLabel>
              {formatDigits(code.charAt(index))}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={text => onChange(foldDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  boxes: { flexDirection: 'row', gap: 8 },
  // Digits read from left to right in Persian too.
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.background },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: colors.surface },
}));
