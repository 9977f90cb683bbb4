import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useAppNavigation } from '../../navigation/types';

/** Returns a function that opens Write review, after sign-in for a visitor. */
export function useOpenReviewForm(placeId: string): () => void {
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn(() => navigation.navigate('WriteReview', { placeId }));
}
