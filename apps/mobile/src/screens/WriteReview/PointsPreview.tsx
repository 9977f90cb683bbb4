import { Badge, Text } from '@dorobar/shared/components';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PHOTO_POINTS, REVIEW_POINTS } from '../../store/reviewRules';

interface PointsPreviewProps {
  isNewReview: boolean;
  newPhotoCount: number;
}

/** Renders nothing for an edit without new photos, which earns no points. */
export function PointsPreview({ isNewReview, newPhotoCount }: PointsPreviewProps) {
  const { t } = useTranslation(['reviews', 'app']);
  const points = (isNewReview ? REVIEW_POINTS : 0) + newPhotoCount * PHOTO_POINTS;
  if (points === 0) {
    return null;
  }
  return (
    <View accessible style={styles.preview}>
      <Badge tone="points" icon={faBolt} label={t('app:awardedPoints', { points })} />
      <Text
        variant="secondary"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
        isLabel
        style={styles.rule}
      >
        {t(isNewReview ? 'form.pointsRule' : 'form.photoPointsRule', {
          reviewPoints: REVIEW_POINTS,
          photoPoints: PHOTO_POINTS,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  rule: { flexShrink: 1 },
});
