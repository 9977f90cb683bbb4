import { Banner } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationIssue } from '../../hooks/useLocationIssue';
import { useAppSelector } from '../../store/hooks';
import { selectChosenNeighborhood } from '../../store/slices/searchArea';

/** Says why results do not center on a precise position, unless the user chose a neighborhood. */
export function LocationNotice() {
  const { t } = useTranslation('location');
  const issue = useLocationIssue();
  const chosenNeighborhood = useAppSelector(selectChosenNeighborhood);
  if (!issue || chosenNeighborhood) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={faLocationArrow}
      message={t(`issues.${issue.kind}.summary`)}
      action={{ ...issue.action, label: t(`issues.${issue.kind}.shortAction`) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});
