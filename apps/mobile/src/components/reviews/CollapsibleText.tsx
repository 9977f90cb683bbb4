import { Text, Touchable } from '@dorobar/shared/components';
import { countCharacters } from '@dorobar/shared/format';
import { MIN_TOUCH_SIZE, type TextVariant } from '@dorobar/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const COLLAPSED_LINE_COUNT = 5;
/** Longer text exceeds COLLAPSED_LINE_COUNT on any phone, so no measurement is needed. */
const MAX_UNCOLLAPSED_LENGTH = 360;

export function CollapsibleText({ text, variant }: { text: string; variant?: TextVariant }) {
  const { t } = useTranslation('reviews');
  // Not a boolean, which a recycled list row would apply to another text.
  const [expandedText, setExpandedText] = useState<string>();
  const isExpanded = expandedText === text;
  const isLong =
    countCharacters(text) > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text
        variant={variant}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpandedText(isExpanded ? undefined : text)}
          style={styles.toggle}
        >
          <Text variant="bodySmall" weight="semibold" color="accentText">
            {t(isExpanded ? 'showLess' : 'readMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -8,
  },
});
