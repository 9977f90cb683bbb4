import { Button, Chip, IconButton } from '@dorobar/shared/components';
import {
  blankInterval,
  DAY_MODES,
  endsNextDay,
  findDayError,
  MAX_INTERVALS_PER_DAY,
  type DayDraft,
  type IntervalDraft,
} from '@dorobar/shared/hours';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../ChipGroup';
import { TimeField } from './TimeField';

interface DayEditorProps {
  day: DayDraft;
  onChange: (day: DayDraft) => void;
  onCopyToAllDays: () => void;
}

export function DayEditor({ day, onChange, onCopyToAllDays }: DayEditorProps) {
  const { t } = useTranslation('business');
  const { intervals } = day;
  const hasIntervals = day.mode === 'intervals';

  function replaceInterval(index: number, replacements: IntervalDraft[]) {
    onChange({
      ...day,
      intervals: [...intervals.slice(0, index), ...replacements, ...intervals.slice(index + 1)],
    });
  }

  return (
    <View style={styles.editor}>
      <ChipGroup label={t('hours.title')}>
        {DAY_MODES.map(mode => (
          <Chip
            key={mode}
            label={t(`hours.modes.${mode}`)}
            isSelected={mode === day.mode}
            onPress={() => onChange({ ...day, mode })}
          />
        ))}
      </ChipGroup>
      {hasIntervals &&
        intervals.map((interval, index) => (
          <View key={index} style={styles.interval}>
            <View style={styles.times}>
              <TimeField
                label={t('hours.opens')}
                value={interval.opens}
                onChange={opens => replaceInterval(index, [{ ...interval, opens }])}
              />
              <TimeField
                label={t('hours.closes')}
                note={endsNextDay(interval) ? t('hours.nextDay') : undefined}
                value={interval.closes}
                onChange={closes => replaceInterval(index, [{ ...interval, closes }])}
              />
            </View>
            {intervals.length > 1 && (
              <View style={styles.remove}>
                <IconButton
                  icon={faCircleMinus}
                  label={t('hours.removeShift')}
                  color="textMuted"
                  onPress={() => replaceInterval(index, [])}
                />
              </View>
            )}
          </View>
        ))}
      <View style={styles.actions}>
        {hasIntervals && intervals.length < MAX_INTERVALS_PER_DAY && (
          <Button
            label={t('hours.addShift')}
            icon={faPlus}
            variant="plain"
            isCompact
            onPress={() => onChange({ ...day, intervals: [...intervals, blankInterval] })}
            style={styles.action}
          />
        )}
        <Button
          label={t('hours.copyToAllDays')}
          icon={faCopy}
          variant="secondary"
          isCompact
          isDisabled={findDayError(day) !== undefined}
          onPress={onCopyToAllDays}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
  interval: { flexDirection: 'row', alignItems: 'flex-end' },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 8 },
  remove: { marginEnd: -12, marginBottom: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
