import type { AuditEntry } from '@dorobar/shared/api';
import { ListRow } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailLayout } from '../../components/DetailLayout';
import { DetailRow } from '../../components/DetailRow';
import { TextPanel } from '../../components/Panel';
import { SplitView } from '../../components/splitView/SplitView';
import { TextLink } from '../../components/TextLink';
import { getMemberPath, getPlacePath, sections } from '../../sections';
import { api, liveQueryOptions } from '../../store/api';
import { sectionsByAction } from './auditActions';

export function AuditLogPage() {
  const query = api.useListAuditEntriesInfiniteQuery(undefined, liveQueryOptions);
  return (
    <SplitView<AuditEntry>
      section="audit"
      query={query}
      getId={entry => entry.id}
      renderRow={entry => <AuditRow entry={entry} />}
      renderDetail={entry => <AuditDetail entry={entry} />}
    />
  );
}

const AuditRow = memo(function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('console');
  const { formatRelativeTime, joinDetails } = useFormatters();
  return (
    <ListRow
      icon={sections[sectionsByAction[entry.action]].icon}
      title={t(`auditActions.${entry.action}`)}
      subtitle={joinDetails(
        entry.targetName,
        entry.moderatorName,
        formatRelativeTime(entry.createdAt),
      )}
    />
  );
});

function AuditDetail({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('console');
  const { formatDay, formatTime, joinList } = useFormatters();
  const { action, targetId, targetName, createdAt } = entry;
  const section = sectionsByAction[action];
  return (
    <DetailLayout title={t(`auditActions.${action}`)}>
      <TextPanel label={t('reason')} text={entry.reason} />
      <View>
        <DetailRow icon={sections[section].icon} title={targetName || t('members.unnamed')}>
          {section === 'members' ? (
            <TextLink to={getMemberPath(targetId, targetName)} label={t('members.view')} />
          ) : (
            section !== 'reports' && (
              <TextLink to={getPlacePath(targetId)} label={t('place.view')} />
            )
          )}
        </DetailRow>
        <DetailRow
          icon={faShieldHalved}
          title={entry.moderatorName || t('members.unnamed')}
          subtitle={t('members.roles.moderator')}
        />
        <DetailRow icon={faClock} title={joinList(formatDay(createdAt), formatTime(createdAt))} />
      </View>
    </DetailLayout>
  );
}
