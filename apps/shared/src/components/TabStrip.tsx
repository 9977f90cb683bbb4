import { ScrollView, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabStripProps<Key extends string> {
  tabs: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Underline tabs that share the width of the screen, and scroll when large text exceeds it. */
export function TabStrip<Key extends string>({ tabs, selectedKey, onSelect }: TabStripProps<Key>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          style={styles.tab}
        >
          <Text
            weight="semibold"
            color={key === selectedKey ? 'accentText' : 'textMuted'}
            maxFontSizeMultiplier={1.3}
            isLabel
          >
            {label}
          </Text>
          {key === selectedKey && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  indicator: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: -1,
    height: 3,
    borderTopStartRadius: 3,
    borderTopEndRadius: 3,
    backgroundColor: colors.accent,
  },
}));
