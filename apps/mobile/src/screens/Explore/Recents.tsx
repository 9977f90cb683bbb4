import { Button, ListRow, PlaceThumbnail, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faClock } from '@fortawesome/free-regular-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recentsCleared, selectRecents } from '../../store/slices/recents';
import { useOpenResult } from './useOpenResult';

/** Recent searches and recently viewed places. The stored distances are stale and not shown. */
export function Recents({ onSelectSearch }: { onSelectSearch: (text: string) => void }) {
  const { t } = useTranslation();
  const { formatName, joinDetails } = useFormatters();
  const { places, searches } = useAppSelector(selectRecents);
  const openResult = useOpenResult();
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      {searches.length > 0 && <RecentsHeading listName="searches" />}
      {searches.map(text => (
        <ListRow key={text} icon={faClock} title={text} onPress={() => onSelectSearch(text)} />
      ))}
      {places.length > 0 && <RecentsHeading listName="places" />}
      {places.map(place => (
        <ListRow
          key={place.id}
          leading={<PlaceThumbnail place={place} size={48} />}
          title={formatName(place)}
          subtitle={joinDetails(t(`categories.${place.categoryId}`), place.address)}
          onPress={() => openResult(place)}
        />
      ))}
    </ScrollView>
  );
}

function RecentsHeading({ listName }: { listName: 'searches' | 'places' }) {
  const { t } = useTranslation(['explore', 'common']);
  const dispatch = useAppDispatch();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section" isLabel style={styles.title}>
        {t(`recents.${listName}`)}
      </Text>
      <Button
        label={t('common:actions.clear')}
        variant="plain"
        isCompact
        onPress={() => dispatch(recentsCleared(listName))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 4,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 4,
  },
  title: { flex: 1 },
});
