import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useSetPlaceSavedMutation } from '../store/endpoints/savedPlaces';
import { useToast } from './useToast';

/** Returns a function that adds or removes a bookmark and reports the outcome in a toast. */
export function useSetPlaceSaved(): (placeId: string, isSaved: boolean) => void {
  const { t } = useTranslation('explore');
  const { haptics } = useServices();
  const { showError, showSuccess } = useToast();
  const [setPlaceSaved] = useSetPlaceSavedMutation();
  return useCallback(
    (placeId, isSaved) => {
      haptics.playFeedback('selection');
      setPlaceSaved({ placeId, isSaved })
        .unwrap()
        .then(() => showSuccess(t(isSaved ? 'saved.added' : 'saved.removed')), showError);
    },
    [haptics, setPlaceSaved, showError, showSuccess, t],
  );
}
