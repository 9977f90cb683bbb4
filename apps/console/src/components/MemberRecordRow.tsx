import type { ModerationMember } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { getMemberPath } from '../sections';
import { DetailRow } from './DetailRow';
import { TextLink } from './TextLink';

export function MemberRecordRow({ member }: { member: ModerationMember }) {
  const { t } = useTranslation(['console', 'common']);
  const { formatDate, joinDetails } = useFormatters();
  return (
    <DetailRow
      icon={faUser}
      title={member.displayName || t('members.unnamed')}
      subtitle={joinDetails(
        member.suspendedAt && t('members.suspended'),
        t('members.joined', { date: formatDate(member.createdAt) }),
        t('common:reviewCount', { count: member.reviewCount }),
        t('members.upheldReportCount', { count: member.upheldReportCount }),
      )}
    >
      <TextLink to={getMemberPath(member.id, member.displayName)} label={t('members.view')} />
    </DetailRow>
  );
}
