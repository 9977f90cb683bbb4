import { inputLimits, type ReviewInput } from '@dorobar/shared/api';
import { createTextSchema } from '@dorobar/shared/forms';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { z } from 'zod/v3';
import {
  draftInputChanged,
  selectReviewDraft,
  type ReviewDraftKey,
} from '../../store/slices/reviewDrafts';
import type { RootState } from '../../store/types';
import type { ReviewTarget } from './useReviewTarget';

const limits = inputLimits.ReviewInput;
const EMPTY_INPUT: ReviewInput = { rating: 0, text: '' };

/** Starts from the newest version of the review and saves every change as a draft. */
export function useReviewForm(
  draftKey: ReviewDraftKey,
  { queuedReview, storedReview }: ReviewTarget,
) {
  const { t } = useTranslation('reviews');
  const { t: translateCommon } = useTranslation();
  // The draft is read without a subscription, so that typing renders only the text field.
  const store = useStore<RootState>();
  const { rating, text } =
    selectReviewDraft(store.getState(), draftKey)?.input ??
    queuedReview?.write ??
    storedReview ??
    EMPTY_INPUT;

  const form = useForm<ReviewInput>({
    defaultValues: { rating, text },
    resolver: standardSchemaResolver(
      z.object({
        rating: z.number().min(limits.rating.minimum, t('form.ratingRequired')),
        text: createTextSchema(limits.text, translateCommon),
      }),
    ),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') {
            // A copy, because the store freezes what it receives and the form mutates values.
            store.dispatch(draftInputChanged({ ...draftKey, input: { ...values } }));
          }
        },
      }),
    [draftKey, store, subscribe],
  );

  return form;
}
