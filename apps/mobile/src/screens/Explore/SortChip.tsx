import type { PlaceSort } from '@dorobar/shared/api';
import { Chip } from '@dorobar/shared/components';
import { faArrowDownShortWide } from '@fortawesome/free-solid-svg-icons/faArrowDownShortWide';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/PromptProvider';

const SORT_OPTIONS: PlaceSort[] = ['distance', 'rating'];

const sortIcons = { distance: faArrowDownShortWide, rating: faStar };

interface SortChipProps {
  sort: PlaceSort | undefined;
  onChange: (sort: PlaceSort) => void;
}

export function SortChip({ sort = 'distance', onChange }: SortChipProps) {
  const { t } = useTranslation('explore');
  const { showActions } = usePrompts();
  const actions = SORT_OPTIONS.map(option => ({
    label: t(`sort.${option}`),
    icon: sortIcons[option],
    onPress: () => onChange(option),
  }));
  return (
    <Chip
      role="button"
      label={t(`sort.${sort}`)}
      icon={sortIcons[sort]}
      onPress={() => showActions({ title: t('sort.title'), actions })}
    />
  );
}
