import {
  Icon,
  Text,
  TextField,
  type IconDefinition,
  type TextFieldProps,
} from '@dorobar/shared/components';
import { countCharacters } from '@dorobar/shared/format';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface CountedTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Shown but not enforced, so that pasted text is never cut off. */
  lengthLimit: number;
  hintIcon?: IconDefinition;
}

/** A multiline form field with its hint or error on one line with a character counter. */
export function CountedTextField<Values extends FieldValues>({
  control,
  name,
  lengthLimit,
  hint,
  hintIcon,
  ...props
}: CountedTextFieldProps<Values>) {
  const { t } = useTranslation('reviews');
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  const length = countCharacters(value);
  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline
        {...props}
      />
      <View style={styles.footer}>
        {hintIcon && !error && <Icon icon={hintIcon} size={11} color="textMuted" />}
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textMuted'}
          isLabel
          style={styles.note}
        >
          {error ?? hint}
        </Text>
        <Text variant="secondary" color={length > lengthLimit ? 'danger' : 'textMuted'} isLabel>
          {t('form.characterCount', { length, limit: lengthLimit })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  note: { flex: 1 },
});
