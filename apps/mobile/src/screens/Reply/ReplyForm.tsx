import { inputLimits, type ReplyInput, type Review } from '@dorobar/shared/api';
import { Button, Card, Stars } from '@dorobar/shared/components';
import { createTextSchema } from '@dorobar/shared/forms';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';
import { FormScreen } from '../../components/FormScreen';
import { CollapsibleText } from '../../components/reviews/CollapsibleText';
import { CountedTextField } from '../../components/reviews/CountedTextField';
import { ReviewAuthor } from '../../components/reviews/ReviewAuthor';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useReplyToReviewMutation } from '../../store/endpoints/reviews';

const textLimits = inputLimits.ReplyInput.text;

export function ReplyForm({ review }: { review: Review }) {
  const { t } = useTranslation('reviews');
  const { t: translateCommon } = useTranslation();
  const { showSuccess } = useToast();
  const [replyToReview] = useReplyToReviewMutation();
  const form = useForm<ReplyInput>({
    defaultValues: { text: review.ownerReply ?? '' },
    resolver: standardSchemaResolver(
      z.object({ text: createTextSchema(textLimits, translateCommon) }),
    ),
  });
  const { isDirty, isSubmitting } = form.formState;
  const closeScreen = useUnsavedChangesGuard(isDirty);
  const handleSubmitError = useSubmitErrorHandler(form);

  async function saveReply({ text }: ReplyInput) {
    const { error } = await replyToReview({ reviewId: review.id, text });
    if (error) {
      handleSubmitError(error);
      return;
    }
    showSuccess(t('reply.saved'));
    closeScreen();
  }

  return (
    <FormScreen
      title={t(review.ownerReply ? 'reply.edit' : 'reply.write')}
      leading="close"
      footer={
        <Button
          label={t(review.ownerReply ? 'form.save' : 'reply.post')}
          isBusy={isSubmitting}
          onPress={form.handleSubmit(saveReply)}
        />
      }
    >
      <Card style={styles.review}>
        <ReviewAuthor author={review.author} />
        <Stars rating={review.rating} />
        <CollapsibleText text={review.text} />
      </Card>
      <CountedTextField
        control={form.control}
        name="text"
        label={t('reply.text')}
        placeholder={t('reply.placeholder')}
        hint={t('reply.hint')}
        lengthLimit={textLimits.maxLength}
        autoFocus
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  review: { gap: 10 },
});
