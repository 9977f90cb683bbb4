import type { Neighborhood } from '@dorobar/shared/api';
import { Button, EmptyState, TabStrip } from '@dorobar/shared/components';
import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeighborhoodPickerSheet } from '../../components/NeighborhoodPickerSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { FeedList } from './feed/FeedList';
import { LeaderboardList } from './leaderboard/LeaderboardList';
import { NeighborhoodHeader } from './NeighborhoodHeader';

const SECTIONS = ['feed', 'leaderboard'] as const;

export function NeighborhoodScreen() {
  const { t } = useTranslation('community');
  const homeNeighborhood = useCurrentUser()?.homeNeighborhood;
  const searchOrigin = useSearchOrigin();
  const [chosenNeighborhood, setChosenNeighborhood] = useState<Neighborhood>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('feed');
  const neighborhood = chosenNeighborhood ?? homeNeighborhood ?? searchOrigin?.neighborhood;
  const SectionList = section === 'feed' ? FeedList : LeaderboardList;
  return (
    <Screen>
      {neighborhood ? (
        <>
          <NeighborhoodHeader
            neighborhood={neighborhood}
            isHome={neighborhood.id === homeNeighborhood?.id}
            onPress={() => setIsPickerOpen(true)}
          />
          <TabStrip
            tabs={SECTIONS.map(key => ({ key, label: t(`${key}.title`) }))}
            selectedKey={section}
            onSelect={setSection}
          />
          <OfflineBanner />
          <SectionList key={neighborhood.id} neighborhoodId={neighborhood.id} />
        </>
      ) : (
        <NeighborhoodPrompt onChoose={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <NeighborhoodPickerSheet
          selectedId={neighborhood?.id}
          onSelect={setChosenNeighborhood}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

function NeighborhoodPrompt({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation(['community', 'location']);
  return (
    <StateView>
      <EmptyState icon={faPeopleRoof} title={t('prompt.title')} message={t('prompt.message')}>
        <Button label={t('location:picker.title')} onPress={onChoose} />
      </EmptyState>
    </StateView>
  );
}
