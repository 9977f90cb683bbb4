import { IconButton, Text, TextField } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import {
  blankInterval,
  DAY_MODES,
  endsNextDay,
  findDayError,
  MAX_INTERVALS_PER_DAY,
  parseTimeInput,
  type DayDraft,
  type IntervalDraft,
} from '@dorobar/shared/hours';
import { CONTROL_HEIGHT, createThemedStyles } from '@dorobar/shared/theme';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Select } from '../../components/Select';

interface DayEditorProps {
  weekday: number;
  day: DayDraft;
  showsError: boolean;
  onChange: (day: DayDraft) => void;
  onCopyToAllDays: () => void;
}

export function DayEditor({ weekday, day, showsError, onChange, onCopyToAllDays }: DayEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation('console');
  const weekdayName = useFormatters().formatWeekday(weekday);
  const error = showsError && findDayError(day);
  const setIntervals = (intervals: IntervalDraft[]) => onChange({ ...day, intervals });
  return (
    <View role="group" aria-label={weekdayName} style={styles.day}>
      <Text weight="semibold" style={styles.weekday}>
        {weekdayName}
      </Text>
      <Select
        label={t('hours.mode')}
        isLabelHidden
        options={DAY_MODES.map(value => ({ value, label: t(`hours.modes.${value}`) }))}
        value={day.mode}
        onChange={mode => onChange({ ...day, mode })}
      />
      <View style={styles.intervals}>
        {day.mode === 'intervals' &&
          day.intervals.map((interval, index) => (
            <IntervalFields
              key={index}
              interval={interval}
              onChange={changed => setIntervals(day.intervals.with(index, changed))}
            >
              {index === 0 ? (
                <IconButton
                  icon={faPlus}
                  label={t('hours.addShift')}
                  isDisabled={day.intervals.length >= MAX_INTERVALS_PER_DAY}
                  onPress={() => setIntervals([...day.intervals, blankInterval])}
                />
              ) : (
                <IconButton
                  icon={faXmark}
                  color="textMuted"
                  label={t('hours.removeShift')}
                  onPress={() => setIntervals(day.intervals.toSpliced(index, 1))}
                />
              )}
            </IntervalFields>
          ))}
        {error && (
          <Text variant="secondary" color="danger">
            {t(`hours.errors.${error}`)}
          </Text>
        )}
      </View>
      <div title={t('hours.copyToAllDays')}>
        <IconButton
          icon={faClone}
          color="textMuted"
          label={t('hours.copyToAllDays')}
          onPress={onCopyToAllDays}
        />
      </div>
    </View>
  );
}

interface IntervalFieldsProps {
  interval: IntervalDraft;
  onChange: (interval: IntervalDraft) => void;
  children: ReactNode;
}

function IntervalFields({ interval, onChange, children }: IntervalFieldsProps) {
  const styles = useStyles();
  const { t } = useTranslation('console');
  return (
    <View style={styles.interval}>
      {(['opens', 'closes'] as const).map(field => (
        <TextField
          key={field}
          label={t(`hours.${field}`)}
          placeholder={t(`hours.${field}`)}
          isLabelHidden
          inputMode="numeric"
          value={interval[field]}
          onChangeText={text => onChange({ ...interval, [field]: text })}
          onBlur={() =>
            onChange({ ...interval, [field]: parseTimeInput(interval[field]) ?? interval[field] })
          }
          style={styles.time}
        />
      ))}
      {children}
      {endsNextDay(interval) && (
        <Text variant="caption" color="textMuted">
          {t('hours.nextDay')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 8,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  weekday: { minWidth: 90, lineHeight: CONTROL_HEIGHT },
  intervals: { flexGrow: 1, flexShrink: 1, gap: 6 },
  interval: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  time: { width: 82, textAlign: 'center' },
}));
