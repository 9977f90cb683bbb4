import type { Photo } from '@dorobar/shared/api';
import { IconButton, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles } from '@dorobar/shared/theme';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faFlag } from '@fortawesome/free-regular-svg-icons/faFlag';
import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeletionPrompts } from '../../components/reviews/useDeletionPrompts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useAppNavigation } from '../../navigation/types';

/** Close, and Report or, for the member's own photo, Delete. */
export function ViewerHeader({ photo, onClose }: { photo?: Photo; onClose: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation(['reviews', 'common']);
  const { top } = useSafeAreaInsets();
  const user = useCurrentUser();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const { confirmPhotoDeletion } = useDeletionPrompts();

  function getAction({ id, userId }: Photo) {
    const openReport = () => navigation.navigate('Report', { targetType: 'photo', targetId: id });
    return userId === user?.id
      ? {
          icon: faTrashCan,
          label: t('photos.delete'),
          onPress: () => confirmPhotoDeletion(id, onClose),
        }
      : { icon: faFlag, label: t('report.titles.photo'), onPress: () => requireSignIn(openReport) };
  }

  return (
    <View style={[styles.bar, styles.header, { paddingTop: top }]}>
      <View style={styles.row}>
        <IconButton
          icon={faXmark}
          label={t('common:actions.close')}
          color="text"
          onPress={onClose}
        />
        {photo && <IconButton color="text" {...getAction(photo)} />}
      </View>
    </View>
  );
}

interface ViewerFooterProps {
  photo: Photo;
  index: number;
  loadedCount: number;
  totalCount: number;
  onIndexChange: (index: number) => void;
  /** Shown above the controls. */
  children?: ReactNode;
}

/** The counter, between buttons that change the photo without a gesture. */
export function ViewerFooter({
  photo,
  index,
  loadedCount,
  totalCount,
  onIndexChange,
  children,
}: ViewerFooterProps) {
  const styles = useStyles();
  const { t } = useTranslation('reviews');
  const { formatRelativeTime } = useFormatters();
  const { bottom } = useSafeAreaInsets();

  function showPhoto(nextIndex: number) {
    onIndexChange(nextIndex);
    AccessibilityInfo.announceForAccessibility(
      t('photos.label', { position: nextIndex + 1, total: totalCount }),
    );
  }

  return (
    <View style={[styles.bar, styles.footer, { paddingBottom: bottom }]}>
      {children}
      <View style={styles.row}>
        <IconButton
          icon={faChevronLeft}
          label={t('photos.previous')}
          color="text"
          isDisabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <View accessible style={styles.caption}>
          <Text weight="semibold">
            {t('photos.position', { position: index + 1, total: totalCount })}
          </Text>
          <Text variant="caption">{formatRelativeTime(photo.createdAt)}</Text>
        </View>
        <IconButton
          icon={faChevronRight}
          label={t('photos.next')}
          color="text"
          isDisabled={index === loadedCount - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    paddingHorizontal: 4,
    backgroundColor: colors.scrim,
  },
  header: { top: 0 },
  footer: { bottom: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  caption: { flex: 1, alignItems: 'center' },
}));
