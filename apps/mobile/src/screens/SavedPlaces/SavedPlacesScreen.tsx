import { Button, EmptyState } from '@dorobar/shared/components';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppNavigation } from '../../navigation/types';
import { useListSavedPlacesInfiniteQuery } from '../../store/endpoints/savedPlaces';
import { SavedPlaceRow } from './SavedPlaceRow';

export function SavedPlacesScreen() {
  const { t } = useTranslation('explore');
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('saved.title')} />
      <OfflineBanner />
      {user ? (
        <SavedPlaceList />
      ) : (
        <SignInPrompt
          icon={faBookmark}
          title={t('saved.signInTitle')}
          message={t('saved.signInMessage')}
        />
      )}
    </Screen>
  );
}

function SavedPlaceList() {
  const { t } = useTranslation('explore');
  const navigation = useAppNavigation();
  const query = useListSavedPlacesInfiniteQuery();
  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SavedPlaceRow place={item} />}
      emptyState={
        <EmptyState
          icon={faBookmark}
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
        >
          <Button
            label={t('saved.browse')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        </EmptyState>
      }
    />
  );
}
