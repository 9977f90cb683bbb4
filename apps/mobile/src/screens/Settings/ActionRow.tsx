import { ListRow } from '@dorobar/shared/components';
import { useTheme } from '@dorobar/shared/theme';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

interface ActionRowProps extends ComponentProps<typeof ListRow> {
  /** Shows a spinner and ignores presses. */
  isBusy: boolean;
}

export function ActionRow({ isBusy, onPress, ...rowProps }: ActionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      onPress={isBusy ? undefined : onPress}
      trailing={isBusy && <ActivityIndicator aria-label={t('loading')} color={colors.textMuted} />}
      {...rowProps}
    />
  );
}
