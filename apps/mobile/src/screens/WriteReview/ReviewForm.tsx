import { inputLimits, type ReviewInput } from '@dorobar/shared/api';
import { Banner, Button, IconButton } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { createThemedStyles } from '@dorobar/shared/theme';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FormScreen } from '../../components/FormScreen';
import { CountedTextField } from '../../components/reviews/CountedTextField';
import { ReviewedPlace } from '../../components/reviews/ReviewedPlace';
import { useDeletionPrompts } from '../../components/reviews/useDeletionPrompts';
import { useAppNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSending, selectUnsentFileNames } from '../../store/queue/reviewSelectors';
import { discardDraft, submitReview } from '../../store/reviewThunks';
import { selectReviewDraft } from '../../store/slices/reviewDrafts';
import { PhotoField } from './PhotoField';
import { PointsPreview } from './PointsPreview';
import { RatingField } from './RatingField';
import { useReviewForm } from './useReviewForm';
import type { ReviewTarget } from './useReviewTarget';

const textLimits = inputLimits.ReviewInput.text;

export function ReviewForm({ userId, target }: { userId: string; target: ReviewTarget }) {
  const { place, storedReview, queuedReview } = target;
  const styles = useStyles();
  const { t } = useTranslation('reviews');
  const { formatName } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirmDiscard } = useDeletionPrompts();
  const draftKey = useMemo(() => ({ userId, placeId: place.id }), [userId, place.id]);
  const { control, handleSubmit } = useReviewForm(draftKey, target);
  const hasDraft = useAppSelector(state => selectReviewDraft(state, draftKey) !== undefined);
  const fileNames = useAppSelector(state => selectUnsentFileNames(state, draftKey), shallowEqual);
  const isSending = useAppSelector(state => selectIsSending(state, queuedReview));
  // Fixed at mount, because submitting queues a review while the form is still visible.
  const [isEdit] = useState(storedReview !== undefined || queuedReview !== undefined);
  const queueError = queuedReview?.error;

  function submitForm(input: ReviewInput) {
    if (!navigation.isFocused()) {
      return; // A second press while the screen slides away.
    }
    dispatch(submitReview(draftKey, { ...input, place, reviewId: storedReview?.id }));
    if (isEdit) {
      navigation.goBack();
    } else {
      navigation.popTo('Place', { placeId: place.id });
    }
  }

  function discardForm() {
    dispatch(discardDraft(draftKey));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(isEdit ? 'edit' : 'write')}
      leading="close"
      isQueued
      trailing={
        hasDraft && (
          <IconButton
            icon={faTrashCan}
            label={t('form.discardDraft')}
            onPress={() => confirmDiscard(discardForm)}
          />
        )
      }
      footer={
        <>
          <PointsPreview isNewReview={!storedReview} newPhotoCount={fileNames.length} />
          <Button
            label={t(isEdit ? 'form.save' : 'form.post')}
            isBusy={isSending}
            onPress={handleSubmit(submitForm)}
          />
        </>
      }
    >
      <View style={styles.place}>
        <ReviewedPlace
          place={place}
          detail={place.neighborhood && formatName(place.neighborhood)}
        />
      </View>
      {queueError && (
        <Banner
          icon={faCircleExclamation}
          message={queueError.reviewId ? t('form.conflict') : getErrorMessage(queueError)}
        />
      )}
      <RatingField control={control} />
      <CountedTextField
        control={control}
        name="text"
        label={t('form.text')}
        isLabelHidden
        placeholder={t('form.placeholder')}
        lengthLimit={textLimits.maxLength}
        hint={
          hasDraft ? t('form.draftSaved') : t('form.lengthHint', { limit: textLimits.minLength })
        }
        hintIcon={hasDraft ? faCheck : undefined}
      />
      <PhotoField draftKey={draftKey} storedReview={storedReview} fileNames={fileNames} />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  place: { marginTop: -8, paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.hairline },
}));
