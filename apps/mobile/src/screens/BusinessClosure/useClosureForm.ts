import type { Place } from '@dorobar/shared/api';
import { getLocalTime, getOpenState } from '@dorobar/shared/hours';
import { useLanguage } from '@dorobar/shared/i18n';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useDeleteClosureMutation, useSetClosureMutation } from '../../store/endpoints/businesses';
import { getReopeningOptions } from './calendarMonth';

export function useClosureForm(place: Place) {
  const { t } = useTranslation('manage');
  const { showError, showSuccess } = useToast();
  const now = useNow();
  const openState = getOpenState(place, now);
  const savedDate = openState.status === 'temporarilyClosed' ? openState.reopensOn : undefined;
  const [pickedDate, selectDate] = useState<string>();
  const selectedDate = pickedDate ?? savedDate;
  const hasChanges = selectedDate !== savedDate;
  const leaveScreen = useUnsavedChangesGuard(hasChanges);
  const [setClosure, { isLoading: isSaving }] = useSetClosureMutation();
  const [deleteClosure, { isLoading: isReopening }] = useDeleteClosureMutation();

  function handleResult({ error }: { error?: unknown }, successMessage: string) {
    if (error) {
      showError(error);
    } else {
      showSuccess(successMessage);
      leaveScreen();
    }
  }

  async function saveClosure() {
    if (selectedDate) {
      handleResult(
        await setClosure({ placeId: place.id, input: { reopensOn: selectedDate } }),
        t('closure.saved'),
      );
    }
  }

  async function reopenBusiness() {
    handleResult(await deleteClosure(place.id), t('closure.reopened'));
  }

  return {
    ...getReopeningOptions(getLocalTime(now, place.utcOffset).date, useLanguage()),
    savedDate,
    selectedDate,
    hasChanges,
    isSaving,
    isReopening,
    selectDate,
    saveClosure,
    reopenBusiness,
  };
}
