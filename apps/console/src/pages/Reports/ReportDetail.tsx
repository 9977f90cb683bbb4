import type { ReportGroup, ReportTargetType } from '@dorobar/shared/api';
import { Badge, Stars, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionBar } from '../../components/decisions/DecisionBar';
import { DetailLayout } from '../../components/DetailLayout';
import { DetailRow } from '../../components/DetailRow';
import { MemberRecordRow } from '../../components/MemberRecordRow';
import { Panel } from '../../components/Panel';
import { PhotoGrid } from '../../components/place/PhotoTile';
import { PlaceLinkRow } from '../../components/place/PlaceRows';
import type { DecisionOperation } from '../../store/decisions';

const removalOperations: Record<ReportTargetType, DecisionOperation> = {
  review: 'removeReview',
  photo: 'removePhoto',
  reply: 'removeReply',
  message: 'removeMessage',
};

export function ReportDetail({ group, onDecided }: { group: ReportGroup; onDecided: () => void }) {
  const { t } = useTranslation('console');
  const { formatRelativeTime } = useFormatters();
  const { targetType, targetId, place, author, reports, reportCount } = group;
  const title = t(`reports.titles.${targetType}`, { name: author.displayName });
  return (
    <DetailLayout
      title={title}
      badge={
        <Badge tone="danger" icon={faFlag} label={t('reports.count', { count: reportCount })} />
      }
      footer={
        <DecisionBar
          operations={[removalOperations[targetType], 'dismissReports']}
          targetId={targetId}
          targetType={targetType}
          targetName={title}
          onDecided={onDecided}
        />
      }
    >
      <Panel label={t('reports.content')}>
        {group.rating !== undefined && <Stars rating={group.rating} />}
        {!!group.text && <Text>{group.text}</Text>}
        <PhotoGrid photos={group.photos} place={place} width={targetType === 'photo' ? 400 : 140} />
      </Panel>
      <View>
        <MemberRecordRow member={author} />
        <PlaceLinkRow place={place} />
      </View>
      <View>
        <Text role="heading" aria-level={3} variant="section">
          {t('reports.reasons')}
        </Text>
        {reports.map(report => (
          <DetailRow
            key={report.id}
            icon={faFlag}
            title={report.reason}
            subtitle={formatRelativeTime(report.createdAt)}
          />
        ))}
      </View>
      {reportCount > reports.length && (
        <Text color="textMuted">
          {t('reports.omitted', { omittedCount: reportCount - reports.length })}
        </Text>
      )}
    </DetailLayout>
  );
}
