import type { ReviewInput } from '@dorobar/shared/api';
import { Icon, STAR_VALUES, Text, Touchable } from '@dorobar/shared/components';
import { faStar as faStarOutline } from '@fortawesome/free-regular-svg-icons/faStar';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';

const RATING_NAMES = ['terrible', 'poor', 'average', 'good', 'excellent'] as const;

export function RatingField({ control }: { control: Control<ReviewInput> }) {
  const { t } = useTranslation(['reviews', 'common']);
  const { haptics } = useServices();
  const { field, fieldState } = useController({ control, name: 'rating' });
  const ratingName = RATING_NAMES[field.value - 1];

  function selectRating(rating: number) {
    haptics.playFeedback('selection');
    field.onChange(rating);
  }

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('form.rating')} style={styles.stars}>
        {STAR_VALUES.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('common:ratingLabel', { rating })}
            aria-checked={rating === field.value}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            {rating <= field.value ? (
              <Icon icon={faStar} size={38} color="star" />
            ) : (
              <Icon icon={faStarOutline} size={38} color="silver" />
            )}
          </Touchable>
        ))}
      </View>
      {fieldState.error ? (
        <Text role="alert" variant="rowTitle" color="danger">
          {fieldState.error.message}
        </Text>
      ) : (
        <Text aria-live="polite" variant="rowTitle" color={ratingName ? 'text' : 'textMuted'}>
          {t(ratingName ? `form.ratings.${ratingName}` : 'form.ratingPrompt')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 4 },
  stars: { flexDirection: 'row' },
  star: { padding: 6 },
});
