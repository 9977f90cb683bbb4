import type { PlaceDetail } from '@dorobar/shared/api';
import { IconButton } from '@dorobar/shared/components';
import { faBookmark as faBookmarkOutline } from '@fortawesome/free-regular-svg-icons/faBookmark';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../hooks/useRequireSignIn';
import { useSetPlaceSaved } from '../hooks/useSetPlaceSaved';

interface SavePlaceButtonProps {
  place: PlaceDetail;
  variant: 'plain' | 'floating';
}

/** The bookmark button of a place. */
export function SavePlaceButton({ place, variant }: SavePlaceButtonProps) {
  const { t } = useTranslation('explore');
  const requireSignIn = useRequireSignIn();
  const setPlaceSaved = useSetPlaceSaved();
  const isSaved = place.viewer?.isSaved ?? false;
  return (
    <IconButton
      icon={isSaved ? faBookmark : faBookmarkOutline}
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      variant={variant}
      color={isSaved ? 'accent' : undefined}
      onPress={() => requireSignIn(() => setPlaceSaved(place.id, !isSaved))}
    />
  );
}
