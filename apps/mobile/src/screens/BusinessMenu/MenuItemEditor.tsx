import type { MenuInput } from '@dorobar/shared/api';
import { Button, Card } from '@dorobar/shared/components';
import { FormTextField } from '@dorobar/shared/forms';
import { createThemedStyles } from '@dorobar/shared/theme';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MenuValues } from './menuSchema';
import { useTypedPrice } from './useTypedPrice';

interface MenuItemEditorProps {
  control: Control<MenuValues, unknown, MenuInput>;
  index: number;
  onMoveToTop: () => void;
  onDelete: () => void;
  onDone: () => void;
}

/** The expanded item. It focuses a field when it mounts, which scrolls it into view. */
export function MenuItemEditor({
  control,
  index,
  onMoveToTop,
  onDelete,
  onDone,
}: MenuItemEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation(['manage', 'common']);
  const path = `menuItems.${index}` as const;
  const formattedPrice = useTypedPrice(useWatch({ control, name: `${path}.price` }));

  return (
    <Card style={styles.card}>
      <FormTextField control={control} name={`${path}.name`} label={t('menu.name')} autoFocus />
      <FormTextField
        control={control}
        name={`${path}.price`}
        label={t('menu.price', { unit: t('common:units.currency') })}
        hint={formattedPrice}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name={`${path}.description`}
        label={t('menu.description')}
        multiline
        style={styles.description}
      />
      <View style={styles.actions}>
        <Button
          label={t('common:actions.delete')}
          variant="secondaryDestructive"
          isCompact
          onPress={onDelete}
        />
        {index > 0 && (
          <Button label={t('menu.moveToTop')} variant="plain" isCompact onPress={onMoveToTop} />
        )}
        <Button
          label={t('common:actions.done')}
          variant="secondary"
          isCompact
          onPress={onDone}
          style={styles.done}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 12,
    marginVertical: 12,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  description: { minHeight: 72 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  done: { flexGrow: 1 },
}));
