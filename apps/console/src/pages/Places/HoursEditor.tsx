import { Banner, Button, Text } from '@dorobar/shared/components';
import { createHoursDraft, type DayDraft } from '@dorobar/shared/hours';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scrollIntoView } from '../../components/scrollIntoView';
import { DayEditor } from './DayEditor';

interface HoursEditorProps {
  days: DayDraft[];
  onChange: (days: DayDraft[]) => void;
  error?: string;
}

export function HoursEditor({ days, onChange, error }: HoursEditorProps) {
  const { t } = useTranslation('console');
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" aria-level={3} variant="section">
          {t('hours.title')}
        </Text>
        <Button
          variant="plain"
          isCompact
          label={t('hours.clear')}
          onPress={() => onChange(createHoursDraft([]))}
        />
      </View>
      {error && (
        <div ref={scrollIntoView}>
          <Banner tone="danger" icon={faTriangleExclamation} message={error} />
        </div>
      )}
      {days.map((day, weekday) => (
        <DayEditor
          key={weekday}
          weekday={weekday}
          day={day}
          showsError={!!error}
          onChange={changedDay => onChange(days.with(weekday, changedDay))}
          onCopyToAllDays={() => onChange(days.map(() => day))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
