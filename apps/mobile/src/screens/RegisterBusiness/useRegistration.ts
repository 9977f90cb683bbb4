import type { Place } from '@dorobar/shared/api';
import { useState } from 'react';
import { deriveIdempotencyKey } from '../../components/business/idempotencyKey';
import { useInvalidSubmitHandler } from '../../components/business/useInvalidSubmitHandler';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import {
  useLazyListSimilarPlacesQuery,
  useRegisterBusinessMutation,
} from '../../store/endpoints/businesses';
import { useAppDispatch } from '../../store/hooks';
import { enqueueWrite } from '../../store/queue/queueThunks';
import { businessDraftDeleted } from '../../store/slices/businessDrafts';
import { useRegistrationDraft, type ValidRegistration } from './useRegistrationDraft';

/** Submits the draft, after offering the similar places that the user has not dismissed. */
export function useRegistration(userId: string, onRegistered: (place: Place) => void) {
  const dispatch = useAppDispatch();
  const { form, draftId, ...draft } = useRegistrationDraft(userId);
  const [listSimilarPlaces] = useLazyListSimilarPlacesQuery();
  const [registerBusiness] = useRegisterBusinessMutation();
  const handleSubmitError = useSubmitErrorHandler(form);
  const handleInvalidSubmit = useInvalidSubmitHandler();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const [offeredPlaces, setOfferedPlaces] = useState<Place[]>([]);

  async function sendRegistration({ location, photoFileName, ...fields }: ValidRegistration) {
    const input = { ...fields, ...location };
    const { data: place, error } = await registerBusiness({
      input,
      idempotencyKey: deriveIdempotencyKey(draftId, input),
    });
    if (!place) {
      handleSubmitError(error);
      return;
    }
    if (photoFileName) {
      dispatch(enqueueWrite({ kind: 'photo', placeId: place.id, fileName: photoFileName }));
    }
    dispatch(businessDraftDeleted(userId));
    onRegistered(place);
  }

  async function checkAndSendRegistration(values: ValidRegistration) {
    const { data, error } = await listSimilarPlaces(
      { name: values.name, ...values.location },
      true,
    );
    if (!data) {
      handleSubmitError(error);
    } else if (data.items.some(place => !dismissedIds.includes(place.id))) {
      setOfferedPlaces(data.items);
    } else {
      await sendRegistration(values);
    }
  }

  return {
    ...draft,
    form,
    dismissedIds,
    offeredPlaces,
    dismissPlaces: (places: Place[]) =>
      setDismissedIds([...dismissedIds, ...places.map(place => place.id)]),
    closeOffer: () => setOfferedPlaces([]),
    submitForm: form.handleSubmit(checkAndSendRegistration, handleInvalidSubmit),
    submitWithoutCheck: form.handleSubmit(sendRegistration),
  };
}
