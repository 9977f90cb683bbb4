import { createHoursDraft, createHoursSchema } from '@dorobar/shared/hours';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod/v3';
import { createDetailsSchema } from '../../components/business/detailsSchema';
import { discardBusinessDraft } from '../../store/businessThunks';
import { useAppDispatch } from '../../store/hooks';
import {
  businessDraftDeleted,
  businessDraftSaved,
  selectBusinessDraft,
  type BusinessDraft,
  type RegistrationValues,
} from '../../store/slices/businessDrafts';
import type { RootState } from '../../store/types';

function createBlankDraft(): BusinessDraft {
  return {
    id: generateUuid(),
    values: {
      name: '',
      nameEn: '',
      categoryId: null,
      location: null,
      address: '',
      phone: '',
      hours: createHoursDraft([]),
      photoFileName: null,
    },
  };
}

function createRegistrationSchema(t: TFunction<['common', 'business']>) {
  return createDetailsSchema(t).extend({
    hours: createHoursSchema(t('business:hours.errors.incomplete')),
    photoFileName: z.string().nullable(),
  });
}

export type ValidRegistration = z.output<ReturnType<typeof createRegistrationSchema>>;

/** Returns the registration form, restored from the user's draft and stored on every change. */
export function useRegistrationDraft(userId: string) {
  const { t } = useTranslation(['common', 'business']);
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [restoredDraft] = useState(() => selectBusinessDraft(store.getState(), userId));
  const [{ id, values: defaultValues }, setInitialDraft] = useState(
    () => restoredDraft ?? createBlankDraft(),
  );
  const form = useForm<RegistrationValues, unknown, ValidRegistration>({
    defaultValues,
    resolver: standardSchemaResolver(createRegistrationSchema(t)),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The store freezes what it holds, and the form mutates values.
        callback: ({ values }) =>
          dispatch(businessDraftSaved({ userId, draft: { id, values: { ...values } } })),
      }),
    [dispatch, id, subscribe, userId],
  );

  function discardDraft() {
    dispatch(discardBusinessDraft(userId));
    const blankDraft = createBlankDraft();
    setInitialDraft(blankDraft);
    form.reset(blankDraft.values);
    // The reset has saved the blank values as a draft.
    dispatch(businessDraftDeleted(userId));
  }

  return { form, draftId: id, isRestored: id === restoredDraft?.id, discardDraft };
}
