import type { CategoryId } from '@dorobar/shared/api';
import { Chip, ChipStrip } from '@dorobar/shared/components';
import { categoryAppearances, categoryIds } from '@dorobar/shared/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

interface CategoryChipsProps {
  /** undefined selects every category. */
  selectedId: CategoryId | undefined;
  onSelect: (categoryId: CategoryId | undefined) => void;
  isFloating?: boolean;
}

export const CategoryChips = memo(function CategoryChips({
  selectedId,
  onSelect,
  isFloating,
}: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipStrip>
      <Chip
        label={t('allCategories')}
        isSelected={!selectedId}
        isFloating={isFloating}
        onPress={() => onSelect(undefined)}
      />
      {categoryIds.map(id => (
        <Chip
          key={id}
          label={t(`categories.${id}`)}
          icon={categoryAppearances[id].icon}
          iconTint={categoryAppearances[id].color}
          isSelected={id === selectedId}
          isFloating={isFloating}
          onPress={() => onSelect(id === selectedId ? undefined : id)}
        />
      ))}
    </ChipStrip>
  );
});
