import { Text } from '@dorobar/shared/components';
import { radii, useTheme, type ColorName } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MessageEntry } from './types';
import { useTextDirection } from './useTextDirection';

const TAIL_RADIUS = 6;

export function MessageBubble(entry: MessageEntry) {
  const { t } = useTranslation('messaging');
  const { colors } = useTheme();
  const { align, writingDirection } = useTextDirection(entry.body);
  const { foreground, background } = selectColors(entry);
  return (
    <View
      style={[
        styles.bubble,
        entry.isOwn ? styles.own : styles.received,
        { backgroundColor: colors[background] },
      ]}
    >
      <Text selectable color={foreground} align={align} style={{ writingDirection }}>
        {entry.isRemoved ? t('conversation.removed') : entry.body}
      </Text>
    </View>
  );
}

function selectColors({
  isOwn,
  isRemoved,
  queuedMessage,
}: MessageEntry): Record<'foreground' | 'background', ColorName> {
  if (isRemoved) {
    return { foreground: 'textMuted', background: 'surface' };
  }
  if (queuedMessage) {
    return { foreground: 'text', background: queuedMessage.error ? 'dangerTint' : 'accentTint' };
  }
  return isOwn
    ? { foreground: 'onFill', background: 'accentFill' }
    : { foreground: 'text', background: 'surface' };
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingTop: 9,
    paddingBottom: 8,
    borderRadius: radii.card,
  },
  own: { borderBottomEndRadius: TAIL_RADIUS },
  received: { borderBottomStartRadius: TAIL_RADIUS },
});
