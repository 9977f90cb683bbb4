import { Button, EmptyState, Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/types';
import { ThreadList } from './ThreadList';

export function InboxScreen({ navigation }: TabScreenProps<'Inbox'>) {
  const { t } = useTranslation('messaging');
  return (
    <Screen>
      <Text role="heading" variant="screenTitle" style={styles.title}>
        {t('inbox.title')}
      </Text>
      <ThreadList
        emptyState={
          <EmptyState
            icon={faComments}
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
          >
            <Button label={t('inbox.explore')} onPress={() => navigation.navigate('Explore')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
