import type { Block } from '@dorobar/shared/api';
import { Avatar, Button, ListRow } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnblockButton } from '../../hooks/useBlockUser';

export const BLOCK_AVATAR_SIZE = 44;

export const BlockRow = memo(function BlockRow({ block }: { block: Block }) {
  const { t } = useTranslation('messaging');
  const { formatDate, formatName } = useFormatters();
  const name = formatName(block);
  const unblockButton = useUnblockButton({ userId: block.userId, name });
  return (
    <ListRow
      title={name}
      subtitle={t('blockedList.since', { date: formatDate(block.createdAt) })}
      leading={<Avatar member={{ id: block.userId, displayName: name }} size={BLOCK_AVATAR_SIZE} />}
      trailing={<Button {...unblockButton} variant="secondary" isCompact />}
    />
  );
});
