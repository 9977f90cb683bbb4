import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { itemRetried } from '../../store/queue/queueSlice';
import { discardItem } from '../../store/queue/queueThunks';
import { selectTransferProgress } from '../../store/queue/transferSlice';
import type { PhotoWrite, QueueItem } from '../../store/queue/types';
import { usePrompts } from '../PromptProvider';
import { LocalPhoto } from './LocalPhoto';
import { RemovePhotoButton } from './RemovePhotoButton';

interface QueuedPhotoTileProps {
  item: QueueItem<PhotoWrite>;
  width: number;
  /** Defaults to width. The reason of a failure adds to it. */
  height?: number;
}

/** A photo that is waiting, uploading or failed, with Retry and discard. */
export function QueuedPhotoTile({ item, width, height = width }: QueuedPhotoTileProps) {
  const styles = useStyles();
  const { t } = useTranslation(['reviews', 'common']);
  const dispatch = useAppDispatch();
  const { confirm } = usePrompts();
  const getErrorMessage = useErrorMessage();
  const progress = useAppSelector(state => selectTransferProgress(state, item.id));

  function confirmDiscard() {
    confirm({
      title: t('photos.discardTitle'),
      message: t('photos.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
      onConfirm: () => dispatch(discardItem(item)),
    });
  }

  return (
    <View style={[styles.tile, { width }]}>
      <View>
        <LocalPhoto fileName={item.write.fileName} width={width} height={height} />
        {item.error ? (
          <Touchable
            aria-label={t('photos.retry')}
            onPress={() => dispatch(itemRetried(item.id))}
            style={[styles.overlay, styles.failed]}
          >
            <Icon icon={faArrowsRotate} size={18} color="onFill" />
            <Text variant="secondary" weight="semibold" color="onFill" maxFontSizeMultiplier={1.2}>
              {t('common:actions.retry')}
            </Text>
          </Touchable>
        ) : (
          <ProgressOverlay progress={progress} />
        )}
        {progress === undefined && (
          <RemovePhotoButton label={t('photos.discard')} onPress={confirmDiscard} />
        )}
      </View>
      {item.error && (
        <Text role="alert" variant="caption" color="danger">
          {getErrorMessage(item.error)}
        </Text>
      )}
    </View>
  );
}

function ProgressOverlay({ progress }: { progress: number | undefined }) {
  const styles = useStyles();
  const { t } = useTranslation('reviews');
  if (progress === undefined) {
    return (
      <View accessible role="img" aria-label={t('photos.queued')} style={styles.overlay}>
        <Icon icon={faClock} size={18} color="onFill" />
      </View>
    );
  }
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.overlay}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { gap: 4 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  failed: { paddingTop: 12, borderWidth: 2, borderColor: colors.danger },
  track: { width: '64%', borderRadius: radii.pill, backgroundColor: colors.scrim },
  fill: { minWidth: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
