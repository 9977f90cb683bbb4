import { Button } from '@dorobar/shared/components';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/types';

/** The next action of an empty list that reviews and check-ins fill. */
export function ExploreButton() {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('explore')}
      variant="secondary"
      onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
    />
  );
}
