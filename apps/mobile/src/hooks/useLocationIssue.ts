import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLocationIssue } from '../store/locationSelectors';
import { resolveLocationIssue } from '../store/locationThunks';
import { selectIsLocating } from '../store/slices/location';
import { useToast } from './useToast';

/** The current location issue with the button props of its next action, or null without one. */
export function useLocationIssue() {
  const { t } = useTranslation('location');
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const kind = useAppSelector(selectLocationIssue);
  const isBusy = useAppSelector(selectIsLocating);
  return (
    kind && {
      kind,
      action: {
        label: t(`issues.${kind}.action`),
        isBusy,
        onPress: () => dispatch(resolveLocationIssue(kind)).catch(showError),
      },
    }
  );
}
