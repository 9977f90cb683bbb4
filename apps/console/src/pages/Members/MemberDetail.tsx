import type { ModerationMember } from '@dorobar/shared/api';
import { Avatar } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionBar } from '../../components/decisions/DecisionBar';
import { DetailLayout } from '../../components/DetailLayout';
import { DetailRow } from '../../components/DetailRow';
import { TextPanel } from '../../components/Panel';

interface MemberDetailProps {
  member: ModerationMember;
  onDecided?: () => void;
}

export function MemberDetail({ member, onDecided }: MemberDetailProps) {
  const { t } = useTranslation(['console', 'common']);
  const { formatDate } = useFormatters();
  const name = member.displayName || t('members.unnamed');
  const operation = member.suspendedAt ? 'reinstateMember' : 'suspendMember';
  const canDecide = member.role !== 'moderator' || operation === 'reinstateMember';
  return (
    <DetailLayout
      title={name}
      subtitle={t(`members.roles.${member.role}`)}
      badge={<Avatar member={member} size={64} />}
      footer={
        canDecide && (
          <DecisionBar
            key={operation}
            operations={[operation]}
            targetId={member.id}
            targetName={name}
            onDecided={onDecided}
          />
        )
      }
    >
      {member.suspendedAt && (
        <TextPanel
          tone="danger"
          label={t('members.suspendedOn', { date: formatDate(member.suspendedAt) })}
          text={member.suspensionReason}
        />
      )}
      <View>
        <DetailRow
          icon={faCalendar}
          title={t('members.joined', { date: formatDate(member.createdAt) })}
        />
        <DetailRow
          icon={faTrophy}
          title={t(`common:levels.${member.level}`)}
          subtitle={t('common:pointCount', { count: member.points })}
        />
        <DetailRow icon={faStar} title={t('common:reviewCount', { count: member.reviewCount })} />
        <DetailRow
          icon={faFlag}
          title={t('members.upheldReportCount', { count: member.upheldReportCount })}
          subtitle={t('members.upheldReportHint')}
        />
      </View>
    </DetailLayout>
  );
}
