import { inputLimits, type PlaceDetail } from '@dorobar/shared/api';
import { Banner, Button, EmptyState } from '@dorobar/shared/components';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OwnerGate } from '../../components/business/PlaceGate';
import { FormScreen } from '../../components/FormScreen';
import type { StackScreenProps } from '../../navigation/types';
import { MenuItemEditor } from './MenuItemEditor';
import { MenuItemRow } from './MenuItemRow';
import { useMenuForm } from './useMenuForm';

const MAX_ITEM_COUNT = inputLimits.MenuInput.menuItems.maxItems;

export function BusinessMenuScreen({ route }: StackScreenProps<'BusinessMenu'>) {
  const { t } = useTranslation('manage');

  return (
    <OwnerGate placeId={route.params.placeId} title={t('menu.title')}>
      {place => <MenuForm place={place} />}
    </OwnerGate>
  );
}

function MenuForm({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation(['manage', 'common']);
  const { form, fields, ...menu } = useMenuForm(place);
  const { errors, isDirty, isSubmitting } = form.formState;
  const isFull = fields.length >= MAX_ITEM_COUNT;

  return (
    <FormScreen
      title={t('menu.title')}
      footer={
        <View style={styles.footer}>
          <Button
            label={t('menu.addItem')}
            icon={faPlus}
            variant="secondary"
            isDisabled={isFull}
            onPress={menu.addItem}
            style={styles.footerButton}
          />
          <Button
            label={t('common:actions.save')}
            isBusy={isSubmitting}
            isDisabled={!isDirty}
            onPress={menu.submitForm}
            style={styles.footerButton}
          />
        </View>
      }
    >
      {isFull && (
        <Banner
          icon={faCircleInfo}
          tone="neutral"
          message={t('menu.full', { limit: MAX_ITEM_COUNT })}
        />
      )}
      {fields.length === 0 && (
        <EmptyState
          icon={faUtensils}
          title={t('menu.emptyTitle')}
          message={t('menu.emptyMessage')}
        />
      )}
      <View>
        {fields.map(({ id }, index) =>
          index === menu.expandedIndex ? (
            <MenuItemEditor
              key={id}
              control={form.control}
              index={index}
              onMoveToTop={() => menu.moveItem(index, 0)}
              onDelete={() => menu.deleteItem(index)}
              onDone={() => menu.setExpandedIndex(undefined)}
            />
          ) : (
            <MenuItemRow
              key={id}
              {...form.getValues(`menuItems.${index}`)}
              index={index}
              isLast={index === fields.length - 1}
              hasError={!!errors.menuItems?.[index]}
              onExpand={menu.setExpandedIndex}
              onMove={menu.moveItem}
            />
          ),
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  footerButton: { flexGrow: 1, minWidth: '45%' },
});
