import { SearchField } from '@dorobar/shared/components';
import { useDebouncedSearchText } from '@dorobar/shared/forms';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { NeighborhoodResults, type NeighborhoodSelectionProps } from './NeighborhoodResults';

interface NeighborhoodListProps extends NeighborhoodSelectionProps {
  /** Hidden during a search, which leaves room for results above the keyboard. */
  introduction?: ReactNode;
}

/** A search field above the neighborhoods, grouped by city. */
export function NeighborhoodList({ introduction, ...selectionProps }: NeighborhoodListProps) {
  const { t } = useTranslation('location');
  const [text, setText] = useState('');
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const searchText = useDebouncedSearchText(text);
  return (
    <>
      {!!introduction && !isKeyboardVisible && !text && (
        <ScrollView alwaysBounceVertical={false} style={styles.introduction}>
          {introduction}
        </ScrollView>
      )}
      <View style={styles.field}>
        <SearchField value={text} placeholder={t('picker.search')} onChangeText={setText} />
      </View>
      <NeighborhoodResults searchText={searchText} onChangeText={setText} {...selectionProps} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  field: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 4 },
});
