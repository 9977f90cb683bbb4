import type { Photo, Place } from '@dorobar/shared/api';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { usePrompts, type PromptAction } from '../../components/PromptProvider';
import { useDeletionPrompts } from '../../components/reviews/useDeletionPrompts';
import { usePhotoSelection } from '../../hooks/usePhotoSelection';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/types';
import { useSetCoverMutation } from '../../store/endpoints/businesses';
import { useAppDispatch } from '../../store/hooks';
import { enqueueWrite } from '../../store/queue/queueThunks';

const MAX_PHOTOS_PER_SELECTION = 10;

export function usePhotoActions({ id: placeId, ownerId }: Place) {
  const { t } = useTranslation('manage');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const selectPhotos = usePhotoSelection();
  const { showActions } = usePrompts();
  const { showError, showSuccess } = useToast();
  const { confirmPhotoDeletion } = useDeletionPrompts();
  const [setCover] = useSetCoverMutation();

  function addPhotos() {
    selectPhotos(MAX_PHOTOS_PER_SELECTION, fileNames =>
      fileNames.forEach(fileName => dispatch(enqueueWrite({ kind: 'photo', placeId, fileName }))),
    );
  }

  /** Any photo can be the cover, but the owner can delete only their own. */
  function showPhotoActions({ id: photoId, userId }: Photo, isCover: boolean) {
    const actions: PromptAction[] = [
      {
        label: t('photos.view'),
        icon: faExpand,
        onPress: () => navigation.navigate('PhotoViewer', { placeId, photoId }),
      },
    ];
    if (!isCover) {
      actions.push({
        label: t('photos.setCover'),
        icon: faStar,
        onPress: () =>
          setCover({ placeId, input: { photoId } })
            .unwrap()
            .then(() => showSuccess(t('photos.coverSaved')), showError),
      });
    }
    if (userId === ownerId) {
      actions.push({
        label: t('photos.delete'),
        icon: faTrash,
        isDestructive: true,
        onPress: () => confirmPhotoDeletion(photoId),
      });
    }
    showActions({ actions });
  }

  return { addPhotos, showPhotoActions };
}
