import type { Review } from '@dorobar/shared/api';
import { Icon, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CollapsibleText } from './CollapsibleText';

/** Renders nothing for an unanswered review. */
export function OwnerReply({ review: { ownerReply, replyAt } }: { review: Review }) {
  const styles = useStyles();
  const { t } = useTranslation('reviews');
  const { formatRelativeTime } = useFormatters();
  if (!ownerReply) {
    return null;
  }
  return (
    <View style={styles.reply}>
      <View accessible style={styles.header}>
        <Icon icon={faStore} size={12} color="accent" />
        <Text variant="secondary" weight="semibold" isLabel>
          {t('reply.fromOwner')}
        </Text>
        <Text variant="caption" color="textMuted" isLabel>
          {replyAt && formatRelativeTime(replyAt)}
        </Text>
      </View>
      <CollapsibleText text={ownerReply} variant="bodySmall" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  reply: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
