import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlaceStatus } from '../api';
import { useFormatters } from '../format';
import { createThemedStyles, radii, useTheme } from '../theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconDefinition;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={11} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} isLabel>
        {label}
      </Text>
    </View>
  );
}

const statusBadges: Record<PlaceStatus, Omit<BadgeProps, 'label'>> = {
  pending: { tone: 'warning', icon: faClock },
  approved: { tone: 'success', icon: faCircleCheck },
  rejected: { tone: 'danger', icon: faCircleXmark },
  hidden: { tone: 'neutral', icon: faEyeSlash },
};

export function PlaceStatusBadge({ status }: { status: PlaceStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`placeStatuses.${status}`)} {...statusBadges[status]} />;
}

/** A filled counter of unread or waiting items. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles.count]}>
      <Text variant="caption" weight="semibold" color="onFill" isLabel>
        {count > MAX_SHOWN_COUNT ? `${formatNumber(MAX_SHOWN_COUNT)}+` : formatNumber(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: radii.pill,
  },
  count: { minWidth: 22, paddingHorizontal: 6, backgroundColor: colors.accentFill },
}));
