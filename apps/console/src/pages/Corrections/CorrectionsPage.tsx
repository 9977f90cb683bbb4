import type { ModerationCorrection } from '@dorobar/shared/api';
import { Badge } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionBar } from '../../components/decisions/DecisionBar';
import { DetailLayout } from '../../components/DetailLayout';
import { MemberRecordRow } from '../../components/MemberRecordRow';
import { TextPanel } from '../../components/Panel';
import { PlaceListRow } from '../../components/place/PlaceListRow';
import { PlaceLinkRow } from '../../components/place/PlaceRows';
import { SplitView } from '../../components/splitView/SplitView';
import { api, liveQueryOptions } from '../../store/api';
import { comparisonsByKind } from './comparisons';

export function CorrectionsPage() {
  const { t } = useTranslation('console');
  const { formatRelativeTime, joinDetails } = useFormatters();
  const query = api.useListCorrectionsInfiniteQuery(undefined, liveQueryOptions);
  return (
    <SplitView<ModerationCorrection>
      section="corrections"
      query={query}
      getId={correction => correction.id}
      renderRow={({ place, kind, createdAt }) => (
        <PlaceListRow
          place={place}
          subtitle={joinDetails(t(`corrections.kinds.${kind}`), formatRelativeTime(createdAt))}
        />
      )}
      renderDetail={(correction, removeItem) => (
        <CorrectionDetail correction={correction} onDecided={removeItem} />
      )}
    />
  );
}

interface CorrectionDetailProps {
  correction: ModerationCorrection;
  onDecided: () => void;
}

function CorrectionDetail({ correction, onDecided }: CorrectionDetailProps) {
  const { t } = useTranslation('console');
  const placeName = useFormatters().formatName(correction.place);
  const KindComparison = comparisonsByKind[correction.kind];
  return (
    <DetailLayout
      title={placeName}
      badge={<Badge tone="accent" label={t(`corrections.kinds.${correction.kind}`)} />}
      footer={
        <DecisionBar
          operations={['rejectCorrection', 'applyCorrection']}
          targetId={correction.id}
          targetName={placeName}
          onDecided={onDecided}
        />
      }
    >
      <KindComparison {...correction} />
      <TextPanel label={t('corrections.note')} text={correction.note} />
      <View>
        <MemberRecordRow member={correction.author} />
        <PlaceLinkRow place={correction.place} />
      </View>
    </DetailLayout>
  );
}
