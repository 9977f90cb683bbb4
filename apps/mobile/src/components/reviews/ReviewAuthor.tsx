import type { Member } from '@dorobar/shared/api';
import { Avatar, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function ReviewAuthor({ author }: { author: Member }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  return (
    <View accessible style={styles.author}>
      <Avatar member={author} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={1} isLabel>
          {author.displayName}
        </Text>
        <Text variant="caption" color="textMuted" isLabel>
          {joinDetails(
            t(`levels.${author.level}`),
            author.reviewCount > 0 && t('reviewCount', { count: author.reviewCount }),
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
