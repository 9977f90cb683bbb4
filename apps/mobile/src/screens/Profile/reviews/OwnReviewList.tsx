import type { ReactElement } from 'react';

interface OwnReviewListProps {
  header: ReactElement;
}

/** The My reviews section of Profile. */
export function OwnReviewList(props: OwnReviewListProps) {
  return props && null;
}
