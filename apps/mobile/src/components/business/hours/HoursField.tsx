import { Card, Divider } from '@dorobar/shared/components';
import { isWeekUnset, type DayDraft } from '@dorobar/shared/hours';
import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldErrorText } from '../../FieldErrorText';
import { DayEditor } from './DayEditor';
import { DayRow } from './DayRow';

/** Edits the `hours` value of the enclosing FormProvider, one expanded weekday at a time. */
export function HoursField() {
  const { t } = useTranslation('business');
  const { field, fieldState } = useController<{ hours: DayDraft[] }, 'hours'>({ name: 'hours' });
  const days = field.value;
  const [expandedWeekday, setExpandedWeekday] = useState(isWeekUnset(days) ? 0 : undefined);

  function copyToAllDays(day: DayDraft) {
    field.onChange(days.map(() => day));
    setExpandedWeekday(undefined);
  }

  return (
    <View style={styles.field}>
      <Card isList role="group" aria-label={t('hours.title')}>
        {days.map((day, weekday) => (
          <Fragment key={weekday}>
            {weekday > 0 && <Divider />}
            <DayRow
              day={day}
              weekday={weekday}
              isExpanded={weekday === expandedWeekday}
              showsError={fieldState.invalid && !isWeekUnset(days)}
              onPress={() => setExpandedWeekday(weekday === expandedWeekday ? undefined : weekday)}
            />
            {weekday === expandedWeekday && (
              <DayEditor
                day={day}
                onChange={changedDay =>
                  field.onChange(
                    days.map((other, index) => (index === weekday ? changedDay : other)),
                  )
                }
                onCopyToAllDays={() => copyToAllDays(day)}
              />
            )}
          </Fragment>
        ))}
      </Card>
      <FieldErrorText message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
