import type { MenuInput, PlaceDetail } from '@dorobar/shared/api';
import { RIALS_PER_UNIT, useFormatters } from '@dorobar/shared/format';
import { useLanguage } from '@dorobar/shared/i18n';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useCallback, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveHandler } from '../../components/business/useSaveHandler';
import { usePrompts } from '../../components/PromptProvider';
import { useReplaceMenuMutation } from '../../store/endpoints/businesses';
import { createMenuSchema, type MenuValues } from './menuSchema';

/** Edits the whole menu, of which one item is expanded, and saves it in one request. */
export function useMenuForm(place: PlaceDetail) {
  const { t } = useTranslation(['common', 'manage']);
  const { formatPrice } = useFormatters();
  const { confirm } = usePrompts();
  const [replaceMenu] = useReplaceMenuMutation();
  const [expandedIndex, setExpandedIndex] = useState<number>();
  const form = useForm<MenuValues, unknown, MenuInput>({
    defaultValues: {
      menuItems: place.menuItems.map(({ name, price, description = '' }) => ({
        name,
        price: formatPrice(price).amount,
        description,
      })),
    },
    resolver: standardSchemaResolver(createMenuSchema(RIALS_PER_UNIT[useLanguage()], t)),
  });
  const { fields, append, move, remove } = useFieldArray({
    control: form.control,
    name: 'menuItems',
  });
  const handleSave = useSaveHandler(form, t('manage:menu.saved'));

  function addItem() {
    setExpandedIndex(fields.length);
    append({ name: '', price: '', description: '' }, { shouldFocus: false });
  }

  const moveItem = useCallback(
    (fromIndex: number, toIndex: number) => {
      setExpandedIndex(undefined);
      move(fromIndex, toIndex);
    },
    [move],
  );

  /** Asks first, unless the item is blank. */
  function deleteItem(index: number) {
    function removeItem() {
      setExpandedIndex(undefined);
      remove(index);
    }
    if (!Object.values(form.getValues(`menuItems.${index}`)).some(Boolean)) {
      removeItem();
      return;
    }
    confirm({
      title: t('manage:menu.deleteTitle'),
      message: t('manage:menu.deleteMessage'),
      confirmLabel: t('manage:menu.deleteItem'),
      isDestructive: true,
      onConfirm: removeItem,
    });
  }

  const submitForm = form.handleSubmit(
    async input => handleSave(await replaceMenu({ placeId: place.id, input })),
    errors => setExpandedIndex(fields.findIndex((_field, index) => errors.menuItems?.[index])),
  );

  return {
    form,
    fields,
    expandedIndex,
    setExpandedIndex,
    addItem,
    moveItem,
    deleteItem,
    submitForm,
  };
}
