import type { SearchResult } from '@dorobar/shared/api';
import { Chip, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN, useTheme } from '@dorobar/shared/theme';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SearchCriteria } from '../../store/endpoints/search';
import { SortChip } from './SortChip';
import type { SearchFilters } from './useSearchCriteria';

const NEARBY_RADIUS_METERS = 3_000;

interface ResultsHeaderProps {
  criteria: SearchCriteria;
  /** The first page of the visible rows. */
  result: SearchResult | undefined;
  /** True while the visible rows belong to the previous criteria. */
  isUpdating: boolean;
  onChangeFilters: (changes: SearchFilters) => void;
}

export function ResultsHeader({
  criteria,
  result,
  isUpdating,
  onChangeFilters,
}: ResultsHeaderProps) {
  const { t } = useTranslation('explore');
  const { colors } = useTheme();
  const isEmpty = result?.items.length === 0;
  // An active filter stays visible, because it can be the reason for an empty result.
  if (isEmpty && !criteria.openNow) {
    return null;
  }
  return (
    <View style={styles.header}>
      <View style={styles.group}>
        <View style={[styles.group, styles.title]}>
          <Text role="heading" variant="section" isLabel>
            {t(criteria.q ? 'results.matches' : 'results.nearby')}
          </Text>
          {isUpdating && (
            <ActivityIndicator
              aria-label={t('results.updating')}
              color={colors.textMuted}
              style={styles.spinner}
            />
          )}
        </View>
        <View style={styles.group}>
          <Chip
            role="checkbox"
            label={t('openNow')}
            icon={faClock}
            isSelected={criteria.openNow}
            onPress={() => onChangeFilters({ openNow: criteria.openNow ? undefined : true })}
          />
          <SortChip sort={criteria.sort} onChange={sort => onChangeFilters({ sort })} />
        </View>
      </View>
      {result && !isEmpty && <ResultNotes {...result} />}
    </View>
  );
}

function ResultNotes({ correctedQuery, radiusMeters }: SearchResult) {
  const { t } = useTranslation('explore');
  const { formatDistance } = useFormatters();
  return (
    <View aria-live="polite">
      {!!correctedQuery && (
        <Text variant="bodySmall" weight="semibold">
          {t('results.corrected', { query: correctedQuery })}
        </Text>
      )}
      {radiusMeters > NEARBY_RADIUS_METERS && (
        <Text variant="secondary" color="textMuted">
          {t('results.expanded', { distance: formatDistance(radiusMeters) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: { flexGrow: 1 },
  // Takes no width, so that its appearance never wraps the chips.
  spinner: { marginEnd: -28 },
});
