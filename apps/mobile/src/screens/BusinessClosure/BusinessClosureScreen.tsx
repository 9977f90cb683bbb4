import type { Place } from '@dorobar/shared/api';
import { Banner, Button, Chip } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/business/ChipGroup';
import { FormSection } from '../../components/business/FormSection';
import { OwnerGate } from '../../components/business/PlaceGate';
import { FormScreen } from '../../components/FormScreen';
import type { StackScreenProps } from '../../navigation/types';
import { DatePicker } from './DatePicker';
import { useClosureForm } from './useClosureForm';

export function BusinessClosureScreen({ route }: StackScreenProps<'BusinessClosure'>) {
  const { t } = useTranslation('manage');

  return (
    <OwnerGate placeId={route.params.placeId} title={t('closure.title')}>
      {place => <ClosureForm place={place} />}
    </OwnerGate>
  );
}

function ClosureForm({ place }: { place: Place }) {
  const { t } = useTranslation('manage');
  const { formatDate } = useFormatters();
  const { savedDate, selectedDate, selectDate, ...closure } = useClosureForm(place);

  return (
    <FormScreen
      title={t('closure.title')}
      footer={
        <Button
          label={
            selectedDate
              ? t('closure.submit', { date: formatDate(selectedDate) })
              : t('closure.chooseDate')
          }
          isBusy={closure.isSaving}
          isDisabled={!closure.hasChanges}
          onPress={closure.saveClosure}
        />
      }
    >
      {savedDate && (
        <Banner
          icon={faCalendarXmark}
          message={t('closure.active', { date: formatDate(savedDate) })}
          action={{
            label: t('closure.reopen'),
            isBusy: closure.isReopening,
            onPress: closure.reopenBusiness,
          }}
        />
      )}
      <FormSection title={t('closure.question')} hint={t('closure.hint')}>
        <ChipGroup label={t('closure.question')}>
          {closure.presets.map(({ key, date }) => (
            <Chip
              key={key}
              label={t(`closure.presets.${key}`)}
              isSelected={date === selectedDate}
              onPress={() => selectDate(date)}
            />
          ))}
        </ChipGroup>
      </FormSection>
      <DatePicker
        value={selectedDate}
        minDate={closure.minDate}
        maxDate={closure.maxDate}
        onChange={selectDate}
      />
    </FormScreen>
  );
}
