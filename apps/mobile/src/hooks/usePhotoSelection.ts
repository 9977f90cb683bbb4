import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/PromptProvider';
import { useServices } from '../services';
import type { PhotoSource } from '../services/photos';
import { useToast } from './useToast';

/** Returns a function that asks for the library or the camera, and handles denial and failure. */
export function usePhotoSelection(): (
  maxCount: number,
  onSelect: (fileNames: string[]) => void,
) => void {
  const { t } = useTranslation(['app', 'common']);
  const { photos, linking } = useServices();
  const { confirm, showActions } = usePrompts();
  const { showError } = useToast();

  return (maxCount, onSelect) => {
    async function selectFrom(source: PhotoSource) {
      const selection = await photos.selectPhotos(source, maxCount);
      if (selection.status === 'selected') {
        onSelect(selection.fileNames);
      } else if (selection.status === 'failed') {
        showError(t('photos.failed'));
      } else {
        confirm({
          title: t(`photos.deniedTitle.${source}`),
          message: t('photos.deniedMessage'),
          confirmLabel: t('common:actions.openSettings'),
          onConfirm: () => linking.openAppSettings().catch(showError),
        });
      }
    }

    showActions({
      actions: [
        { label: t('photos.library'), icon: faImages, onPress: () => selectFrom('library') },
        { label: t('photos.camera'), icon: faCamera, onPress: () => selectFrom('camera') },
      ],
    });
  };
}
