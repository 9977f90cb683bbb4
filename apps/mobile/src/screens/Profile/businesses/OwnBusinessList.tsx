import { flattenPages } from '@dorobar/shared/api';
import { Button, EmptyState, SkeletonRows } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { useAppNavigation } from '../../../navigation/types';
import { useListOwnBusinessesInfiniteQuery } from '../../../store/endpoints/businesses';
import { useListOwnClaimsInfiniteQuery } from '../../../store/endpoints/claims';
import { OwnBusinessRow } from './OwnBusinessRow';
import { OwnClaims } from './OwnClaims';

interface OwnBusinessListProps {
  header: ReactElement;
}

/** The My businesses section of Profile. */
export function OwnBusinessList({ header }: OwnBusinessListProps) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const businessesQuery = useListOwnBusinessesInfiniteQuery();
  const claimsQuery = useListOwnClaimsInfiniteQuery();
  const hasBusinesses = flattenPages(businessesQuery.currentData).length > 0;
  const openRegistration = () => navigation.navigate('RegisterBusiness');

  function refetchLists() {
    void claimsQuery.refetch();
    return businessesQuery.refetch();
  }

  return (
    <PagedList
      query={{ ...businessesQuery, refetch: refetchLists }}
      keyExtractor={place => place.id}
      renderItem={({ item }) => <OwnBusinessRow place={item} />}
      ListHeaderComponent={
        <>
          {header}
          {hasBusinesses && (
            <Button
              label={t('register.title')}
              icon={faPlus}
              variant="secondary"
              isCompact
              onPress={openRegistration}
              style={styles.registerButton}
            />
          )}
          <OwnClaims query={claimsQuery} showsError={businessesQuery.isSuccess} />
        </>
      }
      skeleton={<SkeletonRows rowCount={2} imageSize={56} />}
      emptyState={
        <EmptyState icon={faStore} title={t('list.emptyTitle')} message={t('register.intro')}>
          <Button label={t('register.title')} onPress={openRegistration} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  registerButton: { marginHorizontal: SCREEN_MARGIN, marginTop: 16, marginBottom: 4 },
});
