import type { ModerationMember } from '@dorobar/shared/api';
import { Avatar, Badge, ListRow } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFilters, useListFilters } from '../../components/splitView/ListFilters';
import { ROW_IMAGE_SIZE } from '../../components/splitView/ListPane';
import { SplitView } from '../../components/splitView/SplitView';
import { api } from '../../store/api';
import { MemberDetail } from './MemberDetail';

const STATUSES = ['active', 'suspended'] as const;

export function MembersPage() {
  const { t } = useTranslation('console');
  const { q, status } = useListFilters(STATUSES);
  const query = api.useSearchMembersInfiniteQuery({
    q,
    suspended: status && status === 'suspended',
  });
  const statusOptions = STATUSES.map(value => ({ value, label: t(`members.${value}`) }));
  return (
    <SplitView<ModerationMember>
      section="members"
      query={query}
      getId={member => member.id}
      filters={
        <ListFilters
          section="members"
          placeholder={t('members.search')}
          statusOptions={statusOptions}
        />
      }
      renderRow={member => <MemberRow member={member} />}
      // A decision removes the member only from a list that is filtered by status.
      renderDetail={(member, removeItem) => (
        <MemberDetail member={member} onDecided={status && removeItem} />
      )}
    />
  );
}

const MemberRow = memo(function MemberRow({ member }: { member: ModerationMember }) {
  const { t } = useTranslation(['console', 'common']);
  const { joinDetails } = useFormatters();
  return (
    <ListRow
      title={member.displayName || t('members.unnamed')}
      subtitle={joinDetails(
        t(`members.roles.${member.role}`),
        t('common:reviewCount', { count: member.reviewCount }),
      )}
      leading={<Avatar member={member} size={ROW_IMAGE_SIZE} />}
      trailing={member.suspendedAt && <Badge tone="danger" label={t('members.suspended')} />}
    />
  );
});
