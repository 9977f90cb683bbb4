import { Button, EmptyState, SkeletonRows } from '@dorobar/shared/components';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { StackScreenProps } from '../../navigation/types';
import { useListBlocksInfiniteQuery } from '../../store/endpoints/blocks';
import { BLOCK_AVATAR_SIZE, BlockRow } from './BlockRow';

export function BlockedListScreen({ navigation }: StackScreenProps<'BlockedList'>) {
  const { t } = useTranslation(['messaging', 'common']);
  const user = useCurrentUser();
  const query = useListBlocksInfiniteQuery(undefined, { skip: !user });
  return (
    <Screen>
      <ScreenHeader title={t('blockedList.title')} />
      <OfflineBanner kind="required" />
      {user ? (
        <PagedList
          query={query}
          keyExtractor={block => block.userId}
          renderItem={({ item }) => <BlockRow key={item.userId} block={item} />}
          skeleton={<SkeletonRows rowCount={3} imageSize={BLOCK_AVATAR_SIZE} isImageRound />}
          emptyState={
            <EmptyState
              icon={faBan}
              title={t('blockedList.emptyTitle')}
              message={t('blockedList.emptyMessage')}
            >
              <Button
                label={t('common:actions.done')}
                variant="secondary"
                onPress={navigation.goBack}
              />
            </EmptyState>
          }
        />
      ) : (
        <SignInPrompt
          icon={faBan}
          title={t('blockedList.title')}
          message={t('blockedList.signedOut')}
        />
      )}
    </Screen>
  );
}
