import { useToast } from '../../hooks/useToast';

type UnfocusableErrors = Partial<Record<'categoryId' | 'location' | 'hours', { message?: string }>>;

/** Only a text field scrolls into view on an error, so the errors of other fields also get a toast. */
export function useInvalidSubmitHandler(): (errors: UnfocusableErrors) => void {
  const { showError } = useToast();

  return errors => {
    const message = (errors.categoryId ?? errors.location ?? errors.hours)?.message;
    if (message) {
      showError(message);
    }
  };
}
