import type { ReportTargetType } from '@dorobar/shared/api';
import { Card, Divider, Icon, Text, Touchable } from '@dorobar/shared/components';
import { CONTROL_HEIGHT, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faCircle } from '@fortawesome/free-regular-svg-icons/faCircle';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { Fragment } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldErrorText } from '../../components/FieldErrorText';
import { reasonsByTargetType, type ReportValues } from './reportReasons';

interface ReasonFieldProps {
  control: Control<ReportValues>;
  targetType: ReportTargetType;
}

export function ReasonField({ control, targetType }: ReasonFieldProps) {
  const { t } = useTranslation('reviews');
  const { field, fieldState } = useController({ control, name: 'presetLabel' });
  const labels = reasonsByTargetType[targetType].map(reason => t(`report.reasons.${reason}`));
  return (
    <View style={styles.field}>
      <Text role="heading" variant="section">
        {t('report.question')}
      </Text>
      <Text variant="bodySmall" color="textMuted">
        {t('report.privacy')}
      </Text>
      <Card isList role="radiogroup" aria-label={t('report.question')} style={styles.options}>
        {labels.map((label, index) => {
          const isSelected = label === field.value;
          return (
            <Fragment key={label}>
              {index > 0 && <Divider />}
              <Touchable
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => field.onChange(label)}
                style={styles.option}
              >
                <Icon
                  icon={isSelected ? faCircleCheck : faCircle}
                  size={20}
                  color={isSelected ? 'accent' : 'textMuted'}
                />
                <Text weight={isSelected ? 'semibold' : 'regular'} isLabel style={styles.label}>
                  {label}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </Card>
      <FieldErrorText message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  options: { marginTop: 8 },
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  label: { flex: 1 },
});
