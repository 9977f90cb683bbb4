import { Button, EmptyState } from '@dorobar/shared/components';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/types';
import { ThreadList } from '../Inbox/ThreadList';

export function BusinessMessagesScreen({
  navigation,
  route,
}: StackScreenProps<'BusinessMessages'>) {
  const { t } = useTranslation('messaging');
  const { placeId } = route.params;
  return (
    <Screen>
      <ScreenHeader title={t('business.title')} />
      <ThreadList
        placeId={placeId}
        emptyState={
          <EmptyState
            icon={faComments}
            title={t('inbox.emptyTitle')}
            message={t('business.emptyMessage')}
          >
            <Button
              label={t('business.viewPlace')}
              variant="secondary"
              onPress={() => navigation.navigate('Place', { placeId })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
