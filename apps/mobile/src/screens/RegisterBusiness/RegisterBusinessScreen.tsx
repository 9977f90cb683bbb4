import type { Place } from '@dorobar/shared/api';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  PlaceStatusBadge,
  PlaceThumbnail,
} from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateScreen } from '../../components/StateScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { StackScreenProps } from '../../navigation/types';
import { RegistrationForm } from './RegistrationForm';

export function RegisterBusinessScreen({ navigation }: StackScreenProps<'RegisterBusiness'>) {
  const { t } = useTranslation(['business', 'common']);
  const { formatName } = useFormatters();
  const user = useCurrentUser();
  const [place, setPlace] = useState<Place>();

  if (user && !place) {
    return <RegistrationForm key={user.id} userId={user.id} onRegistered={setPlace} />;
  }
  return (
    <StateScreen title={t('register.title')} leading="close">
      {place ? (
        <EmptyState
          icon={faCircleCheck}
          tone="success"
          title={t('register.submittedTitle')}
          message={t('register.submittedMessage')}
        >
          <Card isList style={styles.card}>
            <ListRow
              title={formatName(place)}
              subtitle={t(`common:categories.${place.categoryId}`)}
              leading={<PlaceThumbnail place={place} size={44} />}
              trailing={<PlaceStatusBadge status={place.status} />}
            />
          </Card>
          <Button
            label={t('manageBusiness')}
            onPress={() => navigation.replace('ManageBusiness', { placeId: place.id })}
          />
          <Button label={t('common:actions.done')} variant="plain" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <SignInPrompt
          icon={faStore}
          title={t('register.signInTitle')}
          message={t('register.intro')}
        />
      )}
    </StateScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 20, paddingVertical: 4 },
});
